import {
  TROPICAL_YEAR_DAYS,
  convertJulianDayToEpochYear,
  createAstronomicalTimeFromTt,
  findSolarLongitude,
} from '../../../astronomy';
import { computeTransitAltitude } from '../../../astronomy/diurnalCircle';
import {
  DAYS_PER_HOUR,
  containsTime,
  intersectIntervals,
  sumDurationDays,
} from '../../../astronomy/night/intervals';
import {
  NAUTICAL_TWILIGHT_ALTITUDE_DEG,
  getNearestNightIndex,
} from '../../../astronomy/night/night';
import {
  MIN_ALTITUDE_DEG,
  findIntervalsAbove,
  findViewing,
} from '../../../astronomy/night/viewing';
import { createStarTrack } from '../../../astronomy/tracks';
import { getMeteorShowers } from '../../../content/meteorShowers';
import { formatTwoDigits } from '../../../utils/formatTime';
import { getLocalDateTime } from '../../../utils/localTime';

const PRECESSION_DEG_PER_YEAR = 0.01397;
// The rate goes with the sine of the radiant's altitude, so here it is a third of the ZHR.
const LOW_RADIANT_DEG = 20;
const BRIGHT_MOON_FRACTION = 0.35;
const MIN_MOONLESS_DAYS = 1.5 * DAYS_PER_HOUR;

/** Returns the date of the night's evening as 'MM-DD', which sorts like the showers' dates. */
function formatMonthDay(night) {
  const { month, day } = getLocalDateTime(night.noonJdUt, night.place);
  return `${formatTwoDigits(month)}-${formatTwoDigits(day)}`;
}

function isShowerActive({ startMD, endMD }, monthDay) {
  return startMD <= endMD
    ? monthDay >= startMD && monthDay <= endMD
    : monthDay >= startMD || monthDay <= endMD;
}

/** Returns the showers whose radiant culminates above MIN_ALTITUDE_DEG at `place`. */
export function listObservableShowers(place) {
  return getMeteorShowers().filter(
    ({ radiantDec }) => computeTransitAltitude(radiantDec, place.lat) > MIN_ALTITUDE_DEG,
  );
}

/** Returns the solar longitude of the shower's peak in degrees, from the equinox of `jdUt`. */
export function computePeakLongitude(shower, jdUt) {
  const elapsedYears = convertJulianDayToEpochYear(jdUt) - 2000;
  return shower.peakSolarLongitudeDeg + PRECESSION_DEG_PER_YEAR * elapsedYears;
}

export function findShowerPeak(shower, nearJdUt) {
  const jdTt = findSolarLongitude(computePeakLongitude(shower, nearJdUt), nearJdUt);
  return createAstronomicalTimeFromTt(jdTt).jdUt;
}

/** Returns { id, track, visibleIntervals, bestView } for the shower's radiant. */
export function computeNightRadiant(shower, night) {
  const radiant = { raJ2000: shower.radiantRa, decJ2000: shower.radiantDec };
  const track = createStarTrack(radiant, night.midnightJdUt, night.place);
  return {
    id: `shower:${shower.id}`,
    track,
    ...findViewing(track, night, NAUTICAL_TWILIGHT_ALTITUDE_DEG),
  };
}

/** True if a bright Moon covers most of the radiant's best hours, and leaves few without it. */
function hasMoonInterference({ track, visibleIntervals, bestView }, night, moon) {
  if (moon.illuminatedFraction < BRIGHT_MOON_FRACTION) return false;
  const bestIntervals = intersectIntervals(
    visibleIntervals,
    findIntervalsAbove(track, bestView.altitudeDeg / 2, night),
  );
  const moonlitDays = sumDurationDays(intersectIntervals(bestIntervals, moon.upIntervals));
  return sumDurationDays(bestIntervals) - moonlitDays < Math.min(moonlitDays, MIN_MOONLESS_DAYS);
}

/** Returns some of 'belowHorizon', 'brightSky', 'lowRadiant' and 'moonlight'; none is ideal. */
function listLimitations(radiant, night, moon) {
  const { altitudeDeg } = radiant.bestView;
  if (altitudeDeg < 0) return ['belowHorizon'];
  if (radiant.visibleIntervals.length === 0) {
    const isEverHigh = findIntervalsAbove(radiant.track, LOW_RADIANT_DEG, night).length > 0;
    const isUpOnlyByDay = !containsTime(night, radiant.bestView.jdUt);
    return [isEverHigh || isUpOnlyByDay || night.isMidnightSun ? 'brightSky' : 'lowRadiant'];
  }
  return [
    ...(altitudeDeg < LOW_RADIANT_DEG ? ['lowRadiant'] : []),
    ...(hasMoonInterference(radiant, night, moon) ? ['moonlight'] : []),
  ];
}

function computeRank({ zhr, nightsUntilPeak, visibleIntervals }) {
  return visibleIntervals.length === 0 ? 0 : zhr / (1 + Math.abs(nightsUntilPeak));
}

/**
 * Returns the showers active on the night's date, most promising first. Each has the fields of
 * computeNightRadiant, and `name`, `zhr`, `peakJdUt`, `nightsUntilPeak` and `limitations`.
 */
export function listActiveShowers(night, moon) {
  const { midnightJdUt, place } = night;
  const monthDay = formatMonthDay(night);
  return getMeteorShowers()
    .filter((shower) => isShowerActive(shower, monthDay))
    .map((shower) => {
      const radiant = computeNightRadiant(shower, night);
      const peakJdUt = findShowerPeak(shower, midnightJdUt);
      return {
        ...radiant,
        name: shower.name,
        zhr: shower.zhr,
        peakJdUt,
        nightsUntilPeak:
          getNearestNightIndex(peakJdUt, place) - getNearestNightIndex(midnightJdUt, place),
        limitations: listLimitations(radiant, night, moon),
      };
    })
    .sort((a, b) => computeRank(b) - computeRank(a));
}

/** Returns { shower, peakJdUt } for the next shower to start that can be seen from the place. */
export function findNextShower(night) {
  const monthDay = formatMonthDay(night);
  const showers = listObservableShowers(night.place).sort((a, b) =>
    a.startMD < b.startMD ? -1 : 1,
  );
  const shower = showers.find(({ startMD }) => startMD > monthDay) ?? showers[0];
  const nearestJdUt = findShowerPeak(shower, night.midnightJdUt);
  const isPast = nearestJdUt < night.noonJdUt;
  return {
    shower,
    peakJdUt: isPast ? findShowerPeak(shower, nearestJdUt + TROPICAL_YEAR_DAYS) : nearestJdUt,
  };
}
