import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderApp';
import { SaveViewButton } from './SaveViewButton';

const controller = { getCamera: () => ({ azDeg: 130, altDeg: 25, fovDeg: 60 }) };
const getButton = (name) => screen.getByRole('button', { name });

async function openSaveDialog() {
  const context = await renderScreen(() => <SaveViewButton controller={controller} />);
  await fireEventAsync.press(getButton('Save view'));
  return context;
}

test('two taps on Save before the write ends store one view', async () => {
  const { store } = await openSaveDialog();
  await act(async () => {
    fireEvent.press(getButton('Save'));
    fireEvent.press(getButton('Save'));
  });
  expect(store.getState().savedViews).toHaveLength(1);
});

test('after a rejected write, Save stores the name that was typed', async () => {
  const { store, services } = await openSaveDialog();
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'First frost');
  await fireEventAsync.press(getButton('Save'));
  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();

  await fireEventAsync.press(getButton('Save'));
  expect(store.getState().savedViews).toMatchObject([{ name: 'First frost' }]);
});
