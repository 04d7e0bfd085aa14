import { createTestScene } from '../../../test/createTestScene';
import { DALLAS, KAIFENG, SYDNEY } from '../../../test/places';
import { parseJulianDay } from '../../../test/time';
import { getSkyObject, listSkyObjects } from '../../content/skyObjects';
import { getStars } from '../../content/stars';
import { projectDirection } from '../camera/projection';
import { describeView } from '../describeView';
import { addCompassPoints, addMarkers } from './horizonAnnotations';
import { canShapeText } from './textRuns';

const NIGHT_PRESET = {
  jd: parseJulianDay('2026-12-14T23:30Z'),
  azDeg: 163,
  altDeg: 27,
  fovDeg: 90,
};

const CENTER_MARKER = {
  id: 'post',
  kind: 'landmark',
  label: 'Post',
  azimuthDeg: 163,
  altitudeDeg: 27,
};

function countOverlaps(rectangles) {
  const areDisjoint = (first, second) =>
    Math.min(first.right, second.right) <= Math.max(first.left, second.left) ||
    Math.min(first.bottom, second.bottom) <= Math.max(first.top, second.top);
  return rectangles.flatMap((first, index) =>
    rectangles.slice(index + 1).filter((second) => !areDisjoint(first, second)),
  ).length;
}

async function listLabelTexts(presetChanges) {
  const { drawFrame } = await createTestScene({ preset: { ...NIGHT_PRESET, ...presetChanges } });
  return drawFrame().labels.map(({ candidate }) => candidate.text);
}

test.each([100, 50, 15])('no labels overlap during a full turn at a %d° field', async (fovDeg) => {
  const { store, drawFrame } = await createTestScene({ preset: NIGHT_PRESET });
  let labelCount = 0;
  for (let azDeg = 0; azDeg < 360; azDeg += 3) {
    store.getState().requestCamera({ azDeg, altDeg: 38, fovDeg }, { isAnimated: false });
    const rectangles = drawFrame().labels.map(({ rectangle }) => rectangle);
    expect(countOverlaps(rectangles)).toBe(0);
    labelCount += rectangles.length;
  }
  expect(labelCount).toBeGreaterThan(50);
});

test('a wide view names the bright stars and omits the faint ones', async () => {
  const texts = await listLabelTexts();
  expect(texts).toEqual(expect.arrayContaining(['Sirius', 'Betelgeuse', 'Rigel', 'Orion']));
  expect(texts).not.toContain('Meissa');
});

test('a narrow view names the stars inside a cluster', async () => {
  const { store, drawFrame } = await createTestScene({
    preset: { ...NIGHT_PRESET, fovDeg: 5, selectedObjectId: 'deepSky:M45' },
  });
  store.getState().setFollowing(true);
  expect(describeView(drawFrame(1000))).toContain('Alcyone');
});

test('a star of a highlighted cluster has no label where it would cross the ring', async () => {
  const view = { azDeg: 218, altDeg: 59, fovDeg: 30 };
  expect(await listLabelTexts(view)).toContain('Alcyone');
  expect(await listLabelTexts({ ...view, highlight: ['deepSky:M45'] })).not.toContain('Alcyone');
});

test('the label of Venus, 13° east of the Sun, is on the side away from the glare', async () => {
  const preset = { jd: parseJulianDay('2026-03-01T12:20Z'), azDeg: 180, altDeg: 31, fovDeg: 100 };
  const { labels, sky, view } = (await createTestScene({ preset })).drawFrame();
  const { rectangle } = labels.find(({ candidate }) => candidate.id === 'venus');
  const sunPoint = projectDirection(view, sky.bodies.sun.apparentDirection);
  expect(sunPoint.x - rectangle.right).toBeGreaterThan(35);
});

test('the two stars of Alpha Centauri share one name', async () => {
  const jd = parseJulianDay('2026-06-14T11:00Z');
  const texts = await listLabelTexts({ jd, place: SYDNEY, azDeg: 180, altDeg: 63, fovDeg: 60 });
  expect(texts).toContain('Rigil Kentaurus');
  expect(texts).not.toContain('Toliman');
});

test('no label is centred on the ground during a full turn', async () => {
  const { store, drawFrame } = await createTestScene({ preset: NIGHT_PRESET });
  for (let azDeg = 0; azDeg < 360; azDeg += 10) {
    store.getState().requestCamera({ azDeg, altDeg: 0, fovDeg: 80 }, { isAnimated: false });
    const { labels, view } = drawFrame();
    expect(labels.filter(({ y }) => y > view.height / 2)).toEqual([]);
  }
});

test('stars are named by day only when daylight is off', async () => {
  const jd = parseJulianDay('2026-07-01T11:00Z');
  expect(await listLabelTexts({ jd })).not.toContain('Sirius');
  expect(await listLabelTexts({ jd, layers: { daylight: false } })).toContain('Sirius');
});

test('the supernova of 1054 is visible by day at its peak, but not two months later', async () => {
  const morning = { place: KAIFENG, jd: 2106215.5, azDeg: 100, altDeg: 70, fovDeg: 100 };
  expect(await listLabelTexts(morning)).toContain('Supernova of 1054');
  expect(await listLabelTexts({ ...morning, jd: 2106275.45 })).not.toContain('Supernova of 1054');
});

test('Jupiter appears during the totality of 8 April 2024', async () => {
  const view = { place: DALLAS, azDeg: 110, altDeg: 60 };
  expect(await listLabelTexts({ ...view, jd: parseJulianDay('2024-04-08T18:10Z') })).not.toContain(
    'Jupiter',
  );
  expect(await listLabelTexts({ ...view, jd: parseJulianDay('2024-04-08T18:42:40Z') })).toContain(
    'Jupiter',
  );
});

test('the glyph atlas can spell every sky object', () => {
  const objects = [
    ...listSkyObjects(),
    ...getStars().map(({ hip }) => getSkyObject(`star:${hip}`)),
  ];
  const names = objects.map(({ kind, name }) =>
    kind === 'constellation' ? name + name.toUpperCase() : name,
  );
  expect(names.filter((name) => !canShapeText(name))).toEqual([]);
});

test.each([
  ['Kettle', false],
  ['{{azimuth}} $t(close)', false],
  ['الجبار', true],
  ['Kettle 🫖', true],
])('the drawing name %s stays intact (platform text: %s)', async (name, isNative) => {
  const { store, drawFrame } = await createTestScene({ preset: NIGHT_PRESET });
  store.setState({
    userConstellations: [{ id: '1', name, lines: [{ hipA: 27989, hipB: 32349 }] }],
  });
  const frame = drawFrame();
  expect(describeView(frame)).toContain(name);
  expect(frame.labels.some(({ run }) => run.isNative)).toBe(isNative);
});

test('chips of neighbouring horizon markers are stacked', async () => {
  const markers = [160, 162, 165].map((azimuthDeg) => ({
    kind: 'sun',
    label: 'Sunrise',
    azimuthDeg,
    altitudeDeg: 0,
  }));
  const frame = (await createTestScene({ preset: NIGHT_PRESET })).drawFrame();
  const overlay = { shapes: [], labels: [], reservedRectangles: [] };
  addMarkers({ ...frame, inputs: { ...frame.inputs, markers } }, overlay);
  expect(overlay.reservedRectangles).toHaveLength(3);
  expect(countOverlaps(overlay.reservedRectangles)).toBe(0);
});

test('the name of a selected figure is clear of its stars', async () => {
  const preset = { ...NIGHT_PRESET, selectedObjectId: 'constellation:Ori' };
  const { labels } = (await createTestScene({ preset })).drawFrame();
  const getLabel = (text) => labels.find(({ candidate }) => candidate.text === text);
  expect(getLabel('Orion').rectangle.bottom).toBeLessThan(getLabel('Betelgeuse').candidate.y);
});

test('no label lies under a control in the middle of the sky', async () => {
  const { controller, drawFrame } = await createTestScene({ preset: NIGHT_PRESET });
  const control = { left: 100, top: 200, right: 290, bottom: 500 };
  controller.setCoveredRectangles([control]);
  expect(countOverlaps([control, ...drawFrame().labels.map(({ rectangle }) => rectangle)])).toBe(0);
});

test('a compass point moves up when the time bar reaches the horizon', async () => {
  const { labelInsets, drawFrame } = await createTestScene({
    preset: { ...NIGHT_PRESET, altDeg: 0, azDeg: 180 },
  });
  labelInsets.bottom = 390;
  const overlay = { shapes: [], labels: [], reservedRectangles: [] };
  addCompassPoints(drawFrame(), overlay);
  expect(overlay.reservedRectangles[0].bottom).toBeLessThan(390);
});

test('a compass point that the edge of the screen would cut is hidden', async () => {
  // The half-width of this view is atan(195 / 390), or 26.6°.
  const preset = { ...NIGHT_PRESET, altDeg: 0, azDeg: 180 - 26.4 };
  const overlay = { shapes: [], labels: [], reservedRectangles: [] };
  addCompassPoints((await createTestScene({ preset })).drawFrame(), overlay);
  expect(overlay.labels.map(({ opacity }) => opacity)).toEqual([1, 0]);
});

test('a marker’s line stops above the rising Sun', async () => {
  const marker = { ...CENTER_MARKER, azimuthDeg: 90, altitudeDeg: 0 };
  const jd = parseJulianDay('2026-03-20T06:15Z');
  const preset = { jd, azDeg: 90, altDeg: 0, fovDeg: 60, markers: [marker] };
  const frame = (await createTestScene({ preset })).drawFrame();
  const overlay = { shapes: [], labels: [], reservedRectangles: [] };
  addMarkers(frame, overlay);
  const [line] = overlay.shapes;
  const sunPoint = projectDirection(frame.view, frame.sky.bodies.sun.apparentDirection);
  expect(line.y + line.height / 2).toBeLessThan(sunPoint.y - 5);
});

test('a marker’s chip does not cover a highlight ring', async () => {
  const { drawFrame } = await createTestScene({
    preset: { ...NIGHT_PRESET, markers: [CENTER_MARKER] },
  });
  const ring = { x: 195, y: 300, width: 26, height: 26 };
  const overlay = { shapes: [ring], labels: [], reservedRectangles: [] };
  addMarkers(drawFrame(), overlay);
  expect(overlay.reservedRectangles[0].bottom).toBeLessThan(287);
});

test('stacked marker chips stay below the controls at the top', async () => {
  const markers = Array(3).fill(CENTER_MARKER);
  const { labelInsets, drawFrame } = await createTestScene({
    preset: { ...NIGHT_PRESET, markers },
  });
  labelInsets.top = 330;
  const overlay = { shapes: [], labels: [], reservedRectangles: [] };
  addMarkers(drawFrame(), overlay);
  expect(Math.min(...overlay.reservedRectangles.map(({ top }) => top))).toBeGreaterThan(330);
});
