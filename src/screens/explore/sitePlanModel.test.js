import { listFootprints } from '../../content/monuments/footprints';
import { getSites } from '../../content/sites';
import { createSitePlan, PLAN_SIZE } from './sitePlanModel';

// Ten plan units a metre, with the origin at (160, 140).
const SITE = {
  plan: { centre: [0, 0], radiusM: 14 },
  viewpoints: [{ id: 'centre', position: [0, 2, 1.6] }],
  alignments: [{ id: 'east', azimuthDeg: 90, viewpointId: 'centre' }],
};

const listLayers = (parts) => createSitePlan(SITE, listFootprints({ ground: {}, parts })).layers;

test('a footprint is drawn to scale with north up', () => {
  const [{ path }] = listLayers([{ shape: 'box', at: [3, 5], size: [2, 2, 1] }]);
  expect(path).toBe('M180.0 80.0L200.0 80.0L200.0 100.0L180.0 100.0Z');
});

test('trees and parts outside the frame are left out', () => {
  expect(
    listLayers([
      { shape: 'tree', size: [2, 2, 5] },
      { shape: 'box', at: [40, 0], size: [2, 2, 1] },
    ]),
  ).toEqual([]);
});

test('a ray runs from its viewpoint along its azimuth', () => {
  expect(createSitePlan(SITE, []).rays).toEqual([
    { id: 'east', start: [160, 120], end: [expect.closeTo(300), expect.closeTo(120)] },
  ]);
});

test('the scale bar has a round length', () => {
  expect(createSitePlan(SITE, []).scaleBar).toEqual({ lengthM: 5, width: 50 });
});

test.each(getSites())('every ray of $id ends inside its plan', (site) => {
  const isOutside = ({ end: [x, y] }) =>
    x < 10 || y < 10 || x > PLAN_SIZE.width - 10 || y > PLAN_SIZE.height - 10;
  expect(createSitePlan(site, []).rays.filter(isOutside)).toEqual([]);
});
