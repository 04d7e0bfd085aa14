import { interpolateLinear } from '../../astronomy';
import { getConstellations } from '../../content/constellations';
import { getStar } from '../../content/stars';
import { computeScaleMagnitude, computeStarRadius, createStarProjector } from './chartStars';

// SVG text cannot be measured before it is drawn, so `characterWidth` is a generous mean for Inter.
export const LABEL_STYLES = {
  marker: { fontSize: 12, characterWidth: 6.9, letterSpacing: 0 },
  star: { fontSize: 10.5, characterWidth: 5.9, letterSpacing: 0 },
  constellation: { fontSize: 9, characterWidth: 7.5, letterSpacing: 1.4 },
};
export const LABEL_LINE_HEIGHT = 13;

const LABEL_GAP = 4;
// Leaves room for the ring that the editor draws around a joined star.
const MIN_STAR_CLEARANCE = 4;
// Closer labels on one line read as one name.
const LABEL_SPACING = 10;
const EDGE_PADDING = 4;
const AREA_PER_STAR_NAME = 16_000;
const OBSTACLE_STAR_COUNT = 40;
const LINE_SAMPLE_FRACTIONS = [0.1, 0.25, 0.42, 0.58, 0.75, 0.9];
// Below this scale only the prominent constellations are named.
const ALL_NAMES_POINTS_PER_DEGREE = 3.5;

export function listMarkerLabels(markers) {
  return markers
    .filter(({ label }) => label)
    .map(({ point, label, caption, labelColor, radius = 3, ringRadius }) => ({
      kind: 'marker',
      text: label,
      caption,
      color: labelColor,
      point,
      clearance: ringRadius ?? radius,
    }));
}

export function listStarLabels(projection, chartStars) {
  const scaleMagnitude = computeScaleMagnitude(projection);
  return chartStars
    .slice(0, Math.round((projection.width * projection.height) / AREA_PER_STAR_NAME))
    .filter(({ star }) => star.name)
    .map((point) => ({
      kind: 'star',
      text: point.star.name,
      point,
      clearance: Math.max(computeStarRadius(point.star.mag, scaleMagnitude), MIN_STAR_CLEARANCE),
    }));
}

export function listConstellationLabels(projection) {
  const projectAnchor = createStarProjector(projection, 0);
  const maxRank = projection.pointsPerDegree < ALL_NAMES_POINTS_PER_DEGREE ? 1 : 2;
  return getConstellations()
    .filter(({ rank }) => rank <= maxRank)
    .map(projectAnchor)
    .filter((point) => point?.isAboveHorizon)
    .map((point) => ({ kind: 'constellation', text: point.star.name.toUpperCase(), point }));
}

/** Returns the points that labels avoid: the brightest stars, and samples along `lines`. */
export function listLabelObstacles(projection, chartStars, lines = []) {
  const linePoints = lines.flatMap(({ hipA, hipB }) => {
    const [start, end] = [hipA, hipB].map(getStar).map(projection.projectStar);
    return LINE_SAMPLE_FRACTIONS.map((fraction) => ({
      x: interpolateLinear(start.x, end.x, fraction),
      y: interpolateLinear(start.y, end.y, fraction),
    }));
  });
  return [...chartStars.slice(0, OBSTACLE_STAR_COUNT), ...linePoints];
}

/** Returns the boxes that a label may occupy, best first. Without `clearance` it is centred. */
function listCandidateBoxes({ kind, text, caption = '', point, clearance }) {
  const width = Math.max(text.length, caption.length) * LABEL_STYLES[kind].characterWidth;
  const height = LABEL_LINE_HEIGHT * (caption ? 2 : 1);
  const createBox = (offsetX, offsetY, textAnchor) => ({
    left: point.x + offsetX - width / 2,
    right: point.x + offsetX + width / 2,
    top: point.y + offsetY - height / 2,
    bottom: point.y + offsetY + height / 2,
    textAnchor,
  });
  if (clearance === undefined) return [0, height, -height].map((y) => createBox(0, y, 'middle'));

  const distanceX = clearance + LABEL_GAP + width / 2;
  const distanceY = clearance + LABEL_GAP + height / 2;
  return [
    createBox(distanceX, 0, 'start'),
    createBox(-distanceX, 0, 'end'),
    createBox(0, distanceY, 'middle'),
    createBox(0, -distanceY, 'middle'),
    // A star name at a corner could be read as that of a neighbouring star.
    ...(kind === 'star' ? [] : [distanceY, -distanceY]).flatMap((y) => [
      createBox(width / 2, y, 'start'),
      createBox(-width / 2, y, 'end'),
    ]),
  ];
}

function isBoxOnChart(box, { width, height, horizonRadius }) {
  const extentX = Math.max(width / 2 - box.left, box.right - width / 2);
  const extentY = Math.max(height / 2 - box.top, box.bottom - height / 2);
  if (horizonRadius) return Math.hypot(extentX, extentY) <= horizonRadius;
  return extentX <= width / 2 - EDGE_PADDING && extentY <= height / 2 - EDGE_PADDING;
}

function areBoxesOverlapping(a, b) {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

function findClearestBox(boxes, obstacles) {
  const obstacleCounts = boxes.map(
    ({ left, right, top, bottom }) =>
      obstacles.filter(({ x, y }) => x > left && x < right && y > top && y < bottom).length,
  );
  return boxes[obstacleCounts.indexOf(Math.min(...obstacleCounts))];
}

/**
 * Gives each label, in order, a `box` that is on the chart, clear of markers, earlier labels and
 * `reservedBoxes`, and over the fewest `obstacles`. A label with no such box, or with an earlier
 * one's text, is dropped.
 */
export function layoutLabels(labels, projection, obstacles, reservedBoxes = []) {
  const markerBoxes = labels
    .filter(({ kind }) => kind === 'marker')
    .map(({ point: { x, y }, clearance }) => ({
      left: x - clearance,
      right: x + clearance,
      top: y - clearance,
      bottom: y + clearance,
    }));
  const occupiedBoxes = [...reservedBoxes, ...markerBoxes];
  const positionedLabels = [];
  for (const label of labels) {
    if (positionedLabels.some(({ text }) => text === label.text)) continue;
    const freeBoxes = listCandidateBoxes(label).filter(
      (candidate) =>
        isBoxOnChart(candidate, projection) &&
        !occupiedBoxes.some((occupied) => areBoxesOverlapping(candidate, occupied)),
    );
    if (freeBoxes.length === 0) continue;
    const box = findClearestBox(freeBoxes, obstacles);
    occupiedBoxes.push({
      ...box,
      left: box.left - LABEL_SPACING,
      right: box.right + LABEL_SPACING,
    });
    positionedLabels.push({ ...label, box });
  }
  return positionedLabels;
}
