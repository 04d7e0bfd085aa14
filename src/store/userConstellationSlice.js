import * as v from 'valibot';

import { getStar } from '../content/stars';
import { TIMESTAMP_SCHEMA } from '../services/apiSchemas';
import { computeNameKey } from '../utils/recordName';
import { createUserCollection } from './userCollection';

export const MAX_LINE_COUNT = 50;

// Every Hipparcos number is below this.
const HIP_RADIX = 2 ** 17;

/** Returns the same number for both directions of a line. */
export function computeLineKey({ hipA, hipB }) {
  return hipA < hipB ? hipA * HIP_RADIX + hipB : hipB * HIP_RADIX + hipA;
}

const isValidLine = (line) => getStar(line?.hipA) && getStar(line.hipB) && line.hipA !== line.hipB;

// One predicate instead of a schema per line, because a launch can validate 10,000 lines.
function isValidLineList(lines) {
  return (
    Array.isArray(lines) &&
    lines.length >= 1 &&
    lines.length <= MAX_LINE_COUNT &&
    lines.every(isValidLine) &&
    new Set(lines.map(computeLineKey)).size === lines.length
  );
}

const USER_CONSTELLATION_SCHEMA = v.object({
  id: v.string(),
  name: v.string(),
  lines: v.custom(
    isValidLineList,
    `lines must be 1 to ${MAX_LINE_COUNT} distinct pairs of different catalogue stars`,
  ),
  rotationDeg: v.optional(v.number(), 0),
  createdAt: TIMESTAMP_SCHEMA,
  updatedAt: TIMESTAMP_SCHEMA,
});

function findRuleError({ name, lines }, otherConstellations) {
  if (lines.length === 0) return 'linesEmpty';
  const nameKey = computeNameKey(name);
  const isNameTaken = otherConstellations.some((other) => computeNameKey(other.name) === nameKey);
  return isNameTaken ? 'nameTaken' : null;
}

export function createUserConstellationSlice(context) {
  const { storedRecords, saveRecord, deleteRecord } = createUserCollection(context, {
    collectionName: 'userConstellations',
    schema: USER_CONSTELLATION_SCHEMA,
    findRuleError,
  });
  return {
    userConstellations: storedRecords,
    saveUserConstellation: saveRecord,
    deleteUserConstellation: deleteRecord,
  };
}
