import { COLIGNY_MONTHS, computeSolarDriftDays } from './colignyModel';

test('the plaque has 62 months', () => {
  expect(COLIGNY_MONTHS).toHaveLength(62);
});

test('the 62 months are within two days of 62 lunations, 1,830.9 days', () => {
  const dayCount = COLIGNY_MONTHS.reduce((sum, month) => sum + month.dayCount, 0);
  expect(Math.abs(dayCount - 1830.9)).toBeLessThan(2);
});

test('the intercalary months head columns 1 and 9, before the first and the seventh month', () => {
  const placements = COLIGNY_MONTHS.flatMap(({ isIntercalary, slotIndex }, index) =>
    isIntercalary ? [[slotIndex / 4 + 1, COLIGNY_MONTHS[index + 1].nameIndex]] : [],
  );
  expect(placements).toEqual([
    [1, 0],
    [9, 6],
  ]);
});

test.each([
  [true, 1832 - 1826.2],
  [false, 1772 - 1826.2],
])(
  'with intercalation %s, five years end %d days from the Sun',
  (hasIntercalation, expectedDays) => {
    expect(computeSolarDriftDays(61, hasIntercalation)).toBeCloseTo(expectedDays, 1);
  },
);
