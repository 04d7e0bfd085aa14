import { ChartPath } from '../../components/starChart/ChartPath';
import { createFigurePath } from '../../components/starChart/chartPaths';
import { computeScaleMagnitude, createStarProjector } from '../../components/starChart/chartStars';
import { StarField } from '../../components/starChart/StarField';
import { useTheme } from '../../components/ThemeContext';

const LINE_GAP = 2.5;

/** One `layer` of createChartLayers. */
export function StarLayer({
  projection,
  layer: { stars, landmarkLines, otherLines },
  maxGlowCount,
}) {
  const { constellation } = useTheme().colors;
  const scaleMagnitude = computeScaleMagnitude(projection);
  const createPath = (lines) =>
    createFigurePath(projection, lines, { scaleMagnitude, gap: LINE_GAP });
  return (
    <>
      <ChartPath
        d={createPath(otherLines)}
        stroke={constellation}
        strokeOpacity={0.24}
        strokeWidth={0.7}
      />
      <ChartPath
        d={createPath(landmarkLines)}
        stroke={constellation}
        strokeOpacity={0.8}
        strokeWidth={1.1}
      />
      <StarField
        chartStars={stars.map(createStarProjector(projection, 0)).filter(Boolean)}
        scaleMagnitude={scaleMagnitude}
        maxGlowCount={maxGlowCount}
      />
    </>
  );
}
