import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTES_PER_DAY } from '../../../astronomy';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Paragraphs } from '../../../components/Paragraphs';
import { PressFeedback } from '../../../components/PressFeedback';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { SourceList } from '../../../components/SourceList';
import { TOUCH_TARGET_SIZE } from '../../../components/theme';
import { useStyles } from '../../../components/ThemeContext';
import { getNight, resolveNightPreset } from '../../../content/nights';
import { selectTargetJdUt, selectViewedPlace } from '../../../store/selectors';
import { getPresetPlace } from '../../../store/skyViewSlice';
import { useAppStore } from '../../../store/StoreContext';

// A caption describes one moment, and totality lasts only minutes.
const VALIDITY_RADIUS_DAYS = 2 / MINUTES_PER_DAY;
// One duration for time and camera keeps a magnified Sun or Moon in frame while it moves.
const VIEW_TRANSITION = { isAnimated: true, durationMs: 1800 };

/**
 * The caption, the views and the note of a famous night. It hides at any other place, and gives way
 * to the info card. While another time is shown, the night's title replaces the caption.
 */
export function NightPanel({ nightId, isHidden }) {
  const { t } = useTranslation('stories');
  const styles = useStyles(createStyles);
  const applySkyPreset = useAppStore((state) => state.applySkyPreset);
  const [viewIndex, setViewIndex] = useState(0);
  const [isNoteVisible, setIsNoteVisible] = useState(false);
  const night = getNight(nightId);
  const preset = useMemo(
    () => resolveNightPreset(night, night.views[viewIndex]),
    [night, viewIndex],
  );
  const isAtPlace = useAppStore(
    (state) => selectViewedPlace(state).id === getPresetPlace(preset).id,
  );
  const isAtTime = useAppStore(
    (state) => Math.abs(selectTargetJdUt(state) - preset.jd) < VALIDITY_RADIUS_DAYS,
  );
  const hasSelection = useAppStore((state) => state.selectedObjectId !== null);
  if (isHidden || hasSelection || !isAtPlace) return null;

  function showView(index) {
    setViewIndex(index);
    applySkyPreset(resolveNightPreset(night, night.views[index]), VIEW_TRANSITION);
  }

  const { caption } = night.views[viewIndex];
  return (
    <Card testID="night-panel" style={styles.card}>
      <PressFeedback
        aria-label={t('night.about', { title: night.title })}
        accessibilityHint={isAtTime ? caption : undefined}
        pressedScale={0.98}
        onPress={() => setIsNoteVisible(true)}
        style={styles.summary}
      >
        <View style={styles.text}>
          <AppText variant={isAtTime ? 'caption' : 'label'}>
            {isAtTime ? caption : night.title}
          </AppText>
        </View>
        <Icon name="information-circle-outline" size={24} color="accentText" />
      </PressFeedback>
      <SegmentedControl
        label={t('night.views')}
        options={night.views.map(({ label }, index) => ({ value: index, label }))}
        value={isAtTime ? viewIndex : null}
        onValueChange={showView}
      />
      <Sheet title={night.title} isVisible={isNoteVisible} onClose={() => setIsNoteVisible(false)}>
        <Paragraphs text={night.note} />
        <SourceList sources={night.sources} />
      </Sheet>
    </Card>
  );
}

const createStyles = ({ colors, radii }) => ({
  card: { gap: 4, padding: 6, borderRadius: radii.panel, backgroundColor: colors.background },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 4,
    paddingLeft: 8,
    paddingRight: 4,
  },
  text: { flex: 1 },
});
