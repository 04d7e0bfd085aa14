import { useChangeHaptic } from '../../../components/useChangeHaptic';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { getSkyObject } from '../../../content/skyObjects';
import { findCenterObjectId } from '../../../scene/picking';
import { useFrameValue } from '../../../scene/useFrameValue';

const PICK_INTERVAL_MS = 100;
// An object that the reticle only sweeps across is not named.
const DWELL_MS = 180;

/** A star that has no name stands for its constellation. */
function findNameableObjectId(frame) {
  const objectId = findCenterObjectId(frame);
  if (!objectId) return null;
  const { kind, record } = getSkyObject(objectId);
  return kind === 'star' && !record.name ? `constellation:${record.constellationId}` : objectId;
}

/** Returns the id of the object on which the reticle rests, or null. Each new one gives a haptic. */
export function useReticleObjectId(controller) {
  const centerObjectId = useFrameValue(controller, findNameableObjectId, PICK_INTERVAL_MS);
  const objectId = useDebouncedValue(centerObjectId, DWELL_MS, null);
  useChangeHaptic(objectId ?? undefined);
  return objectId === centerObjectId ? objectId : null;
}
