import { convertToSitePoint, expandLayout } from './expandLayout';
import { createEllipse, createPartPath, createRectangle } from './paths';

const ELLIPSE_POINT_COUNT = 24;
const WALL_SHAPES = ['wall', 'ruin', 'palisade'];
const ROUND_SHAPES = ['column', 'mound', 'ellipsoid', 'tree', 'mountain'];

const findColumnMaximum = (rows, columnIndex) => Math.max(...rows.map((row) => row[columnIndex]));

function createLocalFootprint(part) {
  if (WALL_SHAPES.includes(part.shape)) return { ...createPartPath(part), widthM: part.thickness };
  if (part.shape === 'bank') return { ...createPartPath(part), widthM: part.width };
  if (part.shape === 'sweep') {
    const offsets = part.profile.map(([offset]) => offset);
    return { ...createPartPath(part), widthM: Math.max(...offsets) - Math.min(...offsets) };
  }
  return { points: createOutline(part), isClosed: true, widthM: null };
}

/** Returns the local plan outline of a part that covers an area. */
export function createOutline(part) {
  if (part.outline) return part.outline;
  if (part.sections) {
    const [width, depth] = [
      findColumnMaximum(part.sections, 1),
      findColumnMaximum(part.sections, 2),
    ];
    return createEllipse(width, depth, ELLIPSE_POINT_COUNT);
  }
  const [width, depth] = part.size;
  return part.round || ROUND_SHAPES.includes(part.shape)
    ? createEllipse(width, depth, ELLIPSE_POINT_COUNT)
    : createRectangle(width, depth);
}

/**
 * Returns the plan of `layout`: one { shape, material, isNatural, points, topPoints, isClosed,
 * widthM } per part, with points as [eastM, northM]. `widthM` is null for a filled outline and the
 * stroke width for a centre line. `topPoints` outlines the top of a pyramid and is otherwise null.
 */
export function listFootprints(layout) {
  return expandLayout(layout)
    .filter((part) => part.isOnPlan)
    .map((part) => {
      const convertPoint = (point) => convertToSitePoint(part, point).slice(0, 2);
      const footprint = createLocalFootprint(part);
      const isPyramid = part.top !== undefined && !ROUND_SHAPES.includes(part.shape);
      return {
        ...footprint,
        shape: part.shape,
        material: part.material,
        isNatural: part.isNatural,
        points: footprint.points.map(convertPoint),
        topPoints: isPyramid ? createRectangle(...part.top).map(convertPoint) : null,
      };
    });
}
