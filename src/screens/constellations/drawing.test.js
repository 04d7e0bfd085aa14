import { createStroke } from '../../../test/userRecords';
import { createDrawing, endStroke, eraseLine, selectStar, undoChange } from './drawing';

const selectStars = (hips, drawing = createDrawing()) => hips.reduce(selectStar, drawing);

test('each star is joined to the one before it', () => {
  expect(selectStars([1, 2, 3]).lines).toEqual([
    { hipA: 1, hipB: 2 },
    { hipA: 2, hipB: 3 },
  ]);
});

test('a new stroke is not joined to the last one', () => {
  const drawing = selectStars([3, 4], endStroke(selectStars([1, 2])));
  expect(drawing.lines).toEqual([
    { hipA: 1, hipB: 2 },
    { hipA: 3, hipB: 4 },
  ]);
});

test('a second tap on a star ends the stroke without a line of zero length', () => {
  expect(selectStars([1, 1])).toMatchObject({ lines: [], activeHip: null });
});

test('retracing a line moves the stroke without repeating the line', () => {
  expect(selectStars([1, 2, 1, 3]).lines).toEqual([
    { hipA: 1, hipB: 2 },
    { hipA: 1, hipB: 3 },
  ]);
});

test('the 51st line is refused and the first 50 remain', () => {
  const hips = Array.from({ length: 52 }, (_, index) => index + 1);
  expect(selectStars(hips)).toMatchObject({
    lines: createStroke(hips.slice(0, 51)),
    errorCode: 'lineLimit',
  });
});

test('after Undo, the stroke continues from the previous star', () => {
  expect(selectStars([4], undoChange(selectStars([1, 2, 3]))).lines).toEqual(
    createStroke([1, 2, 4]),
  );
});

test('Undo restores an erased line', () => {
  const drawing = selectStars([1, 2, 3]);
  expect(undoChange(eraseLine(drawing, drawing.lines[0])).lines).toEqual(createStroke([1, 2, 3]));
});

test('Undo on a stored drawing removes its last line', () => {
  expect(undoChange(createDrawing(createStroke([1, 2, 3]))).lines).toEqual(createStroke([1, 2]));
});
