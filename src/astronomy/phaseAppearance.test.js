import { computePhaseAppearance } from './phaseAppearance';

test.each([
  ['right', 'northern', 90],
  ['left', 'southern', 270],
])('a waxing Moon is lit on the %s for a %s observer', (_, hemisphere, expectedDeg) => {
  expect(computePhaseAppearance(60, hemisphere === 'southern').brightLimbAngleDeg).toBe(
    expectedDeg,
  );
});
