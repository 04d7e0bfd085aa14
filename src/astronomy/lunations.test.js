import { bracketNewMoon, findNewMoon } from './lunations';

test('bracketNewMoon encloses every new Moon from 1983 to 2046', () => {
  const lunations = Array.from({ length: 790 }, (_, index) => index - 210);
  const missedLunations = lunations.filter((lunation) => {
    const [first, second] = bracketNewMoon(lunation).map((jdUt) => jdUt - findNewMoon(lunation));
    return first * second > 0;
  });
  expect(missedLunations).toEqual([]);
});
