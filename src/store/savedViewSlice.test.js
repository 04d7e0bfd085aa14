import { createTestStore } from '../../test/createTestStore';
import { createSavedView, createSavedViews, indexRecords } from '../../test/userRecords';
import { getSitePlace } from '../content/sites';
import { createAppStore } from './createAppStore';

const createStoreWithViews = (savedViews) =>
  createTestStore({ records: indexRecords({ savedViews }) });

test('the 201st view is refused and nothing is evicted', async () => {
  const savedViews = createSavedViews(200);
  const { store, services } = await createStoreWithViews(savedViews);
  expect(await store.getState().saveView(createSavedView())).toBe('limitReached');
  expect((await createAppStore(services)).getState().savedViews).toEqual(savedViews.reverse());
});

test('of two overlapping saves at 199 views, only the first is accepted', async () => {
  const { store } = await createStoreWithViews(createSavedViews(199));
  const saves = ['a', 'b'].map((id) => store.getState().saveView(createSavedView({ id })));
  expect(await Promise.all(saves)).toEqual([null, 'limitReached']);
});

test('a view of a site that this version lacks is not listed', async () => {
  const place = { ...getSitePlace('giza'), id: 'unknown-site' };
  const { store } = await createStoreWithViews([createSavedView({ place })]);
  expect(store.getState().savedViews).toEqual([]);
});
