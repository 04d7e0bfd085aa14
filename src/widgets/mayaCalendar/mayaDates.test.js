import {
  FAMOUS_DATES,
  convertDateToDayCount,
  formatCalendarRound,
  formatCivilDate,
  formatLongCount,
  parseBirthday,
} from './mayaDates';

const formatDate = (dayCount) => [
  formatLongCount(dayCount),
  formatCalendarRound(dayCount),
  formatCivilDate(dayCount),
];

// Published dates for the correlation constant 584283.
test.each([
  ['creation', '13.0.0.0.0', '4 Ajaw 8 Kumk’u', '6 September 3114 BC (Julian)'],
  ['leidenPlaque', '8.14.3.1.12', '1 Eb 0 Yaxk’in', '14 September AD 320 (Julian)'],
  ['pakalBirth', '9.8.9.13.0', '8 Ajaw 13 Pop', '21 March AD 603 (Julian)'],
  ['pakalDeath', '9.12.11.5.18', '6 Etz’nab 11 Yax', '26 August AD 683 (Julian)'],
  ['baktun13', '13.0.0.0.0', '4 Ajaw 3 K’ank’in', '21 December 2012'],
])('the famous date %s is %s, %s, %s', (id, ...expected) => {
  expect(formatDate(FAMOUS_DATES.find((date) => date.id === id).dayCount)).toEqual(expected);
});

test('1 January 2000 is 12.19.6.15.2', () => {
  const dayCount = convertDateToDayCount({ year: 2000, month: 1, day: 1 });
  expect(formatDate(dayCount)).toEqual(['12.19.6.15.2', '11 Ik’ 10 K’ank’in', '1 January 2000']);
});

describe('parseBirthday', () => {
  test.each([
    ['21', '2012'],
    [' 21 ', ' 2012 '],
    ['21st', 'AD 2012'],
    ['21.', '2,012'],
    ['２１', '２０１２'],
  ])('reads day "%s" and year "%s"', (dayText, yearText) => {
    expect(parseBirthday({ dayText, month: 12, yearText })).toEqual({ dayCount: 13 * 144000 });
  });

  test.each([
    ['', null, '', { day: 'invalidDay', month: 'missingMonth', year: 'invalidYear' }],
    ['32', 1, '2014', { day: 'invalidDay' }],
    ['1.5', 1, '2014', { day: 'invalidDay' }],
    ['29', 2, '2014', { day: 'nonexistentDay' }],
    ['10', 10, '1582', { day: 'nonexistentDay' }],
    ['1', 1, '14', { year: 'invalidYear' }],
    ['5', 9, '3114 BC', { year: 'outOfRange' }],
    ['13', 10, '4772', { year: 'outOfRange' }],
  ])('refuses day "%s", month %s, year "%s"', (dayText, month, yearText, errorCodes) => {
    expect(parseBirthday({ dayText, month, yearText })).toEqual({ errorCodes });
  });
});
