import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { clampValue } from '../../astronomy';
import { StarField } from '../../components/starChart/StarField';
import { Glow } from '../../components/svg/Glow';
import { createLinePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { formatStarName } from '../../content/skyObjects';
import { getBrightStars } from '../../content/stars';
import { Globe } from '../parts/Globe';
import { GradientBackdrop } from '../parts/GradientBackdrop';
import { Illustration } from '../parts/Illustration';
import { StarBackdrop } from '../parts/StarBackdrop';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import {
  CANVAS_CENTER,
  EARTH_X,
  MAIN_LINES,
  MAIN_STARS,
  SIDE_VIEW_FRACTION,
  UNITS_PER_LIGHT_YEAR,
  projectStar,
} from './orionModel';

const HEIGHT = 2 * CANVAS_CENTER.y;
const EARTH = { x: EARTH_X, y: CANVAS_CENTER.y };
const AXIS_Y = HEIGHT - 24;
const AXIS_DISTANCES_LY = [500, 1000, 1500, 2000];
const NEBULA = { raJ2000: 83.82, decJ2000: -5.39 };
const COLORS = { zenith: '#060a1e', horizon: '#141d4a', nebula: '#ff7fb0' };
// By HIP number: the offset of a name in the side view, where the default would cross a line.
const NAME_OFFSETS = {
  24436: { x: 21, y: 2 },
  25336: { x: -14, y: -13 },
  25930: { x: 24, y: -11 },
  26727: { x: 26, y: 13 },
  27366: { x: -10, y: 14 },
  26207: { x: -6, y: -13 },
  27989: { x: -26, y: -14 },
};
const DEFAULT_NAME_OFFSET = { x: 0, y: -13 };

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
      <StarBackdrop height={AXIS_Y} />
      <Path
        d={AXIS_DISTANCES_LY.map((distanceLy) => `M${computeX(distanceLy)} 0V${AXIS_Y}`).join('')}
        stroke={palette.hairline}
        strokeWidth={0.6}
      />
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
      <Globe {...EARTH} radius={9} axis={[0, 1, 0]} sunDirection={[0, 0, 1]} axisRatio={1} />
      <SvgLabel x={EARTH.x} y={EARTH.y + 20} size={10} color="constellation">
        {t('earth')}
      </SvgLabel>
    </>
  );
});

/** Returns the transform from sky degrees to the canvas units of `view`. */
const formatViewTransform = ({ x, y, zoom, rotationDeg }) =>
  `translate(${CANVAS_CENTER.x} ${CANVAS_CENTER.y}) rotate(${rotationDeg}) scale(${zoom}) translate(${-x} ${-y})`;

const formatInverseViewTransform = ({ x, y, zoom, rotationDeg }) =>
  `translate(${x} ${y}) scale(${1 / zoom}) rotate(${-rotationDeg}) translate(${-CANVAS_CENTER.x} ${-CANVAS_CENTER.y})`;

const formatFigureTransform = (figure, view) =>
  `${formatViewTransform(view)} ${formatInverseViewTransform(figure.view)}`;

const SkyBackdrop = memo(function SkyBackdrop() {
  const { zenith, horizon } = usePalette(COLORS);
  return <GradientBackdrop height={HEIGHT} colors={[zenith, horizon]} />;
});

const FigureLabels = memo(function FigureLabels({ labels }) {
  const { t } = useTranslation('loreWidgets', { keyPrefix: 'orion' });
  const { text } = usePalette(COLORS);
  return labels.map(({ id, x, y, leaderPath }) => (
    <G key={id}>
      <Path d={leaderPath} stroke={text} strokeOpacity={0.7} strokeWidth={0.6} />
      <SvgLabel x={x} y={y} size={10} color="text" hasHalo>
        {t(`labels.${id}`)}
      </SvgLabel>
    </G>
  ));
});

function FigureSky({ figure, ...view }) {
  return (
    <>
      <SkyBackdrop />
      <G transform={formatFigureTransform(figure, view)}>
        <Illustration layers={figure.layers} opacity={0.86} />
      </G>
      <FieldStars {...view} />
    </>
  );
}

function SideViewAnnotations({ mainStars }) {
  const { constellation } = usePalette(COLORS);
  return (
    <>
      <Path
        d={mainStars.map((point) => createLinePath([EARTH, point])).join('')}
        stroke={constellation}
        strokeOpacity={0.35}
        strokeDasharray="1 3"
      />
      <DistanceAxis />
    </>
  );
}

function StarNames({ mainStars }) {
  return mainStars.map(({ star, x, y }) => {
    const offset = NAME_OFFSETS[star.hip] ?? DEFAULT_NAME_OFFSET;
    return (
      <SvgLabel key={star.hip} x={x + offset.x} y={y + offset.y} size={10} color="text">
        {formatStarName(star)}
      </SvgLabel>
    );
  });
}

export function OrionSky({ figure, view, sideFraction, label }) {
  const { amber } = usePalette(COLORS);
  const mainStars = MAIN_STARS.map((star) => ({ star, ...projectStar(star, view, sideFraction) }));
  const overlayOpacity = clampValue(5 * sideFraction, 0, 1);
  const sideOpacity = clampValue(3 * sideFraction - 2, 0, 1);
  const linesPath = MAIN_LINES.map((ends) =>
    createLinePath(ends.map((index) => mainStars[index])),
  ).join('');

  return (
    <WidgetCanvas
      height={HEIGHT}
      label={label}
      background={<FigureSky figure={figure} {...view} />}
    >
      {/* An overlay fades the figure out, so that a drag does not redraw it. */}
      <G fillOpacity={overlayOpacity}>
        <SkyBackdrop />
      </G>
      <Path d={linesPath} stroke={amber} strokeOpacity={0.55 * overlayOpacity} />
      {sideFraction === 0 && (
        <G transform={formatFigureTransform(figure, view)}>
          <FigureLabels labels={figure.labels} />
        </G>
      )}
      {sideOpacity > 0 && (
        <G opacity={sideOpacity}>
          <SideViewAnnotations mainStars={mainStars} />
        </G>
      )}
      {sideFraction > SIDE_VIEW_FRACTION && <StarNames mainStars={mainStars} />}
      <StarField chartStars={mainStars} scaleMagnitude={7.2} />
    </WidgetCanvas>
  );
}
