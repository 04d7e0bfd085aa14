import {
  MINUTES_PER_DAY,
  applyRefraction,
  clampValue,
  computeHorizontalPosition,
  convertJulianDayToEpochYear,
  createAstronomicalTime,
  normalizeSignedDegrees,
} from '../../../astronomy';
import { createHorizonMarkers, parseMarkerId } from '../../../content/horizonMarkers';
import { getPlaceSite } from '../../../content/sites';
import { getFacingViewpointId, getViewpoint } from '../../../content/siteViews';
import { findSeasonSunEvent, SEASON_LONGITUDES_DEG } from '../../../content/skyMoments';
import { listMarkerIds } from './markerGroups';

const OPEN_HORIZON_VIEW = { altDeg: 7, fovDeg: 60 };
const COMPARISON_FOV_RANGE_DEG = [20, 60];
// At the gleam itself the disc has no visible area, so a jump lands just inside the day.
const JUMP_OFFSETS_MINUTES = { rise: 2, set: -2 };
// Beyond this many years, the changing tilt moves the Sun out of a narrow sight line.
const NEAR_BUILT_YEAR_RANGE = 500;
// From the centre of the Sun or Moon to just inside its upper limb.
const UPPER_LIMB_OFFSET_DEG = 0.22;
// On a small phone, the viewpoint button covers a marker that is further below the centre.
const MAXIMUM_TILT_FOV_FRACTION = 0.12;

/**
 * Returns the sunrise or sunset of each solstice and equinox of the viewed year, in date order, as
 * { season, event, jdUt, outcome, azimuthDeg, altitudeDeg }.
 */
export function listSeasonEvents(event, place, viewedJdUt) {
  return Object.keys(SEASON_LONGITUDES_DEG)
    .map((season) => findSeasonSunEvent({ season, event }, place, viewedJdUt))
    .sort((a, b) => a.jdUt - b.jdUt);
}

/** Returns the id of the viewpoint that the site's record names for a marker, or undefined. */
function getEventViewpointId(site, markerId, jdUt) {
  const { nearBuiltYear, ...anyYear } = site.eventViewpointIds;
  const yearOffset = Math.abs(convertJulianDayToEpochYear(jdUt) - site.builtYear);
  const viewpointIds = { ...anyYear, ...(yearOffset <= NEAR_BUILT_YEAR_RANGE && nearBuiltYear) };
  return viewpointIds[markerId] ?? viewpointIds[parseMarkerId(markerId).event];
}

/** Returns { viewpointId, azDeg, altDeg, fovDeg, sightLine } facing a marker on the skyline. */
function createHorizonView({ id: markerId, azimuthDeg, altitudeDeg }, place, jdUt) {
  const site = getPlaceSite(place);
  if (!site) return { ...OPEN_HORIZON_VIEW, azDeg: azimuthDeg };
  const eventViewpointId = getEventViewpointId(site, markerId, jdUt);
  const viewpointId = eventViewpointId ?? getFacingViewpointId(azimuthDeg);
  const { altDeg: viewpointAltDeg, fovDeg } = getViewpoint(site, viewpointId);
  const altDeg = Math.min(
    viewpointAltDeg,
    Math.max(altitudeDeg, 0) + MAXIMUM_TILT_FOV_FRACTION * fovDeg,
  );
  // From a named viewpoint, a post or stone in front of the marker is the alignment itself.
  const sightLine = eventViewpointId
    ? null
    : { azDeg: azimuthDeg, altDeg: altitudeDeg + UPPER_LIMB_OFFSET_DEG };
  return { viewpointId, azDeg: azimuthDeg, altDeg, fovDeg, sightLine };
}

function computeSunSightLine(jdUt, place) {
  const sun = computeHorizontalPosition('sun', createAstronomicalTime(jdUt), place);
  return {
    azDeg: sun.azimuthDeg,
    altDeg: applyRefraction(sun.altitudeDeg + UPPER_LIMB_OFFSET_DEG),
  };
}

/** Returns the sky preset that faces the Sun at a season event, with the Sun's markers added. */
export function createSeasonEventPreset(seasonEvent, { place, nowJdUt, markerGroups }) {
  const { season, event, outcome, jdUt } = seasonEvent;
  const id = `${season}:${event}`;
  const markerIds = new Set([id, ...listMarkerIds({ ...markerGroups, sun: true })]);
  const offsetMinutes = outcome === 'found' ? JUMP_OFFSETS_MINUTES[event] : 0;
  const jumpJdUt = jdUt + offsetMinutes / MINUTES_PER_DAY;
  return {
    place,
    jd: jumpJdUt,
    ...createHorizonView({ ...seasonEvent, id }, place, jdUt),
    sightLine: computeSunSightLine(jumpJdUt, place),
    markers: createHorizonMarkers([...markerIds], { place, jdUt, nowJdUt }),
  };
}

/** Returns true if an event preset looks away from the subject of its viewpoint. */
export function isFacingAwayFromMonument({ place, viewpointId, azDeg }) {
  const site = getPlaceSite(place);
  if (!site) return false;
  return Math.abs(normalizeSignedDegrees(azDeg - getViewpoint(site, viewpointId).azDeg)) > 90;
}

/** Returns the fields of createHorizonView, facing one marker, or zoomed in on a pair. */
export function createMarkerView([marker, todayMarker], { place, jdUt }) {
  const view = createHorizonView(marker, place, jdUt);
  if (!todayMarker) return view;
  const shiftDeg = normalizeSignedDegrees(todayMarker.azimuthDeg - marker.azimuthDeg);
  return {
    ...view,
    azDeg: marker.azimuthDeg + shiftDeg / 2,
    altDeg: marker.altitudeDeg,
    fovDeg: clampValue(5 * Math.abs(shiftDeg), ...COMPARISON_FOV_RANGE_DEG),
  };
}
