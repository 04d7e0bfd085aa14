import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderApp';
import { PlacePickerScreen } from './PlacePickerScreen';

test.each([
  ['Dallas, TX', 'Dallas'],
  ['Springfield', undefined],
])('the search key chooses only a single match: %p gives %p', async (query, expectedName) => {
  const { store } = await renderScreen(PlacePickerScreen, { home: null });
  await fireEventAsync.press(screen.getByLabelText('City'));
  fireEvent.changeText(screen.getByLabelText('City name'), query);
  await fireEventAsync(screen.getByLabelText('City name'), 'submitEditing');
  expect(store.getState().settings.place?.name).toBe(expectedName);
});
