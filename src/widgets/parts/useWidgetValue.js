import { useCallback, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { clampValue } from '../../astronomy/angles';
import { useIsScreenActive } from '../../components/useIsScreenActive';
import {
  createEasedMotion,
  createInertialMotion,
  createPlaybackMotion,
  wrapValue,
} from './valueMotion';

const JUMP_DURATION_SECONDS = 0.7;
// Inertia ends on a whole unit.
const INERTIA_STEP = 1;

function advanceMotion(state, frameSeconds) {
  const { motion } = state;
  if (!motion) return state;
  const elapsedSeconds = Math.min(state.elapsedSeconds + frameSeconds, motion.durationSeconds);
  return {
    value: motion.computeValue(elapsedSeconds),
    motion: elapsedSeconds < motion.durationSeconds ? motion : null,
    elapsedSeconds,
  };
}

/**
 * A number that a finger sets and that can play, ease or move by inertia. It is clamped to
 * [minimum, maximum], or wrapped if `isCyclic`. `unitsPerSecond` is the playback speed.
 * Each action replaces the motion in progress, and no frame runs while the screen is hidden.
 */
export function useWidgetValue({
  initialValue,
  minimum = -Infinity,
  maximum = Infinity,
  unitsPerSecond,
  isCyclic = false,
}) {
  const isScreenActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState({ value: initialValue, motion: null });
  const isMoving = state.motion !== null && isScreenActive;

  const updateState = useCallback(
    (computeNextState) =>
      setState((previousState) => {
        const nextState = computeNextState(previousState);
        const limitValue = isCyclic ? wrapValue : clampValue;
        return { ...nextState, value: limitValue(nextState.value, minimum, maximum) };
      }),
    [isCyclic, minimum, maximum],
  );

  useEffect(() => {
    if (!isMoving) return undefined;
    let previousTimeMs = null;
    let frameId = requestAnimationFrame(function handleFrame(timeMs) {
      const frameSeconds = (timeMs - (previousTimeMs ?? timeMs)) / 1000;
      previousTimeMs = timeMs;
      updateState((previousState) => advanceMotion(previousState, frameSeconds));
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMoving, updateState]);

  /** `update` is a number, or a function of the current value. */
  const setValue = useCallback(
    (update) =>
      updateState(({ value }) => ({
        value: typeof update === 'function' ? update(value) : update,
        motion: null,
      })),
    [updateState],
  );

  const animateTo = useCallback(
    (endValue, durationSeconds = JUMP_DURATION_SECONDS) =>
      updateState(({ value }) => ({
        value: isMotionReduced ? endValue : value,
        motion: isMotionReduced ? null : createEasedMotion(value, endValue, durationSeconds),
        elapsedSeconds: 0,
      })),
    [isMotionReduced, updateState],
  );

  const startInertia = useCallback(
    (velocityPerSecond) =>
      updateState(({ value }) => ({
        value,
        motion: createInertialMotion(value, isMotionReduced ? 0 : velocityPerSecond, INERTIA_STEP),
        elapsedSeconds: 0,
      })),
    [isMotionReduced, updateState],
  );

  const togglePlayback = useCallback(
    () =>
      updateState(({ value, motion }) => ({
        value,
        motion: motion?.isPlayback
          ? null
          : createPlaybackMotion(value, { minimum, maximum, unitsPerSecond, isCyclic }),
        elapsedSeconds: 0,
      })),
    [isCyclic, maximum, minimum, unitsPerSecond, updateState],
  );

  const isPlaying = Boolean(state.motion?.isPlayback);
  return { value: state.value, isPlaying, setValue, animateTo, startInertia, togglePlayback };
}
