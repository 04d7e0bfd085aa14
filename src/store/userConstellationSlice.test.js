import { createTestStore } from '../../test/createTestStore';
import {
  ORION_HIPS,
  createStroke,
  createUserConstellation,
  indexRecords,
} from '../../test/userRecords';
import { getStars } from '../content/stars';

const { betelgeuse, rigel } = ORION_HIPS;

async function createStoreWithKettle(overrides) {
  const userConstellations = [createUserConstellation(overrides)];
  const { store } = await createTestStore({ records: indexRecords({ userConstellations }) });
  return store;
}

function saveConstellation(store, overrides) {
  return store.getState().saveUserConstellation(createUserConstellation(overrides));
}

test('a name that differs only in case and spacing is refused', async () => {
  const store = await createStoreWithKettle();
  expect(await saveConstellation(store, { id: 'other', name: ' kettle ' })).toBe('nameTaken');
});

test('two overlapping saves cannot take the same name', async () => {
  const store = await createStoreWithKettle();
  const saves = ['a', 'b'].map((id) => saveConstellation(store, { id, name: 'Pot' }));
  expect(await Promise.all(saves)).toEqual([null, 'nameTaken']);
});

test('an edited record keeps its own name and its creation time', async () => {
  const store = await createStoreWithKettle();
  const lines = createStroke([betelgeuse, rigel]);
  await saveConstellation(store, { lines });
  expect(store.getState().userConstellations).toMatchObject([
    {
      name: 'Kettle',
      lines,
      createdAt: '2026-11-01T20:00:00.000Z',
      updatedAt: '2026-12-14T21:10:00.000Z',
    },
  ]);
});

test('a constellation without lines is refused', async () => {
  expect(await saveConstellation(await createStoreWithKettle(), { lines: [] })).toBe('linesEmpty');
});

describe.each([
  ['a repeated line', createStroke([betelgeuse, rigel, betelgeuse])],
  ['a line of zero length', createStroke([rigel, rigel])],
  ['an unknown star', createStroke([rigel, 999_999])],
  ['a null line', [null]],
  [
    '51 lines',
    createStroke(
      getStars()
        .slice(0, 52)
        .map(({ hip }) => hip),
    ),
  ],
])('a constellation with %s', (description, lines) => {
  test('is not written', async () => {
    const store = await createStoreWithKettle();
    await expect(saveConstellation(store, { lines })).rejects.toThrow('lines must be 1 to 50');
  });

  test('is not loaded', async () => {
    expect((await createStoreWithKettle({ lines })).getState().userConstellations).toEqual([]);
  });
});
