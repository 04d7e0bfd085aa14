import * as v from 'valibot';

import { getSite } from '../content/sites';
import { TIMESTAMP_SCHEMA } from '../services/apiSchemas';
import { PLACE_SCHEMA } from './placeSchema';
import { createUserCollection } from './userCollection';

export const MAX_SAVED_VIEW_COUNT = 200;

const MARKER_SCHEMA = v.looseObject({
  id: v.string(),
  label: v.string(),
  azimuthDeg: v.number(),
  altitudeDeg: v.number(),
  kind: v.string(),
});

const isKnownPlace = (place) => place.source !== 'site' || getSite(place.id) !== undefined;

const SAVED_VIEW_SCHEMA = v.object({
  id: v.string(),
  name: v.string(),
  jd: v.number(),
  place: v.pipe(PLACE_SCHEMA, v.check(isKnownPlace)),
  azDeg: v.number(),
  altDeg: v.number(),
  fovDeg: v.pipe(v.number(), v.gtValue(0)),
  viewpointId: v.nullable(v.string()),
  layers: v.record(v.string(), v.boolean()),
  markers: v.array(MARKER_SCHEMA),
  highlight: v.array(v.string()),
  selectedObjectId: v.nullable(v.string()),
  createdAt: TIMESTAMP_SCHEMA,
});

export function createSavedViewSlice(context) {
  const { storedRecords, saveRecord, deleteRecord } = createUserCollection(context, {
    collectionName: 'savedViews',
    schema: SAVED_VIEW_SCHEMA,
    findRuleError: (view, otherViews) =>
      otherViews.length >= MAX_SAVED_VIEW_COUNT ? 'limitReached' : null,
  });
  return { savedViews: storedRecords, saveView: saveRecord, deleteSavedView: deleteRecord };
}
