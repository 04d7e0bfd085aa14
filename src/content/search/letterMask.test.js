import { computeLetterMask, filterByLetters } from './letterMask';

const ITEMS = ['vega', 'venus', 'mars'].map((name) => ({
  name,
  letterMask: computeLetterMask(name),
}));

test.each([
  [0, ['vega']],
  [1, ['vega']],
  [2, ['vega', 'venus']],
  [3, ['vega', 'venus', 'mars']],
])('with at most %i letters of "vgea" missing, the candidates are %j', (limit, expectedNames) => {
  const candidates = filterByLetters(ITEMS, computeLetterMask('vgea'), limit);
  expect(candidates.map(({ name }) => name)).toEqual(expectedNames);
});
