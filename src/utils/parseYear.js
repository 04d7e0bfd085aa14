const ERA = '(BCE|BC|AD|CE)';
// Groups: leading era, minus sign, digits with optional thousands separators, trailing era.
const YEAR_PATTERN = new RegExp(
  String.raw`^${ERA}? ?(-)? ?(\d{1,3}(?:[,.' ]\d{3})+|\d+) ?${ERA}?$`,
);
// "c.", "ca." and the like, once their full stops are removed. "CE" is an era.
const CIRCA_PATTERN = /^(?:CIRCA|ABOUT|AROUND|CA?|~) ?(?=\d|-|AD|BC|CE)/;

function normalizeYearText(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/([A-Z])\. ?/g, '$1')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CIRCA_PATTERN, '');
}

/**
 * Parses "c. 2500 BC", "AD 50", "15,000 bce" or "1054". "-2500" means 2500 BC.
 * Returns { year }, which is astronomical, or { errorCode }.
 */
export function parseYear(text) {
  const normalizedText = normalizeYearText(text);
  if (normalizedText === '') return { errorCode: 'empty' };
  const match = YEAR_PATTERN.exec(normalizedText);
  if (!match) return { errorCode: 'invalidFormat' };

  const [, leadingEra, minusSign, digits, trailingEra] = match;
  const eraMarks = [leadingEra, minusSign, trailingEra].filter(Boolean);
  const bcMarks = eraMarks.filter((mark) => ['BC', 'BCE', '-'].includes(mark));
  if (bcMarks.length > 0 && bcMarks.length < eraMarks.length) {
    return { errorCode: 'conflictingEra' };
  }

  const eraYear = Number(digits.replace(/\D/g, ''));
  if (eraYear === 0) return { errorCode: 'yearZero' };
  return { year: bcMarks.length > 0 ? 1 - eraYear : eraYear };
}
