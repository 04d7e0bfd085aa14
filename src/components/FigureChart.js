import { memo, useMemo } from 'react';

import { listLineStars } from '../content/listLineStars';
import { selectChartRotationDeg } from '../store/selectors';
import { useAppStore } from '../store/StoreContext';
import { StarChart } from './StarChart';
import { createFittedProjection } from './starChart/chartProjection';

/** Fits the stars of `lines`. `rotationDeg` defaults to the way up of the home hemisphere. */
export function useFigureProjection({ lines, width, height, padding, rotationDeg }) {
  const homeRotationDeg = useAppStore(selectChartRotationDeg);
  return useMemo(
    () =>
      createFittedProjection({
        stars: listLineStars(lines),
        width,
        height,
        padding,
        rotationDeg: rotationDeg ?? homeRotationDeg,
      }),
    [lines, width, height, padding, rotationDeg, homeRotationDeg],
  );
}

/** A StarChart of one figure among its neighbouring stars. */
export const FigureChart = memo(function FigureChart({
  width,
  height,
  padding,
  rotationDeg,
  ...chartProps
}) {
  const { lines } = chartProps;
  const projection = useFigureProjection({ lines, width, height, padding, rotationDeg });
  return (
    <StarChart
      projection={projection}
      hasConstellationLines={false}
      hasMilkyWay={false}
      {...chartProps}
    />
  );
});
