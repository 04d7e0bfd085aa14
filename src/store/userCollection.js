import * as v from 'valibot';

import { findNameError, normalizeName } from '../utils/recordName';

/** A form creates the id when it opens, so a repeated submission writes the same record. */
export function createRecordId(clock) {
  return `${Math.round(clock.getNowMs()).toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}

function compareNewestFirst(first, second) {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

/**
 * A list of named records, newest first, in the state key and the storage collection
 * `collectionName`. Changes run one at a time and reach the state only after storage has accepted
 * them, so `findRuleError(record, otherRecords)` always sees what is stored.
 */
export function createUserCollection(
  { set, get, services, records },
  { collectionName, schema, findRuleError },
) {
  const listOtherRecords = (id) => get()[collectionName].filter((record) => record.id !== id);
  let lastChange = Promise.resolve();

  function enqueueChange(applyChange) {
    lastChange = lastChange.then(applyChange, applyChange);
    return lastChange;
  }

  async function writeRecord(fields) {
    const nowIso = new Date(services.clock.getNowMs()).toISOString();
    const createdAt = get()[collectionName].find(({ id }) => id === fields.id)?.createdAt ?? nowIso;
    const draft = { ...fields, name: normalizeName(fields.name), createdAt, updatedAt: nowIso };
    const otherRecords = listOtherRecords(draft.id);
    const errorCode = findRuleError(draft, otherRecords) ?? findNameError(draft.name);
    if (errorCode) return errorCode;

    // Throws a ValiError rather than store a record that the next launch could not read.
    const record = v.parse(schema, draft);
    if (!(await records.write(`${collectionName}/${record.id}`, record))) return 'writeFailed';
    set({ [collectionName]: [record, ...otherRecords].sort(compareNewestFirst) });
    return null;
  }

  async function removeRecord(id) {
    const isRemoved = await records.remove(`${collectionName}/${id}`);
    if (isRemoved) set({ [collectionName]: listOtherRecords(id) });
    return isRemoved;
  }

  return {
    storedRecords: records.readAll(collectionName, schema).sort(compareNewestFirst),
    /** Creates or replaces the record `fields.id`. Resolves to an error code, or to null. */
    saveRecord: (fields) => enqueueChange(() => writeRecord(fields)),
    /** Resolves to false if storage refused; the record then remains. */
    deleteRecord: (id) => enqueueChange(() => removeRecord(id)),
  };
}
