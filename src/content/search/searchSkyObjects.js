import { getConstellations } from '../constellations';
import { getSkyObject } from '../skyObjects';
import { getStar, getStars } from '../stars';
import { computePrefixEditDistance } from './editDistance';
import { computeLetterMask, filterByLetters } from './letterMask';
import { getSearchEntries, normalizeObjectName } from './searchIndex';

export const MAX_QUERY_LENGTH = 60;

const MIN_SUBSTRING_LENGTH = 3;
// The query lengths from which one, two and three typing errors are accepted.
const TYPO_LENGTH_THRESHOLDS = [4, 7, 10];
const MATCH_RANKS = {
  exact: 0,
  namePrefix: 1,
  nicknamePrefix: 2,
  wordPrefix: 3,
  allWords: 4,
  substring: 5,
};

let constellationNames = null;

function rankTerm(term, isNickname, { spacedText, compactText }) {
  if (term.compactText === compactText) return MATCH_RANKS.exact;
  if (term.compactText.startsWith(compactText)) {
    return isNickname ? MATCH_RANKS.nicknamePrefix : MATCH_RANKS.namePrefix;
  }
  return term.spacedText.includes(spacedText) ? MATCH_RANKS.wordPrefix : Infinity;
}

function rankEntry(entry, query) {
  const hasAllWords = query.spacedWords.every((word) => entry.allWords.includes(word));
  if (!hasAllWords && !entry.allCompactTexts.includes(query.compactText)) return Infinity;
  const substringRank =
    query.compactText.length < MIN_SUBSTRING_LENGTH ? Infinity : MATCH_RANKS.substring;
  return Math.min(
    hasAllWords ? MATCH_RANKS.allWords : substringRank,
    ...entry.terms.map((term, index) => rankTerm(term, index > 0, query)),
  );
}

function countTypos({ terms }, { compactText, letterMask }, typoLimit) {
  return Math.min(
    ...filterByLetters(terms, letterMask, typoLimit).map((term) =>
      computePrefixEditDistance(compactText, term.compactText, typoLimit),
    ),
  );
}

/** Returns the ids of the entries with a finite integer rank: by rank, then by prominence. */
function listRankedIds(computeRank, query, typoLimit = 0) {
  const idsByRank = [];
  for (const entry of filterByLetters(getSearchEntries(), query.letterMask, typoLimit)) {
    const rank = computeRank(entry, query, typoLimit);
    if (rank !== Infinity) (idsByRank[rank] ??= []).push(entry.id);
  }
  return idsByRank.flat();
}

/** Finds any catalogue star, named or not, from "tau ceti", "61 cyg" or "hip 8102". */
function listDesignatedStarIds([prefix, ...otherWords]) {
  const suffix = otherWords.join(' ');
  if (prefix === 'hip') return getStar(Number(suffix)) ? [`star:${Number(suffix)}`] : [];
  if (suffix.length < MIN_SUBSTRING_LENGTH) return [];

  constellationNames ??= getConstellations().map(({ id, genitive }) => ({
    id,
    names: [id, genitive].map(normalizeObjectName),
  }));
  return constellationNames
    .filter(({ names }) => names.some((name) => name.startsWith(suffix)))
    .flatMap(({ id }) => getStars().filter(({ constellationId }) => constellationId === id))
    .filter(
      ({ bayer, flamsteed }) =>
        (bayer && normalizeObjectName(bayer) === prefix) ||
        (flamsteed && String(flamsteed) === prefix),
    )
    .map(({ hip }) => `star:${hip}`);
}

/**
 * Returns the ids of the sky objects that match `queryText`, best first, whatever its case, accents,
 * spacing and punctuation. If nothing matches, it returns the names with the fewest typing errors.
 */
export function searchSkyObjects(queryText) {
  const text = normalizeObjectName(queryText);
  if (text === '') return [];
  const words = text.split(' ');
  const compactText = words.join('');
  const query = {
    spacedText: ` ${text}`,
    compactText,
    letterMask: computeLetterMask(compactText),
    spacedWords: words.map((word) => ` ${word}`),
  };
  const ids = [...new Set([...listDesignatedStarIds(words), ...listRankedIds(rankEntry, query)])];
  if (ids.length > 0) return ids;
  const typoLimit = TYPO_LENGTH_THRESHOLDS.filter((length) => compactText.length >= length).length;
  return listRankedIds(countTypos, query, typoLimit);
}

/** Returns the nickname by which `queryText` finds the object, or null if its own name matches. */
export function findMatchingAlias(objectId, queryText) {
  const { name, aliases } = getSkyObject(objectId);
  const text = normalizeObjectName(queryText);
  const match = [name, ...aliases].find((candidate) =>
    normalizeObjectName(candidate).includes(text),
  );
  return match === undefined || match === name ? null : match;
}
