import { createTestScene } from '../../../test/createTestScene';
import { convertHorizontalToVector } from '../../astronomy';
import { getSite } from '../../content/sites';
import { resolveSkyPreset } from '../../content/skyPresets';
import { createOcclusionFilter } from './labelOcclusion';

const SKY = {};

function createTestFilter() {
  const requestFrame = jest.fn();
  const isOccluded = jest.fn(() => true);
  const filterCandidates = createOcclusionFilter(requestFrame);
  const filterFrame = ({ azimuthDeg = 90, ...frameChanges } = {}) =>
    filterCandidates({ sky: SKY, isOccluded, ...frameChanges }, [
      { id: 'venus', direction: convertHorizontalToVector(azimuthDeg, 0) },
    ]);
  return { requestFrame, isOccluded, filterFrame };
}

test('Venus between the stones of Stonehenge is labelled in front of them', async () => {
  const { moment, viewpointId } = getSite('stonehenge').alignments[0];
  const preset = resolveSkyPreset({ placeId: 'stonehenge', viewpointId, moment }, {});
  const { drawFrame } = await createTestScene({ preset });
  drawFrame();
  const label = drawFrame().labels.find(({ candidate }) => candidate.id === 'venus');
  expect(label.candidate.isOverlay).toBe(true);
});

test('playback casts no rays', () => {
  const { isOccluded, filterFrame } = createTestFilter();
  [90, 91, 92].forEach((azimuthDeg) => filterFrame({ azimuthDeg, sky: {} }));
  expect(isOccluded).not.toHaveBeenCalled();
});

describe('after an object is found to be hidden', () => {
  function createSettledFilter() {
    const testFilter = createTestFilter();
    testFilter.filterFrame();
    testFilter.filterFrame();
    jest.clearAllMocks();
    return testFilter;
  }

  test('its label is dropped', () => {
    expect(createSettledFilter().filterFrame()).toEqual([]);
  });

  test.each(['isOccluded', 'requestFrame'])('a further frame does not call %s', (name) => {
    const testFilter = createSettledFilter();
    testFilter.filterFrame();
    expect(testFilter[name]).not.toHaveBeenCalled();
  });

  test('a tick of the live clock does not show the label', () => {
    expect(createSettledFilter().filterFrame({ sky: {}, azimuthDeg: 90.15 })).toEqual([]);
  });

  test.each([
    ['a time jump', { sky: {}, azimuthDeg: 95 }],
    ['a change of viewpoint', { isOccluded: () => false }],
  ])('%s discards the result', (_, frameChanges) => {
    expect(createSettledFilter().filterFrame(frameChanges)).toHaveLength(1);
  });
});
