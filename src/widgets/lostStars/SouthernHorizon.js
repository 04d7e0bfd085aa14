import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { createEquatorialProjection } from '../../components/starChart/chartProjection';
import { ChartPath } from '../../components/starChart/ChartPath';
import { createFigurePath } from '../../components/starChart/chartPaths';
import { computeStarRadius, createStarProjector } from '../../components/starChart/chartStars';
import { StarField } from '../../components/starChart/StarField';
import { Glow } from '../../components/svg/Glow';
import { createCirclePath, createLinePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { getConstellation } from '../../content/constellations';
import { listLineStars } from '../../content/listLineStars';
import { sampleRange } from '../../utils/ranges';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { CanvasTag } from '../parts/CanvasTag';
import { Illustration } from '../parts/Illustration';
import { createRectanglePath } from '../parts/shapes';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { AltitudeScale, HorizonGround } from './HorizonGround';
import { PICTURE_HEIGHT, computeFraming, getStarField } from './lostStarsModel';

const SCALE_MAGNITUDE = 5.5;
const LINE_OPTIONS = { scaleMagnitude: SCALE_MAGNITUDE, gap: 1.5 };
const COLORS = { highlight: '#8fa8ff' };

// The horizon is at y = 0.
const SKY_LAYERS = [
  {
    d: createRectanglePath(0, -190, CANVAS_WIDTH, 191),
    fill: ['#060a1c', '#0a1230', '#101b48', '#1c2a62', '#3c4080', '#a8708c'],
  },
  { glow: { x: 20, y: 0, radius: 62 }, fill: '#ffab70', transform: 'scale(2.6 1)' },
  {
    d: createRectanglePath(0, 0, CANVAS_WIDTH, PICTURE_HEIGHT),
    fill: ['#1c1720', '#120f16', '#0b0a10'],
  },
];
// Dims the lower half of the chart.
const GROUND_TINT_LAYERS = [
  { d: createRectanglePath(0, PICTURE_HEIGHT, CANVAS_WIDTH, PICTURE_HEIGHT), fill: '#120f1666' },
];

/** The southern sky at the moment when the sighting's star culminates, with translucent ground. */
export function SouthernHorizon({ sighting, year, culmination }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'lostStars' });
  const palette = usePalette(COLORS);
  const { jdTt, raDeg, decDeg, altitudeDeg } = culmination;
  const { horizonY, fovDeg } = computeFraming(sighting, altitudeDeg);
  // The chart is centred on the south point, so the horizon projects to a straight line.
  const projection = createEquatorialProjection({
    width: CANVAS_WIDTH,
    height: 2 * PICTURE_HEIGHT,
    raDeg,
    decDeg: sighting.latitudeDeg - 90,
    fovDeg,
    jdTt,
  });
  const chartTopY = PICTURE_HEIGHT - horizonY;
  const field = getStarField(sighting.hip);
  const chartStars = field.stars
    .map(createStarProjector(projection, 0))
    .filter((point) => point && point.y > chartTopY && point.y < chartTopY + PICTURE_HEIGHT);
  const diurnalArc = sampleRange(-120, 120, 30, (hourAngleDeg) =>
    projection.projectEquatorial(raDeg + hourAngleDeg, decDeg),
  );
  const figure = getConstellation(sighting.constellationId);
  const figureStarsPath = listLineStars(figure.lines)
    .map((star) =>
      createCirclePath(projection.projectStar(star), computeStarRadius(star.mag, SCALE_MAGNITUDE)),
    )
    .join('');
  const starPoint = projection.projectEquatorial(raDeg, decDeg);
  const figureY = starPoint.y + sighting.labelOffset.y;

  return (
    <WidgetCanvas height={PICTURE_HEIGHT} label={t('picture')}>
      <G transform={`translate(0 ${horizonY})`}>
        <Illustration layers={SKY_LAYERS} />
      </G>
      <G transform={`translate(0 ${-chartTopY})`}>
        <Glow x={starPoint.x} y={figureY} radius={58} fill={palette.highlight} opacity={0.45} />
        <ChartPath
          d={createFigurePath(projection, field.lines, LINE_OPTIONS)}
          stroke={palette.constellation}
          strokeOpacity={0.4}
          strokeWidth={0.6}
        />
        <StarField chartStars={chartStars} scaleMagnitude={SCALE_MAGNITUDE} maxGlowCount={6} />
        <Illustration layers={GROUND_TINT_LAYERS} />
        <Path
          d={createLinePath(diurnalArc)}
          fill="none"
          stroke={palette.amber}
          strokeOpacity={0.7}
          strokeDasharray="0.5 4"
          strokeLinecap="round"
        />
        <ChartPath
          d={createFigurePath(projection, figure.lines, LINE_OPTIONS)}
          stroke={palette.amber}
          strokeWidth={1.2}
        />
        <Path d={figureStarsPath} fill={palette.text} fillOpacity={0.8} />
      </G>
      <G transform={`translate(0 ${horizonY})`}>
        <HorizonGround sighting={sighting} isMonumentBuilt={year >= sighting.builtYear} />
        <AltitudeScale sighting={sighting} horizonY={horizonY} />
      </G>
      <SvgLabel
        x={starPoint.x + sighting.labelOffset.x}
        y={figureY - chartTopY}
        size={12}
        anchor="start"
        color="amber"
        hasHalo
      >
        {t(`figures.${sighting.constellationId}`)}
      </SvgLabel>
      <CanvasTag x={8} y={17} anchor="start">
        {t(`places.${sighting.monumentId}`)}
      </CanvasTag>
    </WidgetCanvas>
  );
}
