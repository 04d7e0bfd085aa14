import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderApp';
import { Sheet } from './Sheet';

test.each([
  ['a screen', () => null],
  ['an open sheet', () => <Sheet isVisible title="Layers" onClose={jest.fn()} />],
])('a failed write is shown once over %s', async (_, Component) => {
  const { store, services } = await renderScreen(Component);
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await act(() => store.getState().updateSettings({ magLimit: 5 }));
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
