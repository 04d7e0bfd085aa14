import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { computePolarPoint } from '../../components/svg/geometry';
import { createCirclePath, createLinePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { formatNumber } from '../../utils/formatSky';
import { sampleRange } from '../../utils/ranges';
import { computeNewMoon } from './sarosModel';

const CENTER_Y = 169;
const RADIUS = 13;
const TOLERANCE_TURNS = 0.03;
const LABEL_OFFSET_X = RADIUS + 5;

const computeCenter = (index) => ({ x: 25 + 102 * index, y: CENTER_Y });

/** The static ticks and names under CycleClocks. */
export function ClockFaces() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'saros' });
  const { colors } = useTheme();
  return computeNewMoon(0).cycles.map(({ id }, index) => {
    const center = computeCenter(index);
    const ticks = sampleRange(0, 330, 11, (angleDeg) =>
      createLinePath([2, 4].map((inset) => computePolarPoint(center, RADIUS - inset, angleDeg))),
    );
    return (
      <G key={id}>
        <Circle cx={center.x} cy={center.y} r={RADIUS} fill={colors.nightSky} />
        <Path d={ticks.join('')} stroke={colors.textSecondary} strokeWidth={0.6} />
        <SvgLabel x={center.x + LABEL_OFFSET_X} y={center.y - 7} size={10} anchor="start">
          {t(`clocks.${id}`)}
        </SvgLabel>
      </G>
    );
  });
}

/** One hand for each of `cycles`. A clock is highlighted near a whole `turnCount`. */
export function CycleClocks({ cycles }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'saros' });
  const { colors } = useTheme();
  return cycles.map(({ id, turnCount }, index) => {
    const center = computeCenter(index);
    const isAligned = Math.abs(turnCount - Math.round(turnCount)) < TOLERANCE_TURNS;
    const color = isAligned ? 'accentText' : 'text';
    const handEnd = computePolarPoint(center, RADIUS - 4, 360 * turnCount - 90);
    return (
      <G key={id}>
        <Path
          d={
            createCirclePath(center, RADIUS) +
            createCirclePath(center, 0.8) +
            createLinePath([center, handEnd])
          }
          fill={isAligned ? colors.accentTint : 'none'}
          stroke={isAligned ? colors.accentText : colors.textSecondary}
          strokeWidth={isAligned ? 1.8 : 1.2}
          strokeLinecap="round"
        />
        <SvgLabel
          x={center.x + LABEL_OFFSET_X}
          y={center.y + 7}
          size={10}
          anchor="start"
          color={color}
        >
          {t('turns', { turnCount: formatNumber(turnCount, 2) })}
        </SvgLabel>
      </G>
    );
  });
}
