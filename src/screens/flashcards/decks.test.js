import { AMESBURY, SYDNEY, TROMSO } from '../../../test/places';
import { TEST_NOW_ISO, parseJulianDay } from '../../../test/time';
import constellationNotes from '../../content/constellationNotes.json';
import { getConstellation, getConstellations } from '../../content/constellations';
import { createDeck } from './decks';

const listDeckIds = (deckId, place = AMESBURY, nowIso = TEST_NOW_ISO) =>
  createDeck(deckId, place, parseJulianDay(nowIso)).constellationIds;

test.each([
  ['easiest', 12],
  ['zodiac', 12],
  ['all', 88],
])('the deck %s has %i different constellations', (deckId, expectedCount) => {
  expect(new Set(listDeckIds(deckId).filter(getConstellation)).size).toBe(expectedCount);
});

test('a December evening in England has the winter figures and no summer or far southern one', () => {
  const deckIds = listDeckIds('tonight');
  const presentIds = ['Ori', 'Tau', 'Gem', 'Cas', 'Sco', 'Cru'].filter((id) =>
    deckIds.includes(id),
  );
  expect(presentIds).toEqual(['Ori', 'Tau', 'Gem', 'Cas']);
});

test('a June evening in Sydney has the Southern Cross', () => {
  expect(listDeckIds('tonight', SYDNEY, '2026-06-21T02:00Z')).toContain('Cru');
});

test('the midnight Sun leaves the deck of tonight empty', () => {
  expect(listDeckIds('tonight', TROMSO, '2026-06-21T12:00Z')).toEqual([]);
});

test('every constellation has a finding note and a line of lore that fit the card', () => {
  const sentence = expect.stringMatching(/^.{30,120}[.”]$/);
  const expectedNotes = getConstellations().map(({ id }) => [
    id,
    { finding: sentence, lore: sentence },
  ]);
  expect(constellationNotes).toEqual(Object.fromEntries(expectedNotes));
});

test('no finding note, which a screen reader gives as the clue, names its constellation', () => {
  const isNamed = ({ id, name }) =>
    new RegExp(`\\b${name}\\b`).test(constellationNotes[id].finding);
  expect(getConstellations().filter(isNamed)).toEqual([]);
});
