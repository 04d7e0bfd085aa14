import { createTestStore } from '../../test/createTestStore';

test('a fresh install shows stars to magnitude 6', async () => {
  const { store } = await createTestStore();
  expect(store.getState().settings.magLimit).toBe(6);
});

test.each([4, 6.5])('a magLimit of %d is accepted', async (magLimit) => {
  const { store } = await createTestStore();
  await store.getState().updateSettings({ magLimit });
  expect(store.getState().settings.magLimit).toBe(magLimit);
});

test.each([3.9, 6.6])('a magLimit of %d is refused', async (magLimit) => {
  const { store } = await createTestStore();
  expect(() => store.getState().updateSettings({ magLimit })).toThrow('Invalid value');
});
