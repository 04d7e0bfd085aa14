import {
  ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG,
  CIVIL_TWILIGHT_ALTITUDE_DEG,
  NAUTICAL_TWILIGHT_ALTITUDE_DEG,
} from '../../../astronomy/night/night';
import { computeAltitude } from '../../../astronomy/riseSet';

const DAYLIGHT = {
  name: 'day',
  bandColor: '#35558f',
  zenithColor: '#2659ab',
  horizonColor: '#5b8bcb',
};

/** From light to dark. Each applies while the Sun is down, and below `sunAltitudeDeg`. */
export const TWILIGHT_LEVELS = [
  {
    name: 'civil',
    sunAltitudeDeg: 0,
    bandColor: '#a85c3c',
    zenithColor: '#172c5e',
    horizonColor: '#6f5c90',
  },
  {
    name: 'nautical',
    sunAltitudeDeg: CIVIL_TWILIGHT_ALTITUDE_DEG,
    bandColor: '#4b3568',
    zenithColor: '#0b1638',
    horizonColor: '#2f3570',
  },
  {
    name: 'astronomical',
    sunAltitudeDeg: NAUTICAL_TWILIGHT_ALTITUDE_DEG,
    bandColor: '#1d2455',
    zenithColor: '#070c22',
    horizonColor: '#1c2858',
  },
  {
    name: 'night',
    sunAltitudeDeg: ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG,
    bandColor: '#080c20',
    zenithColor: '#050816',
    horizonColor: '#101940',
  },
];

/** `jdUt` must be within the night, which begins and ends in daylight under a high skyline. */
export function getSkyLight(night, jdUt) {
  if (night.isMidnightSun) return DAYLIGHT;
  const sunAltitudeDeg = computeAltitude(night.sunTrack(jdUt));
  return TWILIGHT_LEVELS.findLast((level) => sunAltitudeDeg < level.sunAltitudeDeg) ?? DAYLIGHT;
}
