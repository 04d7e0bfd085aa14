// The civil clock of a night, which can change its offset on the way.
import { MINUTES_PER_DAY, computeModulo, findRiseSet } from '../../../astronomy';
import { DAYS_PER_HOUR, computeDurationDays } from '../../../astronomy/night/intervals';
import { getLocalClock, getLocalDateTime, replaceLocalFields } from '../../../utils/localTime';

const MAX_TICK_COUNT = 8;

/** Returns the minutes by which the clocks go forward during the night; negative if back. */
export function computeClockChangeMinutes({ startJdUt, endJdUt, place }) {
  return (
    getLocalClock(endJdUt, place).offsetMinutes - getLocalClock(startJdUt, place).offsetMinutes
  );
}

/** Returns evenly spaced whole hours of the night as { jdUt, hour }, each on its own offset. */
export function listHourTicks(night) {
  const stepHours = Math.ceil(computeDurationDays(night) / DAYS_PER_HOUR / (MAX_TICK_COUNT + 0.5));
  const stepDays = stepHours * DAYS_PER_HOUR;
  const offsetDays = getLocalClock(night.startJdUt, night.place).offsetMinutes / MINUTES_PER_DAY;
  const firstJdUt =
    night.startJdUt + computeModulo(-(night.startJdUt + 0.5 + offsetDays), stepDays);
  const ticks = [];
  for (let jdUt = firstJdUt; jdUt <= night.endJdUt; jdUt += stepDays) {
    ticks.push({ jdUt, hour: getLocalDateTime(jdUt, night.place).hour });
  }
  return ticks;
}

function isOnEveningDate(jdUt, { noonJdUt, place }) {
  return getLocalDateTime(jdUt, place).day === getLocalDateTime(noonJdUt, place).day;
}

/** The Moon rises about 50 minutes later each day, so one date a month has no moonrise. */
export function hasMoonriseOnEveningDate(night) {
  const dateStartJdUt = replaceLocalFields(night.noonJdUt, { hour: 0, minute: 0 }, night.place);
  const { riseJdUt } = findRiseSet('moon', dateStartJdUt, night.place);
  return riseJdUt !== null && isOnEveningDate(riseJdUt, night);
}
