import { convertToSitePoint, expandLayout } from './expandLayout';
import { listFootprints } from './footprints';

const BOX = { shape: 'box', size: [2, 4, 1] };
const HILL = { levels: [{ at: [100, 0], size: [20, 20], height: 8, falloff: 10 }] };

const createLayout = (parts, fields) => ({ ground: {}, material: 'sarsen', parts, ...fields });
// Adding 0 converts -0 to 0.
const roundPoint = (point) => point.map((value) => Math.round(value * 1000) / 1000 + 0);
const listOrigins = (parts, fields) =>
  expandLayout(createLayout(parts, fields)).map(({ origin }) => roundPoint(origin));

test('a ring runs clockwise from north', () => {
  expect(listOrigins([{ ...BOX, ring: { count: 4, radius: 10 }, skip: [2] }])).toEqual([
    [0, 10, 0],
    [10, 0, 0],
    [-10, 0, 0],
  ]);
});

test('a row starts at its position', () => {
  const row = { ...BOX, at: [5, 0], row: { count: 2, step: [2, 0] } };
  expect(listOrigins([row]).map(([eastM]) => eastM)).toEqual([5, 7]);
});

test('a grid is centred on its position', () => {
  const grid = { ...BOX, at: [5, 0], grid: { counts: [2, 1], step: [2, 0] } };
  expect(listOrigins([grid]).map(([eastM]) => eastM)).toEqual([4, 6]);
});

test('in a group that faces east, forward is east and right is south', () => {
  expect(listOrigins([{ azimuthDeg: 90, parts: [{ ...BOX, at: [1, 10, 2] }] }])).toEqual([
    [10, -1, 2],
  ]);
});

test('a mirrored part has the reflected position and azimuth', () => {
  const parts = expandLayout(createLayout([{ ...BOX, at: [5, 0], azimuthDeg: 90, mirror: true }]));
  expect(parts.map((part) => roundPoint(convertToSitePoint(part, [0, 1])))).toEqual([
    [6, 0, 0],
    [-6, 0, 0],
  ]);
});

test('a part stands on the terrain unless it has a height', () => {
  const copies = [{ at: [100, 0] }, { at: [115, 0] }, { at: [100, 0, 1] }];
  const origins = listOrigins([{ ...BOX, copies }], { ground: HILL });
  expect(origins.map((origin) => origin[2])).toEqual([8, 4, 1]);
});

test('a definition inherits the material of the node that uses it', () => {
  const layout = createLayout([{ use: 'post', material: 'wood' }], {
    definitions: { post: [BOX] },
  });
  expect(expandLayout(layout)[0].material).toBe('wood');
});

test('an unknown definition is named in the error', () => {
  expect(() => expandLayout(createLayout([{ use: 'arch' }]))).toThrow('got "arch"');
});

test('a footprint is the rotated outline in site coordinates', () => {
  const layout = createLayout([
    { ...BOX, at: [10, 0], azimuthDeg: 90 },
    { ...BOX, plan: false },
  ]);
  expect(listFootprints(layout).map(({ points }) => points.map(roundPoint))).toEqual([
    [
      [12, 1],
      [12, -1],
      [8, -1],
      [8, 1],
    ],
  ]);
});
