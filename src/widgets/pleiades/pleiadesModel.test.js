import { NAMED_STARS, countVisibleStars } from './pleiadesModel';

test('each id is the catalogue name of its star', () => {
  expect(NAMED_STARS.map(({ id }) => id)).toEqual(
    NAMED_STARS.map(({ name }) => name.toLowerCase()),
  );
});

test('haze takes the eleven stars of a clear Andean sky down through seven and six', () => {
  const counts = Array.from({ length: 101 }, (_, percent) => countVisibleStars(percent / 100));
  expect(counts[0]).toBe(11);
  expect(counts).toEqual(expect.arrayContaining([7, 6]));
});
