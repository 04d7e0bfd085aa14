import { computeModulo } from '../astronomy';
import { i18n } from '../localization/i18n';

const COMPASS_POINT_COUNT = 16;

/** Writes a true minus sign, and never "−0". */
export function formatNumber(value, fractionDigits = 0) {
  const digits = Math.abs(value).toFixed(fractionDigits);
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

export const formatMagnitude = (magnitude) => formatNumber(magnitude, 1);

export const formatDegrees = (degrees, fractionDigits = 0) =>
  `${formatNumber(degrees, fractionDigits)}°`;

/** Never "360°": an azimuth that rounds to north is 0°. */
export const formatAzimuth = (azimuthDeg, fractionDigits = 0) =>
  formatDegrees(Number(azimuthDeg.toFixed(fractionDigits)) % 360, fractionDigits);

/** The nearest of 16 compass points, such as "SSE". */
export function formatCompassPoint(azimuthDeg) {
  const index = Math.round((azimuthDeg / 360) * COMPASS_POINT_COUNT);
  return i18n.t(`compassPoints.${computeModulo(index, COMPASS_POINT_COUNT)}`);
}

/** "51.18° N" */
export function formatLatitude(lat, fractionDigits = 2) {
  return `${formatDegrees(Math.abs(lat), fractionDigits)} ${formatCompassPoint(lat < 0 ? 180 : 0)}`;
}

/** "1.83° W" */
export function formatLongitude(lon, fractionDigits = 2) {
  return `${formatDegrees(Math.abs(lon), fractionDigits)} ${formatCompassPoint(lon < 0 ? 270 : 90)}`;
}

export const formatCoordinates = ({ lat, lon }) =>
  `${formatLatitude(lat)}, ${formatLongitude(lon)}`;
