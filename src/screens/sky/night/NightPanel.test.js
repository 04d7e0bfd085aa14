import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/renderApp';
import { getNight, resolveNightPreset } from '../../../content/nights';
import { selectViewedPlace } from '../../../store/selectors';
import { NightPanel } from './NightPanel';

const night = getNight('supernova-1054');
const GuestStarPanel = () => <NightPanel nightId={night.id} />;

const selectView = (name) => fireEvent.press(screen.getByRole('radio', { name }));

async function renderNight() {
  const { store } = await renderScreen(GuestStarPanel, { pro: true });
  await act(async () => store.getState().applySkyPreset(resolveNightPreset(night, night.views[0])));
  return store;
}

test('a view with its own site moves the sky there', async () => {
  const store = await renderNight();
  selectView('Chaco');
  expect(selectViewedPlace(store.getState()).id).toBe('chaco-canyon');
  expect(screen.getByText(night.views[2].caption)).toBeOnTheScreen();
});

test('at another time, the title replaces the caption until a view is selected', async () => {
  const store = await renderNight();
  act(() => store.getState().setTime(store.getState().jdUt + 1));
  expect(screen.getByText(night.title)).toBeOnTheScreen();
  selectView('Kaifeng');
  expect(screen.getByText(night.views[0].caption)).toBeOnTheScreen();
});

test.each([
  ['at another place', (state) => state.returnHome()],
  ['while an object is selected', (state) => state.selectObject('moon')],
])('the panel is hidden %s', async (_, changeState) => {
  const store = await renderNight();
  act(() => changeState(store.getState()));
  expect(screen.queryByTestId('night-panel')).toBeNull();
});
