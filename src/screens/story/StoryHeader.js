import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { ProgressSegments } from '../../components/ProgressSegments';
import { Scrim } from '../../components/Scrim';
import { SCREEN_PADDING } from '../../components/theme';
import { useStyles, useTheme } from '../../components/ThemeContext';
import { getSite } from '../../content/sites';
import { useFrameValue } from '../../scene/useFrameValue';
import { addOpacity } from '../../utils/hexColor';
import { AboutStoryButton } from './AboutStoryButton';

// From top to bottom. The long tail leaves no visible edge on a bright sky.
const SCRIM_OPACITIES = [0.68, 0.66, 0.62, 0.56, 0.42, 0.2, 0.06, 0];
// Red text has too little luminance to stand out from a red daytime sky.
const RED_SCRIM_OPACITIES = [0.94, 0.94, 0.94, 0.92, 0.9, 0.84, 0.64, 0];
const SKY_SAMPLE_INTERVAL_MS = 200;

const selectIsSkyDark = ({ sky }) => sky.lighting.nightFraction > 0.7;

export function StoryHeader({ story, stepIndex, controller, onLayout }) {
  const { t } = useTranslation('stories');
  const styles = useStyles(createStyles);
  const { isRed } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isSkyDark = useFrameValue(controller, selectIsSkyDark, SKY_SAMPLE_INTERVAL_MS);
  const { placeId, steps } = story;
  const alignment = getSite(placeId).alignments.find(
    ({ id }) => id === steps[stepIndex].alignmentId,
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top + 12 }]} onLayout={onLayout}>
      <Scrim
        opacities={isRed ? RED_SCRIM_OPACITIES : SCRIM_OPACITIES}
        style={[styles.scrim, (isRed || isSkyDark) && styles.shortScrim]}
      />
      <ProgressSegments
        label={t('progress', { number: stepIndex + 1, total: steps.length })}
        filledCount={stepIndex + 1}
        segmentCount={steps.length}
        segmentStyle={styles.segment}
      />
      <View style={styles.row}>
        <AboutStoryButton story={story} alignment={alignment} />
        <IconButton icon="close" label={t('common:close')} onPress={() => navigation.goBack()} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  header: { gap: 10, paddingHorizontal: SCREEN_PADDING, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: -70, left: 0, pointerEvents: 'none' },
  // The long tail would dim the stars, and in red mode the markers, just below the title.
  shortScrim: { bottom: -12 },
  segment: { flex: 1, height: 3, backgroundColor: addOpacity(colors.text, 0.28) },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginRight: -4,
    pointerEvents: 'box-none',
  },
});
