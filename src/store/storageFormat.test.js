// The fixture is what released versions have written. Never edit an entry to make a test pass.
import { createTestServices } from '../../test/createTestServices';
import { createMemoryStorage } from '../../test/storeServices';
import fixture from '../../test/fixtures/storageFormat1.json';
import { createAppStore } from './createAppStore';
import * as recordRepository from './recordRepository';

const RECORD_SELECTORS = {
  settings: (state) => [state.settings],
  entitlement: (state) => [state.entitlement],
  ephemerisCache: (state) => [state.ephemerisCache],
  lessonProgress: (state) => Object.values(state.lessonProgress),
  flashcardProgress: (state) => [{ knownIds: state.knownConstellationIds }],
  savedViews: (state) => state.savedViews,
  userConstellations: (state) => state.userConstellations,
};

async function loadFixtureState() {
  const entries = Object.entries(fixture).map(([key, envelope]) => [key, JSON.stringify(envelope)]);
  const store = await createAppStore(createTestServices({ storage: createMemoryStorage(entries) }));
  return store.getState();
}

afterEach(() => jest.restoreAllMocks());

test.each(Object.entries(RECORD_SELECTORS))(
  'format 1 %s opens whole',
  async (kind, selectRecords) => {
    const expectedRecords = Object.entries(fixture)
      .filter(([key]) => key.startsWith(`thuban:${kind}`))
      .map(([, envelope]) => envelope.data);
    expect(expectedRecords).not.toEqual([]);
    expect(selectRecords(await loadFixtureState())).toMatchObject(expectedRecords);
  },
);

test('format 1 opens without a warning', async () => {
  expect((await loadFixtureState()).notice).toBeNull();
});

test('the fixture holds every kind of record that the store reads', async () => {
  const records = {
    read: jest.fn(),
    readAll: jest.fn(() => []),
    hasUnreadableRecords: () => false,
  };
  jest.spyOn(recordRepository, 'openRecordRepository').mockResolvedValue(records);
  await createAppStore(createTestServices());
  const readKinds = [...records.read.mock.calls, ...records.readAll.mock.calls].map(
    ([name]) => name,
  );
  expect(readKinds.sort()).toEqual(Object.keys(RECORD_SELECTORS).sort());
});
