import { i18n } from '../../localization/i18n';
import { normalizeSearchText } from '../../utils/searchText';
import flashcardDecks from '../flashcardDecks.json';
import { formatStarDesignation, listSkyObjects } from '../skyObjects';
import { computeLetterMask } from './letterMask';

// In code point order from α; final sigma has its own code point.
const GREEK_LETTER_NAMES = (
  'alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho ' +
  'sigma sigma tau upsilon phi chi psi omega'
).split(' ');

// Orders equally good matches as if these were the objects' magnitudes.
const KIND_PROMINENCES = {
  sun: -4,
  moon: -5,
  planet: -3,
  asterism: 1.6,
  shower: 3,
  supernova: 3,
  pole: 3,
};

const keywordsByType = new Map();
let entries = null;

/** Also spells out Greek letters, separates "M45" into "m 45" and removes the word "the". */
export function normalizeObjectName(text) {
  return normalizeSearchText(text)
    .replace(
      /([α-ω])\d?/g,
      (_, letter) => GREEK_LETTER_NAMES[letter.charCodeAt(0) - 'α'.charCodeAt(0)],
    )
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/["“”?!()]/g, '')
    .replace(/\bthe /g, '')
    .replace(/^messier\b/, 'm')
    .trim();
}

function createTerm(name) {
  const text = normalizeObjectName(name);
  return {
    spacedText: ` ${text}`,
    compactText: text.replaceAll(' ', ''),
    letterMask: computeLetterMask(text),
  };
}

function getKeywords(type) {
  if (!keywordsByType.has(type)) {
    keywordsByType.set(type, normalizeObjectName(i18n.t(`search:keywords.${type}`)));
  }
  return keywordsByType.get(type);
}

function getKeywordType(kind, record) {
  if (kind === 'constellation' && flashcardDecks.zodiac.includes(record.id)) return 'zodiac';
  return kind === 'deepSky' ? record.type : kind;
}

function formatSecondaryWords({ kind, record }) {
  const keywords = getKeywords(getKeywordType(kind, record));
  if (record?.bayer) return `${keywords} ${normalizeObjectName(formatStarDesignation(record))}`;
  return kind === 'constellation' ? `${keywords} ${normalizeObjectName(record.id)}` : keywords;
}

/**
 * Returns [{ id, terms, allWords, allCompactTexts, letterMask }], most prominent object first.
 * `terms` are the normalized name and then the nicknames. `allWords` adds the designation and the
 * kind.
 */
export function getSearchEntries() {
  entries ??= listSkyObjects()
    .map((object) => {
      const terms = [object.name, ...object.aliases].map(createTerm);
      const allWords = `${terms.map(({ spacedText }) => spacedText).join('')} ${formatSecondaryWords(object)}`;
      return {
        id: object.id,
        prominence: KIND_PROMINENCES[object.kind] ?? object.record.mag ?? object.record.rank,
        terms,
        allWords,
        allCompactTexts: terms.map(({ compactText }) => compactText).join(' '),
        letterMask: computeLetterMask(allWords),
      };
    })
    .sort((first, second) => first.prominence - second.prominence);
  return entries;
}
