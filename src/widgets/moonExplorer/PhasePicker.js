import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computePhaseAppearance } from '../../astronomy/phaseAppearance';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { MoonDisc } from '../../components/MoonDisc';
import { PressFeedback } from '../../components/PressFeedback';
import { useStyles } from '../../components/ThemeContext';
import { formatMoonPhase } from '../../utils/formatMoonPhase';

const PHASES_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

/** The eight named phases. `onSelect(phaseDeg)` receives the middle of the chosen one. */
export const PhasePicker = memo(function PhasePicker({ selectedIndex, isSouthern, onSelect }) {
  const { t } = useTranslation('beginner', { keyPrefix: 'moon' });
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={t('phases')} style={styles.grid}>
      {PHASES_DEG.map((phaseDeg, index) => (
        <PressFeedback
          key={phaseDeg}
          role="radio"
          aria-label={formatMoonPhase(phaseDeg)}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(phaseDeg)}
          style={[styles.phase, index === selectedIndex && styles.selectedPhase]}
        >
          <MoonDisc size={36} {...computePhaseAppearance(phaseDeg, isSouthern)} />
          <AppText
            variant="small"
            color={index === selectedIndex ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            isCentered
          >
            {formatMoonPhase(phaseDeg).replace(' ', '\n')}
          </AppText>
        </PressFeedback>
      ))}
    </View>
  );
});

const createStyles = ({ colors, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  phase: {
    flexBasis: '22%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 9,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selectedPhase: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
