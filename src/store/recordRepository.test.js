import * as v from 'valibot';

import { createMemoryStorage } from '../../test/storeServices';
import { openRecordRepository } from './recordRepository';

const SCHEMA = v.object({ count: v.number() });
const VALID_TEXT = '{"version":1,"data":{"count":1}}';

async function readAfterRestart(storage, name) {
  return (await openRecordRepository(storage, jest.fn())).read(name, SCHEMA);
}

test('a written record is read after a restart', async () => {
  const storage = createMemoryStorage();
  const records = await openRecordRepository(storage, jest.fn());
  await records.write('counter', { count: 3 });
  expect(await readAfterRestart(storage, 'counter')).toEqual({ count: 3 });
});

describe.each([
  ['truncated', '{"version":1,"da'],
  ['invalid', '{"version":1,"data":{"count":"many"}}'],
  ['newer', '{"version":2,"data":{"count":1}}'],
])('a %s record', (_, storedText) => {
  async function writeOverRecord() {
    const storage = createMemoryStorage([['thuban:counter', storedText]]);
    const records = await openRecordRepository(storage, jest.fn());
    const loadedData = records.read('counter', SCHEMA);
    await records.write('counter', { count: 5 });
    return { storage, records, loadedData };
  }

  test('reads as absent', async () => {
    expect((await writeOverRecord()).loadedData).toBeNull();
  });

  test('is reported', async () => {
    expect((await writeOverRecord()).records.hasUnreadableRecords()).toBe(true);
  });

  test('is neither overwritten nor removed', async () => {
    const { storage, records } = await writeOverRecord();
    await records.remove('counter');
    expect(await storage.getItem('thuban:counter')).toBe(storedText);
  });

  test('does not prevent a new value from being stored', async () => {
    const { storage } = await writeOverRecord();
    expect(await readAfterRestart(storage, 'counter')).toEqual({ count: 5 });
  });
});

test('one member that fails to load does not hide the rest of a collection', async () => {
  const storage = createMemoryStorage([
    ['thuban:item/a', VALID_TEXT],
    ['thuban:item/b', VALID_TEXT],
  ]);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('row too large'));
  const records = await openRecordRepository(storage, jest.fn());
  expect(records.readAll('item', SCHEMA)).toEqual([{ count: 1 }]);
});

test('nothing is written when the stored keys could not be listed', async () => {
  const storage = createMemoryStorage([['thuban:counter', VALID_TEXT]]);
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('database locked'));
  const records = await openRecordRepository(storage, jest.fn());
  await records.write('counter', { count: 9 });
  expect(await storage.getItem('thuban:counter')).toBe(VALID_TEXT);
});

test('the last of two overlapping writes is stored when the first is slower', async () => {
  const storage = createMemoryStorage();
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
    await new Promise((resolve) => setTimeout(resolve, 10));
    await setItem(key, text);
  });
  const records = await openRecordRepository(storage, jest.fn());
  await Promise.all([
    records.write('counter', { count: 1 }),
    records.write('counter', { count: 2 }),
  ]);
  expect(await readAfterRestart(storage, 'counter')).toEqual({ count: 2 });
});

test('a rejected write does not block the next one', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  const records = await openRecordRepository(storage, jest.fn());
  const writes = [records.write('counter', { count: 1 }), records.write('counter', { count: 2 })];
  expect(await Promise.all(writes)).toEqual([false, true]);
});
