const LATITUDE_AXIS = { limitDeg: 90, positiveLetter: 'N', negativeLetter: 'S' };
const LONGITUDE_AXIS = { limitDeg: 180, positiveLetter: 'E', negativeLetter: 'W' };

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|[.,]\d+)`;
const SECONDS = String.raw`(?:(?: ?[':] ?| )${NUMBER} ?"?| ?')?`;
const MINUTES = String.raw`(?:(?: ?[°:] ?| )${NUMBER}${SECONDS}| ?°)?`;
// Groups: leading hemisphere, sign, degrees, minutes, seconds, trailing hemisphere.
const COORDINATE_PATTERN = new RegExp(`^([NSEW])? ?([+-])? ?${NUMBER}${MINUTES} ?([NSEW])?$`);
const PAIR_SEPARATOR_PATTERN = / ?[,;/] ?| /g;
const HEMISPHERE_PATTERN = /[+\-NSEW]/g;

function normalizeCoordinateText(text) {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[″“”]|[′’']{2}/g, '"')
    .replace(/[′’‘´`]/g, "'")
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069()[\]]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/DEG(?:REES?)?/g, '°')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word[0])
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?[.,;]$/, '');
}

function parseCoordinate(text, { limitDeg, positiveLetter, negativeLetter }) {
  const normalizedText = normalizeCoordinateText(text);
  if (normalizedText === '') return { errorCode: 'empty' };
  const match = COORDINATE_PATTERN.exec(normalizedText);
  if (!match) return { errorCode: 'invalidFormat' };

  const [, leadingLetter, sign, degreeText, minuteText, secondText, trailingLetter] = match;
  const parts = [degreeText, minuteText, secondText].filter(Boolean);
  const hasInnerFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hasInnerFraction || (leadingLetter && trailingLetter)) return { errorCode: 'invalidFormat' };

  const letter = leadingLetter ?? trailingLetter;
  if (letter && ![positiveLetter, negativeLetter].includes(letter)) {
    return { errorCode: 'wrongAxis' };
  }
  if (letter && sign && (sign === '-') !== (letter === negativeLetter)) {
    return { errorCode: 'conflictingSign' };
  }

  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) return { errorCode: 'minutesOutOfRange' };
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  if (magnitudeDeg > limitDeg) return { errorCode: 'outOfRange' };

  const isNegative = magnitudeDeg > 0 && (sign === '-' || letter === negativeLetter);
  return { degrees: isNegative ? -magnitudeDeg : magnitudeDeg };
}

/** Parses decimal degrees or degrees, minutes and seconds. Returns { degrees } or { errorCode }. */
export function parseLatitude(text) {
  return parseCoordinate(text, LATITUDE_AXIS);
}

/** See parseLatitude. */
export function parseLongitude(text) {
  return parseCoordinate(text, LONGITUDE_AXIS);
}

/** True if `text` states its hemisphere, by a sign or a letter. */
export function hasHemisphere(text) {
  return normalizeCoordinateText(text).search(HEMISPHERE_PATTERN) !== -1;
}

export function removeHemisphere(text) {
  return normalizeCoordinateText(text).replace(HEMISPHERE_PATTERN, '').trim();
}

/** The longitude comes first only when a hemisphere letter says so. */
function createPair(firstText, secondText) {
  return /[EW]/.test(firstText)
    ? { latitudeText: secondText, longitudeText: firstText }
    : { latitudeText: firstText, longitudeText: secondText };
}

/**
 * Splits "51.18, -1.83" into { latitudeText, longitudeText }. Returns null for a single coordinate
 * such as "52,63", and for text that can be split in more than one way.
 */
export function splitCoordinatePair(text) {
  const isWellFormed = (part) =>
    !['empty', 'invalidFormat'].includes(parseLatitude(part).errorCode);
  const normalizedText = normalizeCoordinateText(text);
  if (isWellFormed(normalizedText)) return null;

  const splits = [...normalizedText.matchAll(PAIR_SEPARATOR_PATTERN)]
    .map((match) => [
      normalizedText.slice(0, match.index),
      normalizedText.slice(match.index + match[0].length),
    ])
    .filter((parts) => parts.every(isWellFormed));
  return splits.length === 1 ? createPair(...splits[0]) : null;
}
