import { applyRefraction } from '../astronomy';
import { getSkyObject } from './skyObjects';

const FIELDS_OF_VIEW_DEG = { sun: 60, moon: 50, planet: 60, shower: 90, constellation: 85 };
const PAIRING_FIELD_OF_VIEW_DEG = 35;
const ECLIPSE_FIELD_OF_VIEW_DEG = 6;

/**
 * Returns the preset that centres and selects the first of `objectIds` at `view`, from the home
 * place. An eclipse, which has an `extent`, and a pairing are shown closer.
 */
export function createSightPreset({ objectIds, view, extent }) {
  const altDeg = applyRefraction(view.altitudeDeg);
  const wideFovDeg =
    objectIds.length > 1
      ? PAIRING_FIELD_OF_VIEW_DEG
      : FIELDS_OF_VIEW_DEG[getSkyObject(objectIds[0]).kind];
  return {
    jd: view.jdUt,
    azDeg: view.azimuthDeg,
    altDeg,
    fovDeg: extent ? ECLIPSE_FIELD_OF_VIEW_DEG : wideFovDeg,
    sightLine: { azDeg: view.azimuthDeg, altDeg },
    selectedObjectId: objectIds[0],
    highlight: objectIds.slice(1),
    layers: altDeg < 0 ? { ground: false } : {},
  };
}
