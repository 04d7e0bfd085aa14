import { getSkyObject } from '../../content/skyObjects';
import { computeOuterRadiusPt, isBelowSkyline } from '../appearance';
import { convertAngleToPoints, isPointInView, projectDirection } from '../camera/projection';
import { SHAPE_TYPES } from '../meshes/shapeBatch';
import { getApparentDirection } from '../skyState';
import { findFigureLabelY } from './figureLabel';
import { LABEL_STYLES } from './labelStyles';
import { getTextRun } from './textRuns';

const POLE_IDS = ['pole:north', 'pole:south'];
const MINIMUM_RING_RADIUS_PT = 13;
// A larger Sun or Moon needs no ring, which would cover the corona of an eclipse.
const MAXIMUM_DISC_RING_RADIUS_PT = 26;
const RING_MARGIN_PT = 7;
const LABEL_GAP_PT = 8;
const BELOW_SKYLINE_OPACITY = 0.55;

/** Returns 0 for a constellation or an asterism, which is emphasized by its lines instead. */
function computeRingRadiusPt(frame, { id, kind, record }) {
  if (record?.lines) return 0;
  let objectRadiusPt = 0;
  if (id in frame.sky.bodies) objectRadiusPt = computeOuterRadiusPt(frame, id);
  if (kind === 'deepSky') {
    objectRadiusPt = convertAngleToPoints(frame.view, record.majorAxisArcmin / 120);
  }
  return Math.max(objectRadiusPt + RING_MARGIN_PT, MINIMUM_RING_RADIUS_PT);
}

function getShapeType({ id, kind }, selectedObjectId) {
  if (kind === 'pole') return SHAPE_TYPES.crosshair;
  return id === selectedObjectId ? SHAPE_TYPES.segmentedRing : SHAPE_TYPES.ring;
}

/**
 * Appends the selection ring, the highlight rings and the celestial poles to `overlay.shapes` and
 * `overlay.rings`, and returns their label candidates. The selection is marked even below the skyline.
 */
export function addObjectRings(frame, overlay) {
  const { inputs, sky, view } = frame;
  const objectIds = new Set(
    inputs.layers.celestialPole ? [...inputs.emphasizedIds, ...POLE_IDS] : inputs.emphasizedIds,
  );
  const candidates = [];
  for (const id of objectIds) {
    const direction = getApparentDirection(sky, id);
    const point = projectDirection(view, direction);
    const object = getSkyObject(id);
    const radiusPt = computeRingRadiusPt(frame, object);
    const isHidden = isBelowSkyline(frame, direction);
    if (!isPointInView(view, point, radiusPt) || (isHidden && id !== inputs.selectedObjectId)) {
      continue;
    }

    const style = inputs.emphasizedIds.includes(id)
      ? LABEL_STYLES.emphasized
      : LABEL_STYLES.reference;
    const run = getTextRun(object.name, style, inputs.fontScale);
    const figureLabelY = object.record?.lines && findFigureLabelY(frame, object.record.lines);
    candidates.push({
      id,
      text: object.name,
      run,
      x: point.x,
      y: figureLabelY ?? point.y,
      gapPt: radiusPt > 0 ? radiusPt + LABEL_GAP_PT : 0,
      isHighlight: true,
      isExtended: object.kind === 'deepSky',
    });
    if (radiusPt === 0 || (id in sky.bodies && radiusPt > MAXIMUM_DISC_RING_RADIUS_PT)) continue;
    overlay.rings.push({ ...point, radiusPt });
    overlay.shapes.push({
      type: getShapeType(object, inputs.selectedObjectId),
      ...point,
      width: 2 * radiusPt,
      height: 2 * radiusPt,
      color: style.color,
      opacity: isHidden ? BELOW_SKYLINE_OPACITY : 1,
    });
  }
  return candidates;
}
