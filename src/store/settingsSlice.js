import * as v from 'valibot';

import { resolveStoredPlace } from '../content/sites';
import { isPlaceLocked } from './accessPolicy';
import { PLACE_SCHEMA } from './placeSchema';

export const MAGNITUDE_LIMIT_RANGE = { minimum: 4, maximum: 6.5 };

const createFlagSchema = (defaultValue) => v.optional(v.boolean(), defaultValue);

const LAYERS_SCHEMA = v.object({
  constellationLines: createFlagSchema(true),
  constellationNames: createFlagSchema(true),
  starNames: createFlagSchema(true),
  milkyWay: createFlagSchema(true),
  deepSky: createFlagSchema(true),
  userConstellations: createFlagSchema(true),
  ecliptic: createFlagSchema(false),
  grid: createFlagSchema(false),
  celestialPole: createFlagSchema(false),
  daylight: createFlagSchema(true),
  ground: createFlagSchema(true),
  sunPath: createFlagSchema(false),
});

const MAGNITUDE_LIMIT_SCHEMA = v.pipe(
  v.number(),
  v.minValue(MAGNITUDE_LIMIT_RANGE.minimum),
  v.maxValue(MAGNITUDE_LIMIT_RANGE.maximum),
);

const SETTINGS_SCHEMA = v.object({
  redMode: createFlagSchema(false),
  magLimit: v.optional(MAGNITUDE_LIMIT_SCHEMA, 6),
  place: v.nullish(PLACE_SCHEMA, null),
  headingOffsetDeg: v.optional(v.number(), 0),
  hasSeenDriftHint: createFlagSchema(false),
  layers: v.optional(LAYERS_SCHEMA, {}),
});

export function createSettingsSlice({ set, get, records }) {
  const storedSettings = records.read('settings', SETTINGS_SCHEMA) ?? v.parse(SETTINGS_SCHEMA, {});
  return {
    settings: { ...storedSettings, place: resolveStoredPlace(storedSettings.place) },

    /** Throws a ValiError rather than store a value that the next launch could not read. */
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      const record = v.parse(SETTINGS_SCHEMA, settings);
      set({ settings });
      return records.write('settings', record);
    },

    /** The user's choice also ends a preset's override of that layer. */
    setLayerVisibility(layerName, isVisible) {
      const { settings, updateSettings } = get();
      const layerOverrides = { ...get().layerOverrides };
      delete layerOverrides[layerName];
      set({ layerOverrides });
      return updateSettings({ layers: { ...settings.layers, [layerName]: isVisible } });
    },

    setHomePlace(place) {
      if (isPlaceLocked(place, get().entitlement)) return;
      get().updateSettings({ place });
      get().returnHome();
    },
  };
}
