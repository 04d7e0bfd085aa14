import { clampValue, convertUnixMsToJulianDay, findRiseSet } from '../astronomy';
import { getLocalDateTime, getYearStartJdUt } from '../utils/localTime';
import { createSeasonAnchor, findSeasonTime, shiftTime } from '../utils/timeTravel';
import { getEarliestYear, PRO_START_YEAR } from './accessPolicy';
import { selectTargetJdUt, selectViewedPlace } from './selectors';

const EVENT_PLAYBACK_DAYS = 1;
const YEARS_PER_CENTURY = 100;

/** The sky's time. Every change passes through `applyTime`, which enforces the allowed range. */
export function createTimeSlice({ set, get, services }) {
  const getNowJdUt = () => convertUnixMsToJulianDay(services.clock.getNowMs());
  let nightEndCache = null;

  /** The next sunrise at `place`, or 24 hours from now if none comes sooner. */
  function getNightEndJdUt(place) {
    const nowJdUt = getNowJdUt();
    if (nightEndCache?.place !== place || nowJdUt > nightEndCache.expiryJdUt) {
      const endJdUt = findRiseSet('sun', nowJdUt, place).riseJdUt ?? nowJdUt + 1;
      nightEndCache = { place, endJdUt, expiryJdUt: Math.min(endJdUt, nowJdUt + 1 / 24) };
    }
    return nightEndCache.endJdUt;
  }

  function limitTime(requestedJdUt, seasonAnchor) {
    const { entitlement, eventJdUt } = get();
    const place = selectViewedPlace(get());
    const earliestYear = getEarliestYear(entitlement);
    const earliestJdUt = getYearStartJdUt(earliestYear, place);
    if (requestedJdUt < earliestJdUt) {
      return {
        jdUt: seasonAnchor ? findSeasonTime(seasonAnchor, earliestYear, place) : earliestJdUt,
        reachedTimeLimit: entitlement.pro ? 'earliest' : 'free',
      };
    }
    const eventEndJdUt = eventJdUt === null ? -Infinity : eventJdUt + EVENT_PLAYBACK_DAYS;
    const latestJdUt = Math.max(getNightEndJdUt(place), eventEndJdUt);
    if (requestedJdUt > latestJdUt) return { jdUt: latestJdUt, reachedTimeLimit: 'latest' };
    return { jdUt: requestedJdUt, reachedTimeLimit: null };
  }

  function createMotionState(endJdUt, isAnimated, durationMs) {
    return isAnimated && endJdUt !== get().jdUt
      ? { timeTransition: { startJdUt: get().jdUt, endJdUt, durationMs } }
      : { timeTransition: null, jdUt: endJdUt };
  }

  function applyTime(requestedJdUt, options = {}) {
    const { isAnimated, durationMs, isPlayback, seasonAnchor = null } = options;
    const { jdUt, reachedTimeLimit } = limitTime(requestedJdUt, seasonAnchor);
    if (!isPlayback || reachedTimeLimit) get().pausePlayback();
    set({
      ...createMotionState(jdUt, isAnimated, durationMs),
      isLive: false,
      reachedTimeLimit,
      requestedJdUt,
      seasonAnchor,
    });
  }

  return {
    jdUt: getNowJdUt(),
    isLive: true,
    /** { startJdUt, endJdUt, durationMs? } while the time driver eases `jdUt`. */
    timeTransition: null,
    /** `stepUnit` is one of STEP_UNITS; `direction` is 1 (forward) or -1. */
    playback: { isPlaying: false, stepUnit: 'hour', direction: 1 },
    /** 'free', 'earliest' or 'latest' if the last change was stopped by that end of the range. */
    reachedTimeLimit: null,
    /** The last requested time, before it was limited. A purchase continues to it. */
    requestedJdUt: null,
    /** The time of the last preset. It can be later than tonight, and extends the range. */
    eventJdUt: null,
    /** Kept across consecutive year changes, so that rounding to whole days does not accumulate. */
    seasonAnchor: null,

    getNowJdUt,
    setTime: applyTime,
    travelToTime: (jdUt) => applyTime(jdUt, { isAnimated: true }),
    dismissTimeLimit: () => set({ reachedTimeLimit: null }),

    openEventTime(jdUt, options) {
      set({ eventJdUt: jdUt > getNowJdUt() ? jdUt : null });
      applyTime(jdUt, options);
    },

    /** Moves to the astronomical `year`, at the same season and time of night. */
    setYear(year, options) {
      const state = get();
      const place = selectViewedPlace(state);
      const seasonAnchor = state.seasonAnchor ?? createSeasonAnchor(selectTargetJdUt(state), place);
      // One year outside the range reports the limit, and keeps the search within the ephemeris.
      const nextYear = getLocalDateTime(getNowJdUt(), place).year + 1;
      const searchYear = clampValue(year, PRO_START_YEAR - 1, nextYear);
      applyTime(findSeasonTime(seasonAnchor, searchYear, place), { ...options, seasonAnchor });
    },

    stepTime(direction) {
      const state = get();
      const place = selectViewedPlace(state);
      const jdUt = selectTargetJdUt(state);
      const { stepUnit } = state.playback;
      if (stepUnit === 'century') {
        const year = getLocalDateTime(jdUt, place).year + direction * YEARS_PER_CENTURY;
        state.setYear(year, { isAnimated: true });
      } else {
        state.travelToTime(shiftTime(jdUt, stepUnit, direction, place));
      }
    },

    returnToNow({ isAnimated = true } = {}) {
      get().pausePlayback();
      set({
        ...createMotionState(getNowJdUt(), isAnimated),
        isLive: true,
        reachedTimeLimit: null,
        eventJdUt: null,
        seasonAnchor: null,
      });
    },

    /** Advances a live sky to the clock's time. */
    refreshLiveTime() {
      if (get().isLive && !get().timeTransition) set({ jdUt: getNowJdUt() });
    },

    setStepUnit: (stepUnit) => set({ playback: { ...get().playback, stepUnit } }),

    startPlayback(direction) {
      set({
        ...createMotionState(selectTargetJdUt(get()), false),
        isLive: false,
        playback: { ...get().playback, isPlaying: true, direction },
      });
    },

    pausePlayback() {
      const { playback } = get();
      if (playback.isPlaying) set({ playback: { ...playback, isPlaying: false } });
    },
  };
}
