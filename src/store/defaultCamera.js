import { getPlaceSite } from '../content/sites';

/** A site opens on its overview. Any other place faces the equator, where the planets pass. */
export function getDefaultCamera(place) {
  const site = getPlaceSite(place);
  if (site) {
    const [{ azDeg, altDeg, fovDeg }] = site.viewpoints;
    return { azDeg, altDeg, fovDeg };
  }
  return { azDeg: place?.lat < 0 ? 0 : 180, altDeg: 27, fovDeg: 90 };
}
