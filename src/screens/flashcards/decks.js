import { createAstronomicalTime } from '../../astronomy';
import { createNight, findTonightIndex } from '../../astronomy/night/night';
import { findBestConstellations } from '../../content/bestConstellations';
import { getConstellations } from '../../content/constellations';
import fixedDecks from '../../content/flashcardDecks.json';
import { computeObjectState } from '../../content/skyObjects';

export const DECK_IDS = ['easiest', 'tonight', 'zodiac', 'all'];

const COVER_IDS = { easiest: 'Ori', tonight: 'Cas', zodiac: 'Leo', all: 'Sco' };
const MIN_TONIGHT_ALTITUDE_DEG = 20;

function createTonightDeck(place, nowJdUt) {
  const night = createNight(findTonightIndex(nowJdUt, place), place);
  const { jdUt, constellations } = findBestConstellations(night);
  if (jdUt === null) return { constellationIds: [], coverId: COVER_IDS.tonight };

  const time = createAstronomicalTime(jdUt);
  const isUp = (id) =>
    computeObjectState(`constellation:${id}`, time, place).altitudeDeg > MIN_TONIGHT_ALTITUDE_DEG;
  const coverId = constellations
    .map(({ record }) => record.id)
    .find((id) => !Object.values(COVER_IDS).includes(id));
  return {
    constellationIds: listAllIds().filter(isUp),
    coverId: coverId ?? COVER_IDS.tonight,
  };
}

function listAllIds() {
  return getConstellations().map(({ id }) => id);
}

/** Returns { constellationIds, coverId }. The deck 'tonight' is empty if no stars come out. */
export function createDeck(deckId, place, nowJdUt) {
  if (deckId === 'tonight') return createTonightDeck(place, nowJdUt);
  return { constellationIds: fixedDecks[deckId] ?? listAllIds(), coverId: COVER_IDS[deckId] };
}
