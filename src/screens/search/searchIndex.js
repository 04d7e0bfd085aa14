import { formatStarDesignation, listSkyObjects } from '../../content/skyObjects';
import { i18n } from '../../localization/i18n';
import { normalizeSearchText } from '../../utils/searchText';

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

const keywordTermsByType = new Map();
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

function createTerm(name, isSecondary) {
  const text = normalizeObjectName(name);
  return { spacedText: ` ${text}`, compactText: text.replaceAll(' ', ''), isSecondary };
}

function getKeywordTerm(type) {
  if (!keywordTermsByType.has(type)) {
    keywordTermsByType.set(type, createTerm(i18n.t(`search:keywords.${type}`), true));
  }
  return keywordTermsByType.get(type);
}

function listSecondaryTerms({ kind, record }) {
  const terms = [getKeywordTerm(kind === 'deepSky' ? record.type : kind)];
  if (record?.bayer) terms.push(createTerm(formatStarDesignation(record), true));
  if (kind === 'constellation') terms.push(createTerm(record.id, true));
  return terms;
}

/**
 * Returns [{ id, terms, allWords, allCompactTexts }], most prominent object first. A term is a
 * normalized name or nickname; a secondary term is a designation or a kind, such as "planets".
 */
export function getSearchEntries() {
  entries ??= listSkyObjects()
    .map((object) => {
      const terms = [
        ...[object.name, ...object.aliases].map((name) => createTerm(name, false)),
        ...listSecondaryTerms(object),
      ];
      return {
        id: object.id,
        prominence: KIND_PROMINENCES[object.kind] ?? object.record.mag ?? object.record.rank,
        terms,
        allWords: terms.map(({ spacedText }) => spacedText).join(''),
        allCompactTexts: terms.map(({ compactText }) => compactText).join(' '),
      };
    })
    .sort((first, second) => first.prominence - second.prominence);
  return entries;
}
