import { createChartLayers } from './chartLayers';
import { createPolarSky } from './poleDriftModel';

const { fixed, moving } = createChartLayers(createPolarSky('north'));
const listNames = ({ stars }) => stars.map(({ name }) => name);

test('Vega, which moves 1.7° in 17,000 years, is in the moving layer', () => {
  expect(listNames(moving)).toContain('Vega');
});

test('Deneb, which moves 0.01°, is in the fixed layer', () => {
  expect(listNames(fixed)).toContain('Deneb');
});

test('no fixed line ends at a moving star', () => {
  const hips = [...fixed.landmarkLines, ...fixed.otherLines].flatMap(({ hipA, hipB }) => [
    hipA,
    hipB,
  ]);
  expect(moving.stars.filter(({ hip }) => hips.includes(hip))).toEqual([]);
});
