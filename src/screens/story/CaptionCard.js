import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { useStyles } from '../../components/ThemeContext';
import { TimeHeading } from '../../components/TimeHeading';
import { useClockNotes, useViewedTime } from '../../components/useViewedTime';
import { formatClockTime, formatDayMonth } from '../../utils/formatTime';

const EDGE_MARGIN = 12;

function StoryTime() {
  const { t } = useTranslation('stories');
  const styles = useStyles(createStyles);
  const { jdUt, place, localTime } = useViewedTime();
  const clockNotes = useClockNotes(jdUt, place);
  const date = formatDayMonth(jdUt, place, 'short');

  return (
    <TimeHeading
      localTime={localTime}
      details={clockNotes}
      accessory={
        <AppText
          variant="captionFigure"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.clock}
        >
          {t('dateAndTime', { date, clockTime: formatClockTime(jdUt, place) })}
        </AppText>
      }
    />
  );
}

/** The sky's time and the step's text, above `children`. Enlarged text scrolls. */
export function CaptionCard({ step, onLayout, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.container, { paddingBottom: insets.bottom + EDGE_MARGIN }]}
      onLayout={onLayout}
    >
      <View testID="story-card" style={styles.card}>
        <StoryTime />
        <ScrollView
          key={step.caption}
          alwaysBounceVertical={false}
          persistentScrollbar
          style={styles.scrollArea}
        >
          <StaggeredEntrance style={styles.text}>
            <AppText>{step.caption}</AppText>
            {step.footnote && (
              <AppText variant="small" color="textSecondary">
                {step.footnote}
              </AppText>
            )}
          </StaggeredEntrance>
        </ScrollView>
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  container: { maxHeight: '58%', pointerEvents: 'box-none' },
  card: {
    flexShrink: 1,
    gap: 8,
    marginHorizontal: EDGE_MARGIN,
    padding: 14,
    paddingTop: 12,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  clock: { marginLeft: 'auto' },
  scrollArea: { flexGrow: 0 },
  text: { gap: 4, paddingBottom: 2 },
});
