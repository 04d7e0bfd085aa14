import { ORION_FIGURES } from './orionFigures';
import { MAIN_STARS, computeDistanceLy, projectStar } from './orionModel';

const findStar = (name) => MAIN_STARS.find((star) => star.name === name);

function sortNames(names, view, sideFraction, axis) {
  const getCoordinate = (name) => projectStar(findStar(name), view, sideFraction)[axis];
  return [...names].sort((first, second) => getCoordinate(first) - getCoordinate(second));
}

test.each([
  ['Bellatrix', 250],
  ['Rigel', 860],
  ['Alnilam', 2000],
])('%s is within 5%% of the published %d light-years', (name, expectedLy) => {
  expect(computeDistanceLy(findStar(name)) / expectedLy).toBeCloseTo(1, 1);
});

test.each([
  ['hunter', ['Betelgeuse', 'Rigel']],
  ['canoe', ['Rigel', 'Betelgeuse']],
])('the %s view runs from top left to bottom right as %j', (figureId, expectedNames) => {
  const { view } = ORION_FIGURES[figureId];
  expect(sortNames(expectedNames, view, 0, 'x')).toEqual(expectedNames);
  expect(sortNames(expectedNames, view, 0, 'y')).toEqual(expectedNames);
});

test('the side view orders stars by distance', () => {
  expect(sortNames(['Alnilam', 'Bellatrix', 'Rigel'], ORION_FIGURES.hunter.view, 1, 'x')).toEqual([
    'Bellatrix',
    'Rigel',
    'Alnilam',
  ]);
});
