import { getSite } from '../content/sites';
import { getYearStartJdUt } from '../utils/localTime';

// Astronomical years: 3000 BC and 15,000 BC.
export const FREE_START_YEAR = -2999;
export const PRO_START_YEAR = -14999;

/** `item` is a site, story, night or lesson: anything with a `pro` flag. */
export function isItemLocked(item, entitlement) {
  return item.pro && !entitlement.pro;
}

export function isPlaceLocked(place, entitlement) {
  return place.source === 'site' && isItemLocked(getSite(place.id), entitlement);
}

export function getEarliestYear(entitlement) {
  return entitlement.pro ? PRO_START_YEAR : FREE_START_YEAR;
}

export function isSkyLocked(jdUt, place, entitlement) {
  const isTimeLocked = !entitlement.pro && jdUt < getYearStartJdUt(FREE_START_YEAR, place);
  return isTimeLocked || isPlaceLocked(place, entitlement);
}
