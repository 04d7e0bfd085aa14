import { hasHemisphere, parseLatitude, parseLongitude } from '../../utils/coordinates';
import { formatLatitude, formatLongitude } from '../../utils/formatSky';

// `hemispheres` lists the positive hemisphere first.
export const AXES = {
  latitude: {
    hemispheres: ['north', 'south'],
    parseText: parseLatitude,
    formatValue: formatLatitude,
  },
  longitude: {
    hemispheres: ['east', 'west'],
    parseText: parseLongitude,
    formatValue: formatLongitude,
  },
};

/**
 * Parses a field's { text, hemisphere }. The selected hemisphere applies to unsigned text only.
 * Returns the parser's result, with the hemisphere in effect.
 */
export function parseEntry(axis, { text, hemisphere }) {
  const [positiveHemisphere, negativeHemisphere] = AXES[axis].hemispheres;
  const { degrees, errorCode } = AXES[axis].parseText(text);
  if (errorCode || degrees === 0) return { degrees, errorCode, hemisphere };
  if (hasHemisphere(text)) {
    return { degrees, hemisphere: degrees < 0 ? negativeHemisphere : positiveHemisphere };
  }
  return { degrees: hemisphere === negativeHemisphere ? -degrees : degrees, hemisphere };
}
