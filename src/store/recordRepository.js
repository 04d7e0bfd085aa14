import * as v from 'valibot';

const STORAGE_FORMAT_VERSION = 1;

const KEY_PREFIX = 'thuban:';
// A record whose key holds unreadable text continues under that key plus this suffix.
const ALTERNATE_KEY_SUFFIX = '~';

/** Returns the storage entry, [key, text], of a record. */
export function serializeRecord(name, data) {
  return [KEY_PREFIX + name, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data })];
}

function parseRecord(text, schema) {
  const envelopeSchema = v.object({ version: v.literal(STORAGE_FORMAT_VERSION), data: schema });
  return v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), text);
}

/** Reads each key separately, so that one failing row does not hide the others. */
async function loadStoredTexts(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const results = await Promise.allSettled(keys.map((key) => storage.getItem(key)));
  return new Map(keys.map((key, index) => [key, results[index].value]));
}

/**
 * Loads every stored record. `read` and `readAll` return the data as it was at launch.
 * Stored text is replaced or removed only after it has passed a schema, so a corrupt record or one
 * from a newer version stays intact. Writes run in call order, and resolve to true on success;
 * on failure they call `onWriteError` and resolve to false.
 */
export async function openRecordRepository(storage, onWriteError) {
  const loadedTexts = await loadStoredTexts(storage).catch(() => null);
  const storedTexts = loadedTexts ?? new Map();
  const protectedKeys = new Set(storedTexts.keys());
  const unreadableNames = new Set();
  let lastOperation = Promise.resolve();

  function findWritableKey(name) {
    let key = KEY_PREFIX + name;
    while (protectedKeys.has(key)) key += ALTERNATE_KEY_SUFFIX;
    return key;
  }

  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(async () => {
      try {
        if (!loadedTexts) throw new Error('storage.getAllKeys failed, so no key is safe to write');
        await operation();
        return true;
      } catch (error) {
        onWriteError(error);
        return false;
      }
    });
    return lastOperation;
  }

  function readRecord(name, schema) {
    for (let key = KEY_PREFIX + name; storedTexts.has(key); key += ALTERNATE_KEY_SUFFIX) {
      const result = parseRecord(storedTexts.get(key), schema);
      if (result.success) {
        protectedKeys.delete(key);
        return result.output.data;
      }
    }
    if (storedTexts.has(KEY_PREFIX + name)) unreadableNames.add(name);
    return null;
  }

  function readCollection(collection, schema) {
    return [...storedTexts.keys()]
      .map((key) => key.slice(KEY_PREFIX.length))
      .filter((name) => name.startsWith(`${collection}/`) && !name.endsWith(ALTERNATE_KEY_SUFFIX))
      .map((name) => readRecord(name, schema))
      .filter((data) => data !== null);
  }

  function writeRecord(name, data) {
    const [, text] = serializeRecord(name, data);
    return enqueueOperation(() => storage.setItem(findWritableKey(name), text));
  }

  return {
    read: readRecord,
    readAll: readCollection,
    write: writeRecord,
    remove: (name) => enqueueOperation(() => storage.removeItem(findWritableKey(name))),
    hasUnreadableRecords: () => !loadedTexts || unreadableNames.size > 0,
  };
}
