import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ProgressSegments } from '../../components/ProgressSegments';
import { SCREEN_PADDING } from '../../components/theme';
import { useStyles, useTheme } from '../../components/ThemeContext';
import { getSite } from '../../content/sites';

// Hexadecimal alpha from top to bottom. The long tail leaves no visible edge on a bright sky.
const SCRIM_ALPHAS = ['a6', '99', '66', '2e', '0d', '00'];

export function StoryHeader({ story, stepIndex }) {
  const { t } = useTranslation('stories');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { title, placeId, steps } = story;
  const alignment = getSite(placeId).alignments.find(
    ({ id }) => id === steps[stepIndex].alignmentId,
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top + 12 }]}>
      <LinearGradient
        colors={SCRIM_ALPHAS.map((alpha) => colors.background + alpha)}
        style={styles.scrim}
      />
      <ProgressSegments
        label={t('progress', { number: stepIndex + 1, total: steps.length })}
        filledCount={stepIndex + 1}
        segmentCount={steps.length}
        segmentStyle={styles.segment}
      />
      <View style={styles.row}>
        <View style={styles.title}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          {alignment && <AppText variant="small">{t(`statuses.${alignment.status}`)}</AppText>}
        </View>
        <IconButton icon="close" label={t('common:close')} onPress={() => navigation.goBack()} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  header: { gap: 10, paddingHorizontal: SCREEN_PADDING, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: -80, left: 0, pointerEvents: 'none' },
  segment: { flex: 1, height: 3, backgroundColor: `${colors.text}47` },
  row: { flexDirection: 'row', gap: 8 },
  title: { flex: 1, paddingTop: 7 },
});
