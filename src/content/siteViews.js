import { getLocalDateTime } from '../utils/localTime';
import { getSite } from './sites';

/** Returns the site record of `place`, or undefined if `place` is not a site. */
export function getPlaceSite(place) {
  return place?.source === 'site' ? getSite(place.id) : undefined;
}

/** Returns the viewpoint `viewpointId` of `site`, or its overview if it has no such viewpoint. */
export function getViewpoint(site, viewpointId) {
  return site.viewpoints.find(({ id }) => id === viewpointId) ?? site.viewpoints[0];
}

/** Returns the calendar years from `jdUt` to the site's building year, or 0 from that year on. */
export function countYearsUntilBuilt(site, jdUt) {
  return Math.max(0, site.builtYear - getLocalDateTime(jdUt, site).year);
}
