import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { clampValue } from '../../astronomy';
import { StarField } from '../../components/starChart/StarField';
import { Glow } from '../../components/svg/Glow';
import { createLinePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { getBrightStars } from '../../content/stars';
import { GradientBackdrop } from '../parts/GradientBackdrop';
import { LoreFigure } from '../parts/LoreFigure';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import {
  CANVAS_CENTER,
  EARTH_X,
  MAIN_LINES,
  MAIN_STARS,
  UNITS_PER_LIGHT_YEAR,
  projectStar,
} from './orionModel';

const HEIGHT = 2 * CANVAS_CENTER.y;
const EARTH = { x: EARTH_X, y: CANVAS_CENTER.y };
const AXIS_Y = HEIGHT - 24;
const AXIS_DISTANCES_LY = [500, 1000, 1500, 2000];
const NEBULA = { raJ2000: 83.82, decJ2000: -5.39 };
const COLORS = { zenith: '#060a1e', horizon: '#141d4a', nebula: '#ff7fb0', earth: '#5aa9ff' };
// Betelgeuse and Rigel are named on the sky too; the other stars only from the side.
const ALWAYS_NAMED_COUNT = 2;

const FIELD_STARS = getBrightStars(5.6).filter(
  (star) =>
    Math.abs(star.raJ2000 - 83) < 21 &&
    Math.abs(star.decJ2000 - 4) < 19 &&
    !MAIN_STARS.includes(star),
);

const FieldStars = memo(function FieldStars(view) {
  const { nebula } = usePalette(COLORS);
  const chartStars = FIELD_STARS.map((star) => ({ star, ...projectStar(star, view, 0) }));
  return (
    <>
      <Glow {...projectStar(NEBULA, view, 0)} radius={1.5 * view.zoom} fill={nebula} />
      <StarField chartStars={chartStars} scaleMagnitude={5.6} />
    </>
  );
});

const DistanceAxis = memo(function DistanceAxis() {
  const { t } = useTranslation('loreWidgets', { keyPrefix: 'orion' });
  const palette = usePalette(COLORS);
  const computeX = (distanceLy) => EARTH_X + distanceLy * UNITS_PER_LIGHT_YEAR;
  const ticks = [0, ...AXIS_DISTANCES_LY].map(
    (distanceLy) => `M${computeX(distanceLy)} ${AXIS_Y}v4`,
  );
  return (
    <>
      <Path
        d={`M${EARTH_X} ${AXIS_Y}H304${ticks.join('')}`}
        stroke={palette.textSecondary}
        strokeOpacity={0.6}
      />
      {AXIS_DISTANCES_LY.map((distanceLy) => (
        <SvgLabel key={distanceLy} x={computeX(distanceLy)} y={AXIS_Y + 13} size={10}>
          {distanceLy}
        </SvgLabel>
      ))}
      <SvgLabel x={10} y={AXIS_Y + 13} size={10} anchor="start">
        {t('lightYears')}
      </SvgLabel>
      <Circle cx={EARTH.x} cy={EARTH.y} r={4} fill={palette.earth} />
      <SvgLabel x={EARTH.x} y={EARTH.y + 14} size={10} color="constellation">
        {t('earth')}
      </SvgLabel>
    </>
  );
});

export function OrionSky({ figure, view, sideFraction, label }) {
  const palette = usePalette(COLORS);
  const mainStars = MAIN_STARS.map((star) => ({ star, ...projectStar(star, view, sideFraction) }));
  const skyOpacity = clampValue(1 - 5 * sideFraction, 0, 1);
  const sideOpacity = clampValue(3 * sideFraction - 2, 0, 1);
  const linesPath = MAIN_LINES.map((ends) =>
    createLinePath(ends.map((index) => mainStars[index])),
  ).join('');
  const sightLinesPath = mainStars.map((point) => createLinePath([EARTH, point])).join('');
  const figureTransform =
    `translate(${CANVAS_CENTER.x} ${CANVAS_CENTER.y}) rotate(${view.rotationDeg}) ` +
    `scale(${view.zoom}) translate(${-view.x} ${-view.y})`;

  return (
    <WidgetCanvas height={HEIGHT} label={label}>
      <GradientBackdrop height={HEIGHT} colors={[palette.zenith, palette.horizon]} />
      <G opacity={skyOpacity}>
        <G transform={figureTransform}>
          <LoreFigure figure={figure} strokeWidth={1.1 / figure.view.zoom} />
        </G>
        <FieldStars {...view} />
      </G>
      <Path d={linesPath} stroke={palette.amber} strokeOpacity={0.55 * (1 - skyOpacity)} />
      <G opacity={sideOpacity}>
        <Path
          d={sightLinesPath}
          stroke={palette.constellation}
          strokeOpacity={0.35}
          strokeDasharray="1 3"
        />
        <DistanceAxis />
      </G>
      <StarField chartStars={mainStars} scaleMagnitude={7.2} />
      {mainStars.map(({ star, x, y }, index) => (
        <SvgLabel
          key={star.hip}
          x={x}
          y={y + (y > CANVAS_CENTER.y + 8 ? 15 : -13)}
          size={10}
          color="text"
          opacity={index < ALWAYS_NAMED_COUNT ? 1 : sideOpacity}
          hasHalo
        >
          {star.name}
        </SvgLabel>
      ))}
    </WidgetCanvas>
  );
}
