import * as v from 'valibot';

export const PLACE_SCHEMA = v.object({
  id: v.string(),
  name: v.string(),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  elevationM: v.number(),
  source: v.picklist(['device', 'manual', 'site']),
  timeZone: v.optional(v.string()),
});
