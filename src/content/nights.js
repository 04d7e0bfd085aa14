import { resolveSkyPreset } from './skyPresets';

// In display order: the free night, then the others by date.
const NIGHTS = [
  require('./nights/jupiter-saturn.json'),
  require('./nights/five-planets.json'),
  require('./nights/assyrian-eclipse.json'),
  require('./nights/thales-eclipse.json'),
  require('./nights/venus-jupiter.json'),
  require('./nights/supernova-1006.json'),
  require('./nights/supernova-1054.json'),
  require('./nights/columbus-eclipse.json'),
  require('./nights/tycho-star.json'),
  require('./nights/kepler-star.json'),
  require('./nights/great-conjunction.json'),
];

// An eclipse or a daytime star needs the daylight, whatever the user's settings.
const NIGHT_LAYERS = { ground: true, daylight: true };

export function getNights() {
  return NIGHTS;
}

export function getNight(nightId) {
  return NIGHTS.find(({ id }) => id === nightId);
}

/** Returns the sky preset of one of `night.views`. A view with a `placeId` is seen from that site. */
export function resolveNightPreset(night, view) {
  const { placeId, viewpointId, moment, camera, highlight } = view;
  const location = placeId ? { placeId, viewpointId } : { place: night.place };
  const description = { ...location, moment, camera, highlight, layers: NIGHT_LAYERS };
  return { ...resolveSkyPreset(description), nightId: night.id };
}
