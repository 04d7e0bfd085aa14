import { layoutLabels, listMarkerLabels } from './chartLabels';

function layoutMarkers(markers, obstacles = [], reservedBoxes = []) {
  return layoutLabels(
    listMarkerLabels(markers),
    { width: 200, height: 200 },
    obstacles,
    reservedBoxes,
  ).map(({ box }) => box);
}

const CENTER = { x: 100, y: 100 };

test('a label at the right edge moves to the left of its marker', () => {
  expect(layoutMarkers([{ point: { x: 190, y: 100 }, label: 'Vega' }])[0].right).toBeLessThan(190);
});

test('two labels of one point take opposite sides', () => {
  const [first, second] = layoutMarkers(
    ['Mars', 'Venus'].map((label) => ({ point: CENTER, label })),
  );
  expect(second.right).toBeLessThan(first.left);
});

test('a label avoids a star', () => {
  expect(
    layoutMarkers([{ point: CENTER, label: 'Vega' }], [{ x: 115, y: 100 }])[0].right,
  ).toBeLessThan(100);
});

test('a label leaves the line on which it would touch another', () => {
  const [mars, jupiter] = layoutMarkers([
    { point: { x: 99, y: 100 }, label: 'Mars' },
    { point: { x: 190, y: 100 }, label: 'Jupiter' },
  ]);
  expect(jupiter.top).toBeGreaterThanOrEqual(mars.bottom);
});

test('a label stays out of a reserved box', () => {
  const buttonBox = { left: 120, right: 200, top: 0, bottom: 200 };
  const [box] = layoutMarkers([{ point: CENTER, label: 'Merak' }], [], [buttonBox]);
  expect(box.right).toBeLessThan(120);
});
