import { createTestStore } from '../../test/createTestStore';
import { createSavedView, createUserConstellation, indexRecords } from '../../test/userRecords';
import { createAppStore } from './createAppStore';

describe.each([
  ['savedViews', 'saveView', 'deleteSavedView', createSavedView],
  [
    'userConstellations',
    'saveUserConstellation',
    'deleteUserConstellation',
    createUserConstellation,
  ],
])('%s', (collectionName, saveActionName, deleteActionName, createRecord) => {
  const listNames = (store) => store.getState()[collectionName].map(({ name }) => name);

  /** The collection starts with one record, named "Old". */
  async function openCollection() {
    const { store, services } = await createTestStore({
      records: indexRecords({ [collectionName]: [createRecord({ id: 'old', name: 'Old' })] }),
    });
    return {
      store,
      storage: services.storage,
      saveRecord: (id, name) => store.getState()[saveActionName](createRecord({ id, name })),
      deleteRecord: store.getState()[deleteActionName],
      listNamesAfterRestart: async () => listNames(await createAppStore(services)),
    };
  }

  test('a double submission stores one record and reports no error', async () => {
    const { saveRecord, listNamesAfterRestart } = await openCollection();
    const results = await Promise.all([saveRecord('a', 'New'), saveRecord('a', 'New')]);
    expect(results).toEqual([null, null]);
    expect(await listNamesAfterRestart()).toEqual(['New', 'Old']);
  });

  test('overlapping saves and a deletion all take effect when the first write is slow', async () => {
    const { store, storage, saveRecord, deleteRecord, listNamesAfterRestart } =
      await openCollection();
    const { setItem } = storage;
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
      await new Promise((resolve) => setTimeout(resolve, 20));
      await setItem(key, text);
    });
    await Promise.all([saveRecord('a', 'First'), deleteRecord('old'), saveRecord('b', 'Second')]);
    expect(listNames(store)).toEqual(['Second', 'First']);
    expect(await listNamesAfterRestart()).toEqual(['Second', 'First']);
  });

  test('a rejected write is reported and leaves the stored version', async () => {
    const { store, storage, saveRecord, listNamesAfterRestart } = await openCollection();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    expect(await saveRecord('old', 'Renamed')).toBe('writeFailed');
    expect(listNames(store)).toEqual(['Old']);
    expect(await listNamesAfterRestart()).toEqual(['Old']);
  });

  test('a rejected deletion is reported and keeps the record listed', async () => {
    const { store, storage, deleteRecord } = await openCollection();
    jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error('disk error'));
    await deleteRecord('old');
    expect(listNames(store)).toEqual(['Old']);
    expect(store.getState().notice.tone).toBe('warning');
  });

  test('a corrupt record hides no other and is kept as it is', async () => {
    const { storage, saveRecord, listNamesAfterRestart } = await openCollection();
    const corruptKey = `thuban:${collectionName}/corrupt`;
    await storage.setItem(corruptKey, '{"version":1,"data":{"id":"corr');
    await saveRecord('a', 'New');
    expect(await listNamesAfterRestart()).toEqual(['New', 'Old']);
    expect(await storage.getItem(corruptKey)).toBe('{"version":1,"data":{"id":"corr');
  });

  test.each(['🫖 Tea', 'إبريق الشاي', '<b>"Pot"</b> & \\n', '__proto__'])(
    'the name %s is stored unchanged',
    async (name) => {
      const { saveRecord, listNamesAfterRestart } = await openCollection();
      await saveRecord('a', name);
      expect(await listNamesAfterRestart()).toEqual([name, 'Old']);
    },
  );

  test('a blank name is refused', async () => {
    const { saveRecord } = await openCollection();
    expect(await saveRecord('a', '   ')).toBe('nameEmpty');
  });

  test('the length limit applies after trimming', async () => {
    const { saveRecord } = await openCollection();
    expect(await saveRecord('a', `  ${'x'.repeat(40)}  `)).toBeNull();
  });
});
