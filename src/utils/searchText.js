// Letters that have no Unicode decomposition into a base letter and an accent.
const LETTER_REPLACEMENTS = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Removes differences of case, accents, punctuation and spacing before a comparison. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`.]/g, '')
    .replace(/[øłđðıßæœ]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[\s,\-–]+/g, ' ')
    .trim();
}
