import { MINUTES_PER_DAY } from '../astronomy';
import { computeEasedFraction } from '../utils/easing';
import { getLocalDateTime, getYearStartJdUt } from '../utils/localTime';
import { interpolateTime } from '../utils/timeTravel';
import { getEarliestYear } from './accessPolicy';
import { selectViewedPlace } from './selectors';

const SHORT_TRANSITION = { maxDays: 0.1, durationMs: 350 };
const TRANSITION_DURATION_MS = 1100;
// A stalled frame does not make playback skip ahead.
const MAX_FRAME_DURATION_MS = 250;

const DAYS_PER_SECOND = { minute: 2 / MINUTES_PER_DAY, hour: 0.5 / 24, day: 4 };
const YEARS_PER_SECOND = { year: 3, century: 250 };

/** Returns `advancePlayback(elapsedSeconds)`, which sets the time relative to `state.jdUt`. */
function createPlaybackRun(state) {
  const { stepUnit, direction } = state.playback;
  const startYear = getLocalDateTime(state.jdUt, selectViewedPlace(state)).year;
  const rate = direction * (YEARS_PER_SECOND[stepUnit] ?? DAYS_PER_SECOND[stepUnit]);
  const isContinuous = stepUnit === 'minute' || stepUnit === 'hour';
  let appliedOffset = 0;

  return function advancePlayback(elapsedSeconds) {
    // Whole days and years keep the time of night, so the sky does not flash.
    const offset = isContinuous ? rate * elapsedSeconds : Math.trunc(rate * elapsedSeconds);
    if (offset === appliedOffset) return;
    appliedOffset = offset;
    if (stepUnit in YEARS_PER_SECOND) state.setYear(startYear + offset, { isPlayback: true });
    else state.setTime(state.jdUt + offset, { isPlayback: true });
  };
}

function createTransitionRun(store, isMotionReduced) {
  const { timeTransition, entitlement } = store.getState();
  const place = selectViewedPlace(store.getState());
  // The season takes its own path, which can overshoot either end by up to half a year.
  const earliestJdUt = getYearStartJdUt(getEarliestYear(entitlement), place);
  const { startJdUt, endJdUt } = timeTransition;
  const isShort = Math.abs(endJdUt - startJdUt) < SHORT_TRANSITION.maxDays;
  const durationMs =
    timeTransition.durationMs ?? (isShort ? SHORT_TRANSITION.durationMs : TRANSITION_DURATION_MS);

  return function advanceTransition(elapsedSeconds) {
    const fraction = (elapsedSeconds * 1000) / durationMs;
    if (isMotionReduced || fraction >= 1) {
      store.setState({ jdUt: endJdUt, timeTransition: null });
    } else {
      const jdUt = interpolateTime(startJdUt, endJdUt, computeEasedFraction(fraction));
      store.setState({ jdUt: Math.max(jdUt, earliestJdUt) });
    }
  };
}

const selectAnimation = ({ timeTransition, playback }) =>
  timeTransition ?? (playback.isPlaying ? playback : null);

/**
 * Writes `jdUt` on each animation frame of a transition or of playback, and requests no frame
 * otherwise. Returns the function that stops it.
 */
export function startTimeDriver(store, { isMotionReduced }) {
  let currentAnimation = null;
  let frameId = null;

  function runAnimation(animation, advanceAnimation) {
    let elapsedMs = 0;
    let previousTimestampMs = null;

    function handleFrame(timestampMs) {
      const frameDurationMs = timestampMs - (previousTimestampMs ?? timestampMs);
      elapsedMs += Math.min(frameDurationMs, MAX_FRAME_DURATION_MS);
      previousTimestampMs = timestampMs;
      advanceAnimation(elapsedMs / 1000);
      if (currentAnimation === animation) frameId = requestAnimationFrame(handleFrame);
    }
    frameId = requestAnimationFrame(handleFrame);
  }

  function handleStateChange(state) {
    const animation = selectAnimation(state);
    if (animation === currentAnimation) return;
    currentAnimation = animation;
    cancelAnimationFrame(frameId);
    if (state.timeTransition) runAnimation(animation, createTransitionRun(store, isMotionReduced));
    else if (animation) runAnimation(animation, createPlaybackRun(state));
  }

  handleStateChange(store.getState());
  const unsubscribe = store.subscribe(handleStateChange);
  return () => {
    unsubscribe();
    cancelAnimationFrame(frameId);
  };
}
