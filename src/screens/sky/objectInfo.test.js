import { Body, DefineStar, Observer, SearchHourAngle, SearchRiseSet } from 'astronomy-engine';

import { AMESBURY, DALLAS, TROMSO } from '../../../test/places';
import { parseJulianDay } from '../../../test/time';
import { formatObjectInfo } from './objectInfo';

const ISO_TIME = '2026-12-14T11:00Z';

function getFigures(objectId) {
  const { figures, events } = formatObjectInfo(objectId, parseJulianDay(ISO_TIME), AMESBURY);
  return Object.fromEntries([...figures, ...events].map(({ label, value }) => [label, value]));
}

test.each([
  ['star:32349', 'Star · α Canis Majoris'],
  ['mars', 'Planet'],
  ['constellation:UMa', 'Constellation · The Great Bear'],
  ['deepSky:M31', 'Galaxy in Andromeda'],
  ['shower:GEM', 'Meteor shower radiant'],
])('%s is described as "%s"', (objectId, expectedType) => {
  expect(formatObjectInfo(objectId, parseJulianDay(ISO_TIME), AMESBURY).type).toBe(expectedType);
});

test.each([
  ['star:11767', { label: 'Sets', value: 'Never' }, AMESBURY],
  ['star:30438', { label: 'Rises', value: 'Never' }, AMESBURY],
  ['sun', { label: 'Rises', value: 'Not today' }, TROMSO],
])('%s without a rise or set has the event %j', (objectId, expectedEvent, place) => {
  const { events } = formatObjectInfo(objectId, parseJulianDay(ISO_TIME), place);
  expect(events).toContainEqual(expectedEvent);
});

test('a constellation has no magnitude', () => {
  expect(getFigures('constellation:Ori')).not.toHaveProperty('Magnitude');
});

test('the next sunset agrees with astronomy-engine to a minute', () => {
  const observer = new Observer(AMESBURY.lat, AMESBURY.lon, 0);
  const expected = SearchRiseSet(Body.Sun, observer, -1, new Date(ISO_TIME), 1).date;
  const actual = new Date(`2026-12-14T${getFigures('sun').Sets}Z`);
  expect(Math.abs(actual - expected)).toBeLessThan(60_000);
});

test.each([
  ['moon', Body.Moon],
  ['saturn', Body.Saturn],
  ['star:91262', Body.Star1],
])('the time at which %s is highest agrees with astronomy-engine to a minute', (objectId, body) => {
  // Vega, from the Hipparcos catalogue.
  DefineStar(Body.Star1, 18.615649, 38.783692, 25);
  const observer = new Observer(AMESBURY.lat, AMESBURY.lon, 0);
  const expected = SearchHourAngle(body, observer, 0, new Date(ISO_TIME)).time.date;
  const actual = new Date(`2026-12-14T${getFigures(objectId).Highest}Z`);
  expect(Math.abs(actual - expected)).toBeLessThan(60_000);
});

test.each([
  ['a star that never rises', 'star:30438'],
  ['the celestial pole', 'pole:north'],
])('%s has no highest time', (_, objectId) => {
  expect(getFigures(objectId)).not.toHaveProperty('Highest');
});

test('the Moon, while it is up, lists the rise of its current pass', () => {
  const isoTime = '2026-12-14T18:00Z';
  const observer = new Observer(AMESBURY.lat, AMESBURY.lon, 0);
  const expected = SearchRiseSet(Body.Moon, observer, 1, new Date(isoTime), -1).date;
  const [{ label, value }] = formatObjectInfo('moon', parseJulianDay(isoTime), AMESBURY).events;
  expect(label).toBe('Rises');
  expect(Math.abs(new Date(`2026-12-14T${value}Z`) - expected)).toBeLessThan(60_000);
});

test('the totally eclipsed Sun gives its covered fraction instead of a magnitude', () => {
  const { figures } = formatObjectInfo('sun', parseJulianDay('2024-04-08T18:42:40Z'), DALLAS);
  expect(figures[0]).toEqual({ label: 'Covered', value: '100%' });
});

test('a polar Moon that transits below the horizon lists the transit of its next pass', () => {
  const { events } = formatObjectInfo('moon', parseJulianDay('2027-05-25T02:00Z'), TROMSO);
  expect(events.map(({ label }) => label)).toEqual(['Rises', 'Highest', 'Sets']);
});
