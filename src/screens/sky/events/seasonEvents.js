import {
  MINUTES_PER_DAY,
  clampValue,
  convertJulianDayToEpochYear,
  normalizeSignedDegrees,
} from '../../../astronomy';
import { createHorizonMarkers, parseMarkerId } from '../../../content/horizonMarkers';
import { getPlaceSite } from '../../../content/sites';
import { getFacingViewpointId, getViewpoint } from '../../../content/siteViews';
import { findSeasonSunEvent, SEASON_LONGITUDES_DEG } from '../../../content/skyMoments';
import { listMarkerIds } from './markerGroups';

const OPEN_HORIZON_VIEW = { altDeg: 10, fovDeg: 60 };
const COMPARISON_FOV_RANGE_DEG = [20, 60];
// At the gleam itself the disc has no visible area, so a jump lands just inside the day.
const JUMP_OFFSETS_MINUTES = { rise: 2, set: -2 };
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

/** Returns { viewpointId, azDeg, altDeg, fovDeg } with a clear view of a marker on the skyline. */
function createHorizonView({ id: markerId, azimuthDeg }, place, jdUt) {
  const site = getPlaceSite(place);
  if (!site) return { ...OPEN_HORIZON_VIEW, azDeg: azimuthDeg };
  const { nearBuiltYear, ...anyYear } = site.eventViewpointIds;
  const yearOffset = Math.abs(convertJulianDayToEpochYear(jdUt) - site.builtYear);
  const viewpointIds = { ...anyYear, ...(yearOffset <= NEAR_BUILT_YEAR_RANGE && nearBuiltYear) };
  const viewpointId =
    viewpointIds[markerId] ??
    viewpointIds[parseMarkerId(markerId).event] ??
    getFacingViewpointId(azimuthDeg);
  const { altDeg, fovDeg } = getViewpoint(site, viewpointId);
  return { viewpointId, azDeg: azimuthDeg, altDeg, fovDeg };
}

/** Returns the sky preset that faces the Sun at a season event, with the Sun's markers added. */
export function createSeasonEventPreset(seasonEvent, { place, nowJdUt, markerGroups }) {
  const { season, event, outcome, jdUt, azimuthDeg } = seasonEvent;
  const id = `${season}:${event}`;
  const markerIds = new Set([id, ...listMarkerIds({ ...markerGroups, sun: true })]);
  const offsetMinutes = outcome === 'found' ? JUMP_OFFSETS_MINUTES[event] : 0;
  return {
    place,
    jd: jdUt + offsetMinutes / MINUTES_PER_DAY,
    ...createHorizonView({ id, azimuthDeg }, place, jdUt),
    markers: createHorizonMarkers([...markerIds], { place, jdUt, nowJdUt }),
  };
}

/** Returns { viewpointId, azDeg, altDeg, fovDeg } facing one marker, or zoomed in on a pair. */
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
