import { AMESBURY, DALLAS, SYDNEY, TROMSO } from '../../../test/places';
import { createRandomGenerator } from '../../../test/random';
import { TEST_NOW_ISO, parseJulianDay } from '../../../test/time';
import { computeTonight, listUpcomingEvents } from '../../../test/tonight';
import { formatDirection } from '../../utils/formatDirection';
import {
  formatDarkness,
  formatDaysAhead,
  formatEvent,
  formatHeadline,
  formatPass,
} from './formatTonight';
import { selectHeadline } from './model/headline';

function formatHeadlineAt(nowIso, place) {
  return formatHeadline(
    selectHeadline(computeTonight(nowIso, place), parseJulianDay(nowIso)),
    place,
  );
}

test.each([
  ['a major shower', TEST_NOW_ISO, AMESBURY, /^The Geminids peak tonight: up to 150/],
  ['a moonlit shower', '2024-12-13T21:00:00Z', AMESBURY, /Geminids.*the Moon hides/],
  [
    'a great conjunction',
    '2020-12-21T14:00:00Z',
    AMESBURY,
    /^Jupiter and Saturn are 0.1° apart, low in the south-west/,
  ],
  ['a lunar pairing', '2025-01-13T20:00:00Z', AMESBURY, /^The Moon is 0.\d° from Mars/],
  ['a lunar eclipse', '2025-03-14T02:00:00Z', DALLAS, /Total eclipse of the Moon.*01:58/],
  ['Venus as evening star', '2020-04-03T15:00:00Z', AMESBURY, /^Venus shines in the west/],
  ['the midnight Sun', '2027-06-21T20:00:00Z', TROMSO, /^The Sun stays up all night/],
  ['dawn', '2026-12-15T07:55:00Z', AMESBURY, /fading into dawn/],
])('the headline names %s', (_description, nowIso, place, expectedPattern) => {
  expect(formatHeadlineAt(nowIso, place)).toMatch(expectedPattern);
});

test('the headline drops a planet that has set', () => {
  expect(formatHeadlineAt('2020-04-04T01:00:00Z', AMESBURY)).not.toMatch('Venus');
});

test('a solstice is named for the hemisphere', () => {
  const events = listUpcomingEvents(computeTonight(TEST_NOW_ISO, SYDNEY).night);
  expect(events.map((event) => formatEvent(event, SYDNEY).title)).toContain('Summer solstice');
});

test.each([90, 89.7, 78, 67, 66.2, 0, -67, -90])(
  'no text has a missing value at latitude %d',
  (lat) => {
    const getRandomNumber = createRandomGenerator(7);
    for (let monthIndex = 0; monthIndex < 12; monthIndex += 1) {
      const place = { lat, lon: getRandomNumber(-180, 180), elevationM: 0 };
      const nowJdUt =
        parseJulianDay('2027-01-18T00:00:00Z') + 30.5 * monthIndex + getRandomNumber();
      const summary = computeTonight(nowJdUt, place);
      const bodies = [summary.moon, ...summary.eveningPlanets, ...summary.dawnPlanets];
      const texts = [
        formatHeadline(selectHeadline(summary, nowJdUt), place),
        formatDarkness(summary.darkness, place),
        ...bodies.map(({ pass }) => formatPass(pass, place)),
        ...[...bodies, ...summary.showers].map(({ bestView }) => formatDirection(bestView)),
      ];
      expect(texts.filter((text) => /^$|NaN|undefined|null|\{\{| {2}/.test(text))).toEqual([]);
    }
  },
);

test.each([
  ['2026-12-14T23:50Z', 'today'],
  ['2026-12-15T00:10Z', 'tomorrow'],
  ['2026-12-21T20:50Z', 'in 7 days'],
  ['2027-01-04T03:00Z', 'in 21 days'],
])('at 21:10 on 14 December, an event at %s is %s', (isoTime, expectedText) => {
  const nowJdUt = parseJulianDay('2026-12-14T21:10Z');
  expect(formatDaysAhead(parseJulianDay(isoTime), nowJdUt, AMESBURY)).toBe(expectedText);
});

test('an event that is still listed just after midnight was yesterday', () => {
  const [jdUt, nowJdUt] = ['2026-12-14T23:50Z', '2026-12-15T00:10Z'].map(parseJulianDay);
  expect(formatDaysAhead(jdUt, nowJdUt, AMESBURY)).toBe('yesterday');
});
