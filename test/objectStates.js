import { applyRefraction, createAstronomicalTime } from '../src/astronomy';
import { resolveMoment } from '../src/content/skyMoments';
import { computeObjectState } from '../src/content/skyObjects';

/** Returns the state of `objectId` at a moment (docs/content.md), with jdUt and apparentAltitudeDeg. */
export function computeStateAtMoment(objectId, moment, place) {
  const { jdUt } = resolveMoment({ objectId, ...moment }, place);
  const state = computeObjectState(objectId, createAstronomicalTime(jdUt), place);
  return { ...state, jdUt, apparentAltitudeDeg: applyRefraction(state.altitudeDeg) };
}
