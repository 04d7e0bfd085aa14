import { computeObliquity, createAstronomicalTime, normalizeSignedDegrees } from '../astronomy';
import { computeGleamAzimuth } from '../astronomy/gleamAzimuth';
import { LUNAR_INCLINATION_DEG } from '../astronomy/physicalConstants';
import { i18n } from '../localization/i18n';
import { formatDegrees } from '../utils/formatSky';
import { getSkylineAltitude } from './sites';
import { findSeasonSunEvent, SEASON_LONGITUDES_DEG } from './skyMoments';

const t = i18n.getFixedT(null, 'events');

// declination = sign × (obliquity + offsetDeg)
const MOON_TRACKS = {
  majorNorth: { sign: 1, offsetDeg: LUNAR_INCLINATION_DEG },
  minorNorth: { sign: 1, offsetDeg: -LUNAR_INCLINATION_DEG },
  minorSouth: { sign: -1, offsetDeg: -LUNAR_INCLINATION_DEG },
  majorSouth: { sign: -1, offsetDeg: LUNAR_INCLINATION_DEG },
};
const EXTREME_TRACK_NAMES = {
  sun: ['juneSolstice', 'decemberSolstice'],
  moon: Object.keys(MOON_TRACKS),
};

const TRACK_NAMES = Object.keys({ ...SEASON_LONGITUDES_DEG, ...MOON_TRACKS });
const MARKER_ID_PATTERN = new RegExp(`^(${TRACK_NAMES.join('|')}):(rise|set)(:today)?$`);

const getTrackBody = (track) => (track in MOON_TRACKS ? 'moon' : 'sun');

/** Splits '<track>:<rise|set>[:today]' into { track, event, isToday }; null for any other id. */
export function parseMarkerId(markerId) {
  const match = MARKER_ID_PATTERN.exec(markerId);
  return match && { track: match[1], event: match[2], isToday: match[3] !== undefined };
}

/** Returns the ids of the extreme rising and setting points of `body`, 'sun' or 'moon'. */
export function listExtremeMarkerIds(body) {
  const tracks = EXTREME_TRACK_NAMES[body];
  return ['rise', 'set'].flatMap((event) => tracks.map((track) => `${track}:${event}`));
}

/** Returns the name of a season event in the hemisphere of `place`, such as "Summer solstice". */
export function formatSeasonName(season, place) {
  return t(`seasons.${place.lat < 0 ? 'south' : 'north'}.${season}`);
}

function computeTrackAzimuth({ track, event }, place, jdUt) {
  if (getTrackBody(track) === 'sun') {
    const { outcome, azimuthDeg } = findSeasonSunEvent({ season: track, event }, place, jdUt);
    return outcome === 'found' ? azimuthDeg : null;
  }
  const { sign, offsetDeg } = MOON_TRACKS[track];
  const obliquityDeg = computeObliquity(createAstronomicalTime(jdUt).jdTt);
  return computeGleamAzimuth({
    body: 'moon',
    event,
    declinationDeg: sign * (obliquityDeg + offsetDeg),
    latitudeDeg: place.lat,
    skyline: place.skyline,
  });
}

/** Formats the angle between two azimuths after rounding each to 0.1°, as their labels do. */
export function formatAzimuthShift(thenAzimuthDeg, todayAzimuthDeg) {
  const shiftDeg = Number(todayAzimuthDeg.toFixed(1)) - Number(thenAzimuthDeg.toFixed(1));
  return formatDegrees(Math.abs(normalizeSignedDegrees(shiftDeg)), 1);
}

function formatMarkerLabel(parsedId, azimuthDeg, { place, jdUt }) {
  const { track, event, isToday } = parsedId;
  if (isToday) {
    const thenAzimuthDeg = computeTrackAzimuth(parsedId, place, jdUt);
    return thenAzimuthDeg === null
      ? t('markers.today')
      : t('markers.todayWithShift', { shift: formatAzimuthShift(thenAzimuthDeg, azimuthDeg) });
  }
  return getTrackBody(track) === 'moon'
    ? t(`markers.moon.${event}`, { limit: t(`moonLimits.${track}`) })
    : t(`markers.sun.${event}`, { season: formatSeasonName(track, place) });
}

/**
 * Returns the sky markers for `markerIds` at `place` in the era of jdUt, or of nowJdUt for a
 * ':today' id. A track that never crosses the skyline has no marker.
 */
export function createHorizonMarkers(markerIds, { place, jdUt, nowJdUt }) {
  return markerIds.flatMap((id) => {
    const parsedId = parseMarkerId(id);
    if (!parsedId) {
      throw new RangeError(`marker id must match ${MARKER_ID_PATTERN}, got "${id}"`);
    }
    const azimuthDeg = computeTrackAzimuth(parsedId, place, parsedId.isToday ? nowJdUt : jdUt);
    if (azimuthDeg === null) {
      return [];
    }
    return {
      id,
      label: formatMarkerLabel(parsedId, azimuthDeg, { place, jdUt }),
      azimuthDeg,
      altitudeDeg: getSkylineAltitude(place, azimuthDeg),
      kind: parsedId.isToday ? 'today' : getTrackBody(parsedId.track),
    };
  });
}
