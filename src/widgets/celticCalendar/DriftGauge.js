import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { MoonFigure } from '../../components/svg/MoonFigure';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { sampleRange } from '../../utils/ranges';
import { WidgetCanvas } from '../parts/WidgetCanvas';

const HEIGHT = 64;
const SUN = { x: 160, y: 22 };
const UNITS_PER_DAY = 2.4;
const TICKS_PATH = sampleRange(
  -60,
  60,
  12,
  (days) => `M${SUN.x + days * UNITS_PER_DAY} ${SUN.y - 3}v6`,
).join('');

/** Shows how far the count of Moons has moved from the Sun's year. */
export function DriftGauge({ driftDays }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'celtic' });
  const { colors } = useTheme();
  const moonX = SUN.x + driftDays * UNITS_PER_DAY;
  const count = Math.round(Math.abs(driftDays));
  const direction = driftDays > 0 ? 'late' : 'early';
  const description = t(count === 0 ? 'inStep' : direction, { count });

  return (
    <WidgetCanvas height={HEIGHT} label={description}>
      <Path d={`M16 ${SUN.y}H304${TICKS_PATH}`} stroke={colors.selected} />
      <Path d={`M${SUN.x} ${SUN.y}H${moonX}`} stroke={colors.constellation} strokeWidth={3} />
      <SunFigure {...SUN} radius={7} />
      <MoonFigure x={moonX} y={SUN.y} radius={9} illuminatedFraction={1} />
      <SvgLabel x={SUN.x} y={HEIGHT - 15} color="text">
        {description}
      </SvgLabel>
    </WidgetCanvas>
  );
}
