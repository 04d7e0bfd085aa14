import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Glow } from '../../components/svg/Glow';
import { createCirclePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { usePalette } from '../../components/usePalette';
import { formatCompassPoint, formatDegrees } from '../../utils/formatSky';
import { sampleRange } from '../../utils/ranges';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { DragHandle } from '../parts/DragHandle';
import { GradientBackdrop } from '../parts/GradientBackdrop';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { MoonMarker } from './MoonMarker';
import {
  OBLIQUITY_DEG,
  computeMoonDeclination,
  computeRiseAzimuth,
  getMoonriseAzimuth,
} from './standstillModel';

const COLORS = {
  zenith: '#0e1638',
  highSky: '#1c2654',
  lowSky: '#2b3670',
  horizon: '#8a6f96',
  ground: '#06070c',
};
const HEIGHT = 112;
const HORIZON_Y = 74;
const BRACKET_Y = 30;
const MOON_Y = 50;
const UNITS_PER_DEGREE = 2.7;
const HALF_MONTH_DAY_COUNT = 14;
// The sarsen circle in silhouette, as [x from the centre, height, width, hasLintel].
// prettier-ignore
const STONES = [
  [-38, 9, 5, true], [-30, 9, 5, true], [-22, 9, 5, false], [-13, 13, 5.5, true],
  [-5.5, 13, 5.5, false], [4, 15, 5, false], [13, 6, 5, false], [22, 9, 5, true], [30, 9, 5, false],
];

const getAzimuthX = (azimuthDeg) => CANVAS_WIDTH / 2 + (azimuthDeg - 90) * UNITS_PER_DEGREE;

export const getAzimuthAtPoint = ({ x }) => 90 + (x - CANVAS_WIDTH / 2) / UNITS_PER_DEGREE;

/** The eastern horizon, with each moonrise of half a month and the Sun's solstice limits. */
export function HorizonStrip({ state, declinationDeg }) {
  const { t } = useTranslation('widgets', { keyPrefix: 'standstill' });
  const { colors } = useTheme();
  const { limitDeg, northAzimuthDeg, southAzimuthDeg } = state;
  const [northX, southX] = [northAzimuthDeg, southAzimuthDeg].map(getAzimuthX);
  const getMoonPoint = (moonDeclinationDeg) => ({
    x: getAzimuthX(getMoonriseAzimuth(moonDeclinationDeg)),
    y: MOON_Y,
  });
  const dailyMoons = sampleRange(0, 180, HALF_MONTH_DAY_COUNT, (cycleDeg) =>
    createCirclePath(getMoonPoint(computeMoonDeclination(limitDeg, cycleDeg)), 3.4),
  );
  const moonPoint = getMoonPoint(declinationDeg);

  return (
    <WidgetCanvas height={HEIGHT} background={<Landscape />}>
      <Path
        testID="annotation"
        d={`M${northX} ${HORIZON_Y}V${BRACKET_Y}H${southX}V${HORIZON_Y}`}
        fill={colors.text}
        fillOpacity={0.06}
        stroke={colors.text}
        strokeOpacity={0.7}
      />
      <Path d={dailyMoons.join('')} fill={colors.text} fillOpacity={0.45} />
      <DragHandle {...moonPoint} radius={13} />
      <MoonMarker {...moonPoint} radius={8.5} />
      <SvgLabel x={CANVAS_WIDTH / 2} y={17} size={11} color="text">
        {t('swing', { angle: formatDegrees(southAzimuthDeg - northAzimuthDeg) })}
      </SvgLabel>
    </WidgetCanvas>
  );
}

function createStonePath([offsetX, height, width, hasLintel]) {
  const x = CANVAS_WIDTH / 2 + offsetX;
  const upright = `M${x} ${HORIZON_Y + 1}l0.5 ${-height - 1}h${width - 1}l0.5 ${height + 1}Z`;
  return hasLintel ? `${upright}M${x} ${HORIZON_Y - height}v-2.6h13v2.6Z` : upright;
}

const Landscape = memo(function Landscape() {
  const { t } = useTranslation('widgets', { keyPrefix: 'standstill' });
  const palette = usePalette(COLORS);
  const sunrises = Object.entries({ juneSun: OBLIQUITY_DEG, decemberSun: -OBLIQUITY_DEG }).map(
    ([id, declinationDeg]) => ({ id, x: getAzimuthX(computeRiseAzimuth('sun', declinationDeg)) }),
  );
  return (
    <>
      <GradientBackdrop
        height={HORIZON_Y}
        colors={[palette.zenith, palette.highSky, palette.lowSky, palette.horizon]}
      />
      {sunrises.map(({ id, x }) => (
        <Fragment key={id}>
          <Glow x={x} y={HORIZON_Y} radius={28} fill={palette.amber} />
          <Circle cx={x} cy={HORIZON_Y} r={6} fill={palette.amber} />
        </Fragment>
      ))}
      <G fill={palette.ground}>
        <Rect y={HORIZON_Y} width={CANVAS_WIDTH} height={HEIGHT - HORIZON_Y} />
        <Path d={STONES.map(createStonePath).join('')} />
      </G>
      {sunrises.map(({ id, x }) => (
        <Fragment key={id}>
          <Path d={`M${x} ${BRACKET_Y}V93`} stroke={palette.amber} strokeDasharray="3 2.5" />
          <SvgLabel x={x} y={101} size={10} color="amber">
            {t(id)}
          </SvgLabel>
        </Fragment>
      ))}
      {[45, 90, 135].map((azimuthDeg) => (
        <SvgLabel key={azimuthDeg} x={getAzimuthX(azimuthDeg)} y={85} size={10} font="semibold">
          {formatCompassPoint(azimuthDeg)}
        </SvgLabel>
      ))}
      <SvgLabel x={CANVAS_WIDTH / 2} y={101} size={10}>
        {t('site')}
      </SvgLabel>
    </>
  );
});
