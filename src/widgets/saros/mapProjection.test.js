import { projectLocation, splitAtAntimeridian } from './mapProjection';

const computeParallelLength = (lat) =>
  projectLocation({ lat, lon: 180 }).x - projectLocation({ lat, lon: -180 }).x;

test('a pole is half as long as the equator, as Wagner VI defines', () => {
  expect(computeParallelLength(90) / computeParallelLength(0)).toBeCloseTo(0.5, 6);
});

test('a track across the Pacific is split at the antimeridian', () => {
  const track = [150, 175, -170, -150].map((lon) => ({ lat: 0, lon }));
  expect(splitAtAntimeridian(track)).toEqual([track.slice(0, 2), track.slice(2)]);
});
