import { createTestScene } from '../../../test/createTestScene';
import { findViewpointOccluder } from '../../../test/monumentRays';
import { parseJulianDay } from '../../../test/time';
import { convertHorizontalToVector, convertVectorToHorizontal } from '../../astronomy';
import { getSite } from '../../content/sites';
import { getViewpoint } from '../../content/siteViews';
import { resolveSkyPreset } from '../../content/skyPresets';
import { createOcclusionFilter } from './labelOcclusion';

const NIGHT_JD = parseJulianDay('2026-12-14T20:00Z');
const SKY = {};
const SURFACES = { meshes: [], eyePosition: [0, 0, 0], isEyeMoving: false };

function createTestFilter() {
  const requestFrame = jest.fn();
  const isOccluded = jest.fn((direction) => direction[2] > 0.5);
  const filterCandidates = createOcclusionFilter(requestFrame);
  const filterFrame = ({ azimuthDeg = 90, ...frameChanges } = {}) =>
    filterCandidates({ sky: SKY, surfaces: SURFACES, isOccluded, ...frameChanges }, [
      { id: 'venus', direction: convertHorizontalToVector(azimuthDeg, 0) },
    ]);
  filterFrame();
  filterFrame();
  jest.clearAllMocks();
  return { requestFrame, isOccluded, filterFrame };
}

function createNightScene(placeId, viewpointId) {
  const { azDeg, altDeg, fovDeg } = getViewpoint(getSite(placeId), viewpointId);
  return createTestScene({ preset: { placeId, viewpointId, jd: NIGHT_JD, azDeg, altDeg, fovDeg } });
}

test('Venus between the stones of Stonehenge is labelled', async () => {
  const { moment, viewpointId } = getSite('stonehenge').alignments[0];
  const preset = resolveSkyPreset({ placeId: 'stonehenge', viewpointId, moment }, {});
  const { drawFrame } = await createTestScene({ preset });
  drawFrame();
  expect(drawFrame().labels.map(({ candidate }) => candidate.id)).toContain('venus');
});

test.each([
  ['stonehenge', 'centre'],
  ['giza', 'north'],
  ['chichen-itza', 'overview'],
])('playback at %s, %s, labels only objects in open sky', async (placeId, viewpointId) => {
  const { store, drawFrame } = await createNightScene(placeId, viewpointId);
  const occluders = Array.from({ length: 40 }, (_, index) => {
    store.setState({ jdUt: NIGHT_JD + index / 100 });
    return drawFrame().labels.map(({ candidate }) =>
      findViewpointOccluder(placeId, viewpointId, convertVectorToHorizontal(candidate.direction)),
    );
  });
  expect(new Set(occluders.flat())).toEqual(new Set([null]));
});

test('labels are hidden during a viewpoint move and return after it', async () => {
  const { store, drawFrame } = await createNightScene('stonehenge', 'overview');
  drawFrame();
  store.getState().setViewpoint('avenue');
  expect(drawFrame().labels).toEqual([]);
  expect(drawFrame(2000).labels).not.toEqual([]);
});

describe('under a roof, after an object is found to be visible', () => {
  test.each(['isOccluded', 'requestFrame'])('a further frame does not call %s', (name) => {
    const testFilter = createTestFilter();
    testFilter.filterFrame();
    expect(testFilter[name]).not.toHaveBeenCalled();
  });

  test('playback casts no rays', () => {
    const { isOccluded, filterFrame } = createTestFilter();
    [91, 92, 93].forEach((azimuthDeg) => filterFrame({ azimuthDeg, sky: {} }));
    expect(isOccluded).not.toHaveBeenCalled();
  });

  test('a tick of the live clock keeps the label', () => {
    expect(createTestFilter().filterFrame({ sky: {}, azimuthDeg: 90.15 })).toHaveLength(1);
  });

  test.each([
    ['a time jump', { sky: {}, azimuthDeg: 95 }],
    ['a change of viewpoint', { isOccluded: () => true }],
  ])('%s discards the result', (_, frameChanges) => {
    expect(createTestFilter().filterFrame(frameChanges)).toEqual([]);
  });
});
