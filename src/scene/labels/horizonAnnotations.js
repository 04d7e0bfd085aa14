// Each function appends to `overlay`, which is { shapes, labels, reservedRectangles }.
import { clampValue, convertHorizontalToVector } from '../../astronomy';
import { computeRamp } from '../../astronomy/interpolation';
import { formatCompassPoint, formatDegrees } from '../../utils/formatSky';
import { computeDiscRadiusPt } from '../appearance';
import { isPointInView, projectDirection } from '../camera/projection';
import { SHAPE_TYPES } from '../meshes/shapeBatch';
import { createRectangle, hasOverlap } from './labelLayout';
import { LABEL_STYLES, MARKER_STYLES } from './labelStyles';
import { addTextChip } from './textChips';
import { getTextRun } from './textRuns';

const COMPASS_OFFSET_PT = 18;
// A compass point moves up this far to stay above the controls.
const MAXIMUM_COMPASS_LIFT_PT = 70;
const COMPASS_CHIP_HEIGHT_PT = 21;
const CHIP_PADDING_PT = 9;
const CHIP_SPACING_PT = 5;
const MARKER_LINE_LENGTH_PT = 78;
const SHORT_MARKER_LINE_LENGTH_PT = 34;
const DISC_MARGIN_PT = 7;
// Above this distance from a marker's foot, the Sun or Moon no longer stands for the foot.
const MAXIMUM_DISC_LIFT_PT = 28;

const COMPASS_POINTS = [0, 45, 90, 135, 180, 225, 270, 315].map((azimuthDeg) => ({
  text: formatCompassPoint(azimuthDeg),
  direction: convertHorizontalToVector(azimuthDeg, 0),
  style: azimuthDeg % 90 === 0 ? LABEL_STYLES.cardinalPoint : LABEL_STYLES.intercardinalPoint,
}));

function addCenteredLabel(overlay, run, { x, y, width, height }, opacity = 1) {
  overlay.labels.push({ run, x: x - run.width / 2, y, opacity });
  overlay.reservedRectangles.push(createRectangle(x, y, width, height));
}

/** Adds the compass points. A dark chip sets each off from sunlit ground, a monument or the stars. */
export function addCompassPoints({ inputs, sky, view }, overlay) {
  const chipStrength = inputs.place.source === 'site' ? 1 : 1 - sky.lighting.nightFraction;
  for (const { text, direction, style } of COMPASS_POINTS) {
    const point = projectDirection(view, direction);
    if (!isPointInView(view, point, COMPASS_OFFSET_PT)) continue;
    const run = getTextRun(text, style, inputs.fontScale);
    const height = COMPASS_CHIP_HEIGHT_PT * inputs.fontScale;
    const lowestY = view.height - inputs.labelInsets.bottom - height / 2 - CHIP_SPACING_PT;
    // Beside a marker, a lifted compass point could cover the rising Sun.
    const maximumLiftPt = inputs.markers.length > 0 ? 0 : MAXIMUM_COMPASS_LIFT_PT;
    if (point.y + COMPASS_OFFSET_PT - lowestY > maximumLiftPt) continue;
    const y = Math.min(point.y + COMPASS_OFFSET_PT, lowestY);
    const width = Math.max(run.width + CHIP_PADDING_PT * 1.4, height);
    const edgeDistancePt = Math.min(point.x, view.width - point.x) - width / 2;
    const opacity = computeRamp(edgeDistancePt, 0, CHIP_SPACING_PT);
    const liftFraction = computeRamp(y, point.y + COMPASS_OFFSET_PT, point.y);
    const box = { x: point.x, y, width, height };
    addTextChip(overlay, box, opacity * Math.max(chipStrength, liftFraction));
    addCenteredLabel(overlay, run, box, opacity);
  }
}

export function formatMarkerText({ kind, label, azimuthDeg }) {
  return kind === 'landmark' ? label : `${label} · ${formatDegrees(azimuthDeg, 1)}`;
}

/** Returns { marker, point } for each marker whose foot on the skyline is in view. */
export function listMarkersInView({ inputs, view }) {
  return inputs.markers
    .map((marker) => ({
      marker,
      point: projectDirection(
        view,
        convertHorizontalToVector(marker.azimuthDeg, marker.altitudeDeg),
      ),
    }))
    .filter(({ point }) => isPointInView(view, point));
}

/**
 * Returns the screen y of a marker's chip: `offsetPt` above `anchorY`, else beside one of
 * `obstacles`, else below `anchorY`. It stays under the controls that end at `topInset`.
 */
function findChipY({ x, width, height, anchorY, offsetPt }, obstacles, topInset) {
  const clearancePt = height / 2 + CHIP_SPACING_PT;
  const highestY = Math.min(topInset + clearancePt, anchorY - clearancePt);
  const preferredY = Math.max(anchorY - offsetPt - height / 2, highestY);
  const freeY = [
    preferredY,
    ...obstacles
      .map(({ top }) => top - clearancePt)
      .filter((y) => y < preferredY)
      .sort((a, b) => b - a),
    ...obstacles.map(({ bottom }) => bottom + clearancePt),
  ].find(
    (y) =>
      y >= highestY &&
      y <= anchorY - clearancePt &&
      !hasOverlap(createRectangle(x, y, width, height), obstacles),
  );
  if (freeY !== undefined) return freeY;
  let y = anchorY + SHORT_MARKER_LINE_LENGTH_PT;
  while (hasOverlap(createRectangle(x, y, width, height), obstacles)) y += clearancePt;
  return y;
}

/** Returns the screen height at which a marker's line starts: its foot, or above a disc there. */
function findLineStartY(frame, foot) {
  for (const bodyName of ['sun', 'moon']) {
    const center = projectDirection(frame.view, frame.sky.bodies[bodyName].apparentDirection);
    if (!center) continue;
    const radiusPt = computeDiscRadiusPt(frame, bodyName) + DISC_MARGIN_PT;
    const liftPt = foot.y - center.y;
    if (
      Math.abs(center.x - foot.x) < radiusPt &&
      liftPt > -radiusPt &&
      liftPt < MAXIMUM_DISC_LIFT_PT
    ) {
      return center.y - radiusPt;
    }
  }
  return foot.y;
}

/** Adds a chip for each marker, on a dashed line, clear of the others and of `overlay.shapes`. */
export function addMarkers(frame, overlay) {
  const obstacles = overlay.shapes.map(({ x, y, width, height }) =>
    createRectangle(x, y, width, height),
  );
  const chips = [];
  for (const { marker, point } of listMarkersInView(frame)) {
    const style = MARKER_STYLES[marker.kind];
    const { color } = style;
    const run = getTextRun(formatMarkerText(marker), style, frame.inputs.fontScale);
    const width = run.width + 2 * CHIP_PADDING_PT;
    const height = run.height + CHIP_PADDING_PT;
    const marginPt = width / 2 + CHIP_SPACING_PT;
    const x = clampValue(point.x, marginPt, frame.view.width - marginPt);
    const offsetPt = marker.hasShortLine ? SHORT_MARKER_LINE_LENGTH_PT : MARKER_LINE_LENGTH_PT;
    const chip = { x, width, height, anchorY: point.y, offsetPt };
    const y = findChipY(chip, obstacles, frame.inputs.labelInsets.top);
    const rectangle = createRectangle(x, y, width, height);
    const [lineStartY, lineEndY] =
      y < point.y
        ? [Math.max(findLineStartY(frame, point), rectangle.bottom), rectangle.bottom]
        : [point.y, rectangle.top];
    overlay.shapes.push({
      type: SHAPE_TYPES.dashedLine,
      x: point.x,
      y: (lineStartY + lineEndY) / 2,
      width: 1,
      height: Math.abs(lineStartY - lineEndY),
      color,
    });
    chips.push({ type: SHAPE_TYPES.chip, x, y, width, height, color });
    obstacles.push(rectangle);
    addCenteredLabel(overlay, run, { x, y, width, height });
  }
  overlay.shapes.push(...chips);
}
