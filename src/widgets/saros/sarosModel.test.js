import { convertToCalendarDate } from '../../astronomy';
import { SAROS_MONTH_COUNT, computeNewMoon } from './sarosModel';

// Saros series 136.
test.each([
  [0, { year: 1991, month: 7, day: 11 }],
  [1, { year: 2009, month: 7, day: 22 }],
  [2, { year: 2027, month: 8, day: 2 }],
  [3, { year: 2045, month: 8, day: 12 }],
])('saros %d is a total eclipse on its published date', (sarosCount, expectedDate) => {
  const { kind, jdUt } = computeNewMoon(sarosCount * SAROS_MONTH_COUNT);
  expect({ kind, ...convertToCalendarDate(jdUt) }).toMatchObject({
    kind: 'total',
    ...expectedDate,
  });
});

test('a saros is 223 synodic, 242 draconic and 239 anomalistic months', () => {
  const { cycles } = computeNewMoon(SAROS_MONTH_COUNT);
  expect(cycles.map(({ turnCount }) => turnCount.toFixed(1))).toEqual(['223.0', '242.0', '239.0']);
});
