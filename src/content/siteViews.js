import { i18n } from '../localization/i18n';
import { convertJulianDayToEpochYear } from '../astronomy';
import { getLocalDateTime } from '../utils/localTime';
import { computeArcPoint } from './monuments/paths';

const FACING_ID_PATTERN = /^facing:(\d+)$/;

// The scene asks on every frame and compares positions by identity.
const facingViewpoints = {};

/** Returns the id of the viewpoint from which the monument stands beside `azimuthDeg`. */
export function getFacingViewpointId(azimuthDeg) {
  return `facing:${Math.round(azimuthDeg)}`;
}

function createFacingViewpoint(site, azDeg) {
  const { centre, distanceM, eyeHeightM, offsetDeg, altDeg, fovDeg } = site.eventOrbit;
  const [eastM, northM] = computeArcPoint(-distanceM, azDeg + offsetDeg);
  const octantIndex = Math.round((azDeg + offsetDeg + 180) / 45) % 8;
  return {
    id: getFacingViewpointId(azDeg),
    name: i18n.t(`events:facingViewpoints.${octantIndex}`),
    position: [centre[0] + eastM, centre[1] + northM, eyeHeightM],
    azDeg,
    altDeg,
    fovDeg,
  };
}

/** Returns the viewpoint `viewpointId` of `site`, or its first if it has no such viewpoint. */
export function getViewpoint(site, viewpointId) {
  const facingMatch = FACING_ID_PATTERN.exec(viewpointId);
  if (!facingMatch) {
    return site.viewpoints.find(({ id }) => id === viewpointId) ?? site.viewpoints[0];
  }
  const key = `${site.id}/${viewpointId}`;
  facingViewpoints[key] ??= createFacingViewpoint(site, Number(facingMatch[1]));
  return facingViewpoints[key];
}

/** Returns the calendar years from `jdUt` to the site's building year, or 0 from that year on. */
export function countYearsUntilBuilt(site, jdUt) {
  // The scene calls this in every frame, and the local calendar is needed only near the boundary.
  if (convertJulianDayToEpochYear(jdUt) > site.builtYear + 1) return 0;
  return Math.max(0, site.builtYear - getLocalDateTime(jdUt, site).year);
}
