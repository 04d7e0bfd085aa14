import { convertVectorToHorizontal, subtractVectors } from '../astronomy';
import { getSite } from './sites';
import { getViewpoint } from './siteViews';
import { resolveSkyPreset } from './skyPresets';

// The player draws a layer only if the step asks for it, whatever the user's settings.
const PLAYER_LAYERS = {
  milkyWay: true,
  constellationLines: false,
  constellationNames: false,
  starNames: false,
  deepSky: false,
  userConstellations: false,
  ecliptic: false,
  grid: false,
  celestialPole: false,
  sunPath: false,
};

function createLandmarkMarker({ label, position }, eyePosition) {
  const direction = subtractVectors(position, eyePosition);
  return {
    id: `landmark:${label}`,
    kind: 'landmark',
    label,
    hasShortLine: true,
    ...convertVectorToHorizontal(direction),
  };
}

function raiseMarker(marker, altitudeDeg) {
  return altitudeDeg === undefined ? marker : { ...marker, altitudeDeg, hasShortLine: true };
}

/**
 * Returns the sky presets of a story step (docs/content.md). The player moves to `start` and plays
 * on to `end`. `freeView` is `end` with the user's own layers and without the landmark labels,
 * which hold for one viewpoint only.
 */
export function resolveStepPresets({ placeId }, step, nowJdUt) {
  const { viewpointId, markers, highlight, landmarks = [], opening = {} } = step;
  const layers = { ground: true, daylight: true, ...step.layers };
  const playerLayers = { ...PLAYER_LAYERS, ...layers };
  const eyePosition = getViewpoint(getSite(placeId), viewpointId).position;

  function resolvePreset(overrides) {
    const moment = { ...step.moment, ...overrides.moment };
    const camera = { ...step.camera, ...overrides.camera };
    const description = { placeId, viewpointId, moment, camera, markers, highlight, layers };
    return resolveSkyPreset(description, { nowJdUt });
  }

  const freeView = resolvePreset({});
  const horizonMarkers = freeView.markers.map((marker) =>
    raiseMarker(marker, step.markerAltitudeDeg),
  );
  const landmarkMarkers = landmarks.map((landmark) => createLandmarkMarker(landmark, eyePosition));
  return {
    start: { ...resolvePreset(opening), layers: playerLayers },
    end: { ...freeView, layers: playerLayers, markers: [...horizonMarkers, ...landmarkMarkers] },
    freeView,
  };
}
