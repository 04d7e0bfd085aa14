import {
  applyRefraction,
  clampValue,
  convertJulianDayToEpochYear,
  normalizeSignedDegrees,
} from '../../../astronomy';
import { createHorizonMarkers, parseMarkerId } from '../../../content/horizonMarkers';
import { getPlaceSite, getViewpoint } from '../../../content/siteViews';
import { findSeasonSunEvent, SEASON_LONGITUDES_DEG } from '../../../content/skyMoments';
import { listMarkerIds } from './markerGroups';

const EVENT_FOV_DEG = 60;
const COMPARISON_FOV_DEG = 20;
// Aiming above the Sun leaves room for its marker's label and shows more sky than ground.
const CAMERA_LIFT_FRACTION = 0.08;
// Beyond this many years, the changing tilt moves the Sun out of a narrow sight line.
const NEAR_BUILT_YEAR_RANGE = 500;

/**
 * Returns the sunrise or sunset of each solstice and equinox of the viewed year, in date order, as
 * { season, event, jdUt, outcome, azimuthDeg, altitudeDeg }.
 */
export function listSeasonEvents(event, place, viewedJdUt) {
  return Object.keys(SEASON_LONGITUDES_DEG)
    .map((season) => findSeasonSunEvent({ season, event }, place, viewedJdUt))
    .sort((a, b) => a.jdUt - b.jdUt);
}

/** At a site, returns the viewpoint that has a clear view of a marker's point on the skyline. */
function getEventViewpoint(markerId, place, jdUt) {
  const site = getPlaceSite(place);
  if (!site) return undefined;
  const { eventViewpointIds } = site;
  const yearOffset = Math.abs(convertJulianDayToEpochYear(jdUt) - site.builtYear);
  const viewpointIds = {
    ...eventViewpointIds,
    ...(yearOffset <= NEAR_BUILT_YEAR_RANGE && eventViewpointIds.nearBuiltYear),
  };
  return getViewpoint(site, viewpointIds[markerId] ?? viewpointIds[parseMarkerId(markerId).event]);
}

function createHorizonCamera(azimuthDeg, altitudeDeg, fovDeg = EVENT_FOV_DEG) {
  return {
    azDeg: azimuthDeg,
    altDeg: Math.max(0, altitudeDeg) + CAMERA_LIFT_FRACTION * fovDeg,
    fovDeg,
  };
}

/** Returns the sky preset that faces the Sun at a season event, with the Sun's markers added. */
export function createSeasonEventPreset(seasonEvent, { place, nowJdUt, markerGroups }) {
  const { season, event, jdUt, azimuthDeg, altitudeDeg } = seasonEvent;
  const markerId = `${season}:${event}`;
  const viewpoint = getEventViewpoint(markerId, place, jdUt);
  const markerIds = new Set([markerId, ...listMarkerIds({ ...markerGroups, sun: true })]);
  return {
    place,
    viewpointId: viewpoint?.id,
    jd: jdUt,
    ...createHorizonCamera(azimuthDeg, applyRefraction(altitudeDeg), viewpoint?.fovDeg),
    markers: createHorizonMarkers([...markerIds], { place, jdUt, nowJdUt }),
  };
}

/** Returns { viewpointId, azDeg, altDeg, fovDeg } facing one marker, or zoomed in on a pair. */
export function createMarkerView([marker, todayMarker], { place, jdUt }) {
  const viewpoint = getEventViewpoint(marker.id, place, jdUt);
  const shiftDeg = todayMarker
    ? normalizeSignedDegrees(todayMarker.azimuthDeg - marker.azimuthDeg)
    : 0;
  const fovDeg = todayMarker
    ? clampValue(5 * Math.abs(shiftDeg), COMPARISON_FOV_DEG, EVENT_FOV_DEG)
    : viewpoint?.fovDeg;
  return {
    viewpointId: viewpoint?.id,
    ...createHorizonCamera(marker.azimuthDeg + shiftDeg / 2, marker.altitudeDeg, fovDeg),
  };
}
