import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { RangeSlider } from '../../components/RangeSlider';
import { StarChart } from '../../components/StarChart';
import { createEquatorialProjection } from '../../components/starChart/chartProjection';
import { useStyles } from '../../components/ThemeContext';
import { useCardWidth } from '../../components/useCardWidth';
import { getBrightStars } from '../../content/stars';
import { selectChartRotationDeg } from '../../store/selectors';
import { MAGNITUDE_LIMIT_RANGE } from '../../store/settingsSlice';
import { useAppStore } from '../../store/StoreContext';
import { formatMagnitude } from '../../utils/formatSky';

const ORION_VIEW = { height: 168, raDeg: 89, decDeg: 0, fovDeg: 23 };
const MAGNITUDE_STEP = 0.1;

export function MagnitudeCard() {
  const { t } = useTranslation('settings', { keyPrefix: 'sky' });
  const styles = useStyles(createStyles);
  const width = useCardWidth();
  const rotationDeg = useAppStore(selectChartRotationDeg);
  const magLimit = useAppStore((state) => state.settings.magLimit);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const projection = useMemo(
    () => createEquatorialProjection({ ...ORION_VIEW, width, rotationDeg }),
    [width, rotationDeg],
  );
  const magnitude = formatMagnitude(magLimit);

  function saveMagnitudeLimit(sliderValue) {
    // The native slider reports 32-bit floats, such as 4.099999904632568.
    updateSettings({ magLimit: Number(sliderValue.toFixed(1)) });
  }

  return (
    <Card style={styles.card}>
      <View>
        <StarChart
          label={t('preview', { magnitude })}
          projection={projection}
          magnitudeLimit={magLimit}
          hasConstellationLines={false}
          hasMilkyWay={false}
        />
        <Chip
          label={t('starCount', { starCount: getBrightStars(magLimit).length })}
          style={styles.starCount}
        />
      </View>
      <View style={styles.controls}>
        <View aria-hidden style={styles.row}>
          <AppText variant="label">{t('magnitude')}</AppText>
          <AppText variant="figure" color="accentText">
            {t('magnitudeValue', { magnitude })}
          </AppText>
        </View>
        <RangeSlider
          label={t('magnitude')}
          valueText={t('magnitudeValue', { magnitude })}
          color="accent"
          minimumValue={MAGNITUDE_LIMIT_RANGE.minimum}
          maximumValue={MAGNITUDE_LIMIT_RANGE.maximum}
          step={MAGNITUDE_STEP}
          value={magLimit}
          onValueChange={saveMagnitudeLimit}
        />
        <View aria-hidden style={[styles.row, styles.scale]}>
          {['brightEnd', 'faintEnd'].map((key) => (
            <AppText key={key} variant="small" color="textSecondary">
              {t(key)}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { padding: 0 },
  starCount: { position: 'absolute', left: 10, bottom: 10, backgroundColor: colors.overlay },
  controls: { paddingHorizontal: 14, paddingVertical: 12 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  scale: { marginTop: -6, pointerEvents: 'none' },
});
