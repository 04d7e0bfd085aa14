import * as Astronomy from 'astronomy-engine';

import {
  convertEngineTimeToJulianDay,
  createEngineObserver,
} from '../../../../test/astronomyEngine';
import { AMESBURY, DALLAS, SYDNEY } from '../../../../test/places';
import { parseJulianDay } from '../../../../test/time';
import { computeTonight, listUpcomingEvents } from '../../../../test/tonight';
import { computeBodyStates, createAstronomicalTime } from '../../../astronomy';
import { formatDayMonth } from '../../../utils/formatTime';

function listEvents(date, place = AMESBURY) {
  return listUpcomingEvents(computeTonight(`${date}T14:00:00Z`, place).night);
}

const findEvent = (kind, date, place) =>
  listEvents(date, place).find((event) => event.kind === kind);
const matchTime = (engineTime, digitCount) =>
  expect.closeTo(convertEngineTimeToJulianDay(engineTime), digitCount);

test('finds the opposition that astronomy-engine finds', () => {
  const expected = Astronomy.SearchRelativeLongitude('Mars', 0, new Date('2025-01-01'));
  expect(findEvent('opposition', '2025-01-01')).toMatchObject({
    objectIds: ['mars'],
    jdUt: matchTime(expected, 1),
  });
});

test.each([
  ['Mercury', '2027-05-10'],
  ['Venus', '2026-12-14'],
])('finds the greatest elongation of %s after %s', (body, date) => {
  const expected = Astronomy.SearchMaxElongation(body, new Date(date));
  expect(findEvent('elongation', date)).toMatchObject({
    jdUt: matchTime(expected.time, 1),
    separationDeg: expect.closeTo(expected.elongation, 1),
    isEvening: expected.visibility === 'evening',
  });
});

test('finds the solstice', () => {
  expect(findEvent('season', '2026-12-14')).toMatchObject({
    season: 'decemberSolstice',
    jdUt: matchTime(Astronomy.Seasons(2026).dec_solstice, 2),
  });
});

test('finds shower peaks on both sides of New Year', () => {
  const peaks = listEvents('2026-12-18').filter(({ kind }) => kind === 'showerPeak');
  expect(peaks.flatMap(({ objectIds }) => objectIds)).toEqual(['shower:URS', 'shower:QUA']);
});

test('finds Jupiter and Saturn 0.1° apart on 21 December 2020', () => {
  const pairing = listEvents('2020-12-01').find(
    ({ objectIds }) => objectIds.join() === 'jupiter,saturn',
  );
  expect(formatDayMonth(pairing.jdUt, AMESBURY)).toBe('21 December');
  expect(pairing.separationDeg).toBeCloseTo(0.1, 1);
});

test('both bodies of a pairing are up, with the Sun down, at its listed time', () => {
  const pairings = listEvents('2026-08-02').filter(({ kind }) => kind === 'pairing');
  expect(pairings.length).toBeGreaterThan(2);
  for (const { jdUt, objectIds } of pairings) {
    const states = computeBodyStates(createAstronomicalTime(jdUt), AMESBURY);
    expect(Math.min(...objectIds.map((id) => states[id].altitudeDeg))).toBeGreaterThan(4.9);
    expect(states.sun.altitudeDeg).toBeLessThan(-4);
  }
});

test.each([
  { place: DALLAS, date: '2024-04-01' },
  { place: AMESBURY, date: '2026-08-02' },
  { place: { ...DALLAS, name: 'Albuquerque', lat: 35.08, lon: -106.65 }, date: '2023-10-01' },
])('finds the solar eclipse at $place.name after $date', ({ place, date }) => {
  const expected = Astronomy.SearchLocalSolarEclipse(new Date(date), createEngineObserver(place));
  expect(findEvent('solarEclipse', date, place)).toMatchObject({
    extent: expected.kind,
    obscuration: expect.closeTo(expected.obscuration, 2),
    jdUt: matchTime(expected.peak.time, 3),
  });
});

test('finds a total lunar eclipse', () => {
  const expected = Astronomy.SearchLunarEclipse(new Date('2025-03-01'));
  expect(findEvent('lunarEclipse', '2025-03-01', DALLAS)).toMatchObject({
    extent: 'total',
    jdUt: matchTime(expected.peak, 3),
  });
});

test.each(['solarEclipse', 'lunarEclipse'])('omits a %s that is below the horizon', (kind) => {
  expect(findEvent(kind, '2026-08-02', SYDNEY)).toBeUndefined();
});

test('events are in time order and end after 30 days', () => {
  const times = listEvents('2026-08-02').map(({ jdUt }) => jdUt);
  expect(times).toEqual([...times].sort((a, b) => a - b));
  expect(times.at(-1)).toBeLessThan(parseJulianDay('2026-09-02T01:00:00Z'));
});
