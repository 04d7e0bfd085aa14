import { computePolarPoint } from '../../components/svg/geometry';
import { formatPoint } from '../../components/svg/paths';
import { computeHash } from '../../content/monuments/hash';

/** Returns an annular sector that runs clockwise from `startDeg` through `spanDeg`, under 180°. */
export function createSectorPath(center, { innerRadius, outerRadius, startDeg, spanDeg }) {
  const formatCorner = (radius, angleDeg) =>
    formatPoint(computePolarPoint(center, radius, angleDeg));
  const endDeg = startDeg + spanDeg;
  return (
    `M${formatCorner(outerRadius, startDeg)}` +
    `A${outerRadius} ${outerRadius} 0 0 1 ${formatCorner(outerRadius, endDeg)}` +
    `L${formatCorner(innerRadius, endDeg)}` +
    `A${innerRadius} ${innerRadius} 0 0 0 ${formatCorner(innerRadius, startDeg)}Z`
  );
}

export function createRectanglePath(x, y, width, height) {
  return `M${formatPoint({ x, y })}h${width}v${height}h${-width}Z`;
}

/** Returns a horizontal arrow with its head at `endX`, to be stroked. */
export function createArrowPath(startX, endX, y) {
  const headLength = 4 * Math.sign(endX - startX);
  return `M${startX} ${y}H${endX}m${-headLength} -3l${headLength} 3l${-headLength} 3`;
}

/** Returns a repeatable pseudo-random fraction in [0, 1) for scattering details of a drawing. */
export const computeJitter = (index) => computeHash(0, index);
