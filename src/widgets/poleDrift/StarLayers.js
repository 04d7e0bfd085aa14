import { ChartPath } from '../../components/starChart/ChartPath';
import { createFigurePath, formatDisc } from '../../components/starChart/chartPaths';
import {
  computeScaleMagnitude,
  computeStarRadius,
  createStarProjector,
} from '../../components/starChart/chartStars';
import { StarField } from '../../components/starChart/StarField';
import { Glow } from '../../components/svg/Glow';
import { usePalette } from '../../components/usePalette';

const LINE_GAP = 2.5;
const GLOW_MAGNITUDE_LIMIT = 1;
const COLORS = { starlight: '#dde4f7' };

const projectStars = (projection, { stars }) =>
  stars.map(createStarProjector(projection, 0)).filter(Boolean);

function ConstellationLines({ projection, layer: { landmarkLines, otherLines } }) {
  const { constellation } = usePalette(COLORS);
  const options = { scaleMagnitude: computeScaleMagnitude(projection), gap: LINE_GAP };
  return (
    <>
      <ChartPath
        d={createFigurePath(projection, otherLines, options)}
        stroke={constellation}
        strokeOpacity={0.24}
        strokeWidth={0.7}
      />
      <ChartPath
        d={createFigurePath(projection, landmarkLines, options)}
        stroke={constellation}
        strokeOpacity={0.8}
        strokeWidth={1.1}
      />
    </>
  );
}

/** The `fixed` layer of createChartLayers. */
export function FixedStars({ projection, layer }) {
  return (
    <>
      <ConstellationLines projection={projection} layer={layer} />
      <StarField
        chartStars={projectStars(projection, layer)}
        scaleMagnitude={computeScaleMagnitude(projection)}
      />
    </>
  );
}

/** The `moving` layer of createChartLayers. Its stars share one colour, and so one node. */
export function MovingStars({ projection, layer }) {
  const { starlight } = usePalette(COLORS);
  const scaleMagnitude = computeScaleMagnitude(projection);
  const chartStars = projectStars(projection, layer);
  const discs = chartStars.map(({ star, x, y }) =>
    formatDisc(x, y, computeStarRadius(star.mag, scaleMagnitude)),
  );
  return (
    <>
      <ConstellationLines projection={projection} layer={layer} />
      {chartStars
        .filter(({ star }) => star.mag < GLOW_MAGNITUDE_LIMIT)
        .map(({ star, x, y }) => (
          <Glow key={star.hip} x={x} y={y} radius={12} fill={starlight} />
        ))}
      <ChartPath d={discs.join('')} fill={starlight} />
    </>
  );
}
