import { useEffect, useState } from 'react';

import { triggerSelectionHaptic } from '../../../components/haptics';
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
export function useRestingObjectId(controller) {
  const centerObjectId = useFrameValue(controller, findNameableObjectId, PICK_INTERVAL_MS);
  const [restingObjectId, setRestingObjectId] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setRestingObjectId(centerObjectId), DWELL_MS);
    return () => clearTimeout(timeoutId);
  }, [centerObjectId]);

  useEffect(() => {
    if (restingObjectId) triggerSelectionHaptic();
  }, [restingObjectId]);

  return restingObjectId;
}
