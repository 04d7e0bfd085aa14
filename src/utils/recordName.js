export const MAX_NAME_LENGTH = 40;

// The longest emoji sequence has 15 UTF-16 code units.
const MAX_NAME_CODE_UNIT_COUNT = 15 * MAX_NAME_LENGTH;
// Joined parts, combining marks, skin tones and tags extend the character before them.
const EXTENSION_PATTERN = /\u200d.|\p{M}|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]/gu;
const FLAG_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}/gu;
// Zero-width characters and direction marks, which keyboards and pasted text can contain.
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0f/g;

/** Returns the form in which a typed name is stored: composed, trimmed, with single spaces. */
export function normalizeName(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns equal keys for names that differ only in case, normal form or invisible characters. */
export function computeNameKey(name) {
  // Upper-casing first folds the letters that have no one-to-one lower case, such as ß and ς.
  const foldedName = name.normalize('NFKC').toUpperCase().toLowerCase();
  return normalizeName(foldedName.replace(INVISIBLE_PATTERN, ''));
}

/** Approximates the number of grapheme clusters. Hermes has no Intl.Segmenter. */
function countCharacters(name) {
  return [...name.replace(EXTENSION_PATTERN, '').replace(FLAG_PATTERN, 'F')].length;
}

/** Returns 'nameEmpty', 'nameTooLong' or null for a normalized `name`. */
export function findNameError(name) {
  if (name.length > MAX_NAME_CODE_UNIT_COUNT || countCharacters(name) > MAX_NAME_LENGTH) {
    return 'nameTooLong';
  }
  return computeNameKey(name) === '' ? 'nameEmpty' : null;
}
