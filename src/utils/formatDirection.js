import { formatAzimuth, formatCompassPoint, formatDegrees } from './formatSky';

export const CARDINAL_AZIMUTHS_DEG = [0, 90, 180, 270];

/** "SE 33°" */
export function formatDirection({ azimuthDeg, altitudeDeg }) {
  return `${formatCompassPoint(azimuthDeg)} ${formatDegrees(altitudeDeg)}`;
}

/** "NE 49.7°" */
export function formatBearing(azimuthDeg, fractionDigits = 0) {
  return `${formatCompassPoint(azimuthDeg)} ${formatAzimuth(azimuthDeg, fractionDigits)}`;
}

/** "+25°" or "−3.4°": a small correction keeps one decimal. */
export function formatHeadingOffset(offsetDeg) {
  const text = formatDegrees(offsetDeg, Math.abs(offsetDeg) < 9.95 ? 1 : 0);
  return offsetDeg > 0 ? `+${text}` : text;
}
