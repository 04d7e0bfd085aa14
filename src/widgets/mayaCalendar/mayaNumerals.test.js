import { layoutNumeral } from './mayaNumerals';

describe('layoutNumeral', () => {
  const ORIGIN = { x: 0, y: 0 };

  test.each([
    [4, 0, 4],
    [5, 1, 0],
    [13, 2, 3],
    [19, 3, 4],
  ])('%i has %i bars and %i dots', (value, barCount, dotCount) => {
    const { bars, dots } = layoutNumeral(value, ORIGIN, 20);
    expect([bars.length, dots.length]).toEqual([barCount, dotCount]);
  });

  test('puts the dots above the bars', () => {
    const { bars, dots } = layoutNumeral(13, ORIGIN, 20);
    expect(dots[0].y).toBeLessThan(Math.min(...bars.map(({ y }) => y)));
  });
});
