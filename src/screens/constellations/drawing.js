// A drawing is { lines, activeHip, previous, errorCode }. The next line starts at the star
// `activeHip`, which is null between strokes. `previous` is the drawing that Undo restores.
import { MAX_LINE_COUNT, computeLineKey } from '../../store/userConstellationSlice';

export function createDrawing(lines = []) {
  return { lines, activeHip: null, previous: null, errorCode: null };
}

function recordChange(drawing, changes) {
  return { ...drawing, errorCode: null, ...changes, previous: drawing };
}

export function endStroke(drawing) {
  return drawing.activeHip === null ? drawing : recordChange(drawing, { activeHip: null });
}

/**
 * Starts a stroke at the star `hip`, or extends the stroke to it. The active star itself ends the
 * stroke. A line that exists is retraced rather than repeated.
 */
export function selectStar(drawing, hip) {
  const { lines, activeHip } = drawing;
  if (activeHip === null) return recordChange(drawing, { activeHip: hip });
  if (activeHip === hip) return endStroke(drawing);

  const line = { hipA: activeHip, hipB: hip };
  if (lines.map(computeLineKey).includes(computeLineKey(line))) {
    return recordChange(drawing, { activeHip: hip, errorCode: 'lineRepeated' });
  }
  if (lines.length >= MAX_LINE_COUNT) return { ...drawing, errorCode: 'lineLimit' };
  return recordChange(drawing, { lines: [...lines, line], activeHip: hip });
}

export function eraseLine(drawing, erasedLine) {
  const lines = drawing.lines.filter((line) => line !== erasedLine);
  return recordChange(drawing, { lines, activeHip: null });
}

export const canUndo = (drawing) => drawing.previous !== null || drawing.lines.length > 0;

/** Past the first change, each step removes the last line of the stored drawing. */
export function undoChange({ previous, lines }) {
  return previous ? { ...previous, errorCode: null } : createDrawing(lines.slice(0, -1));
}

export function haveSameLines(lines, otherLines) {
  const otherKeys = new Set(otherLines.map(computeLineKey));
  return (
    lines.length === otherKeys.size && lines.every((line) => otherKeys.has(computeLineKey(line)))
  );
}
