import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderApp';
import { ORION_HIPS, createUserConstellation, indexRecords } from '../../../test/userRecords';
import { ConstellationEditorScreen } from './ConstellationEditorScreen';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

/** Opens the three-line Kettle and adds a fourth line with screen reader actions. */
async function extendKettle() {
  const navigation = { goBack: jest.fn() };
  const context = await renderScreen(
    ({ route }) => <ConstellationEditorScreen route={route} navigation={navigation} />,
    {
      params: { constellationId: 'kettle' },
      records: indexRecords({ userConstellations: [createUserConstellation()] }),
    },
  );
  const layout = { width: 390, height: 600 };
  await fireEventAsync(screen.getByTestId('drawing-canvas'), 'layout', { nativeEvent: { layout } });
  for (const hip of [ORION_HIPS.saiph, ORION_HIPS.betelgeuse]) {
    await fireEventAsync(screen.getByTestId('drawing-chart'), 'accessibilityAction', {
      nativeEvent: { actionName: `star:${hip}` },
    });
  }
  return { ...context, goBack: navigation.goBack };
}

test('a screen reader can join two stars', async () => {
  const { store } = await extendKettle();
  await fireEventAsync.press(getSaveButton());
  expect(store.getState().userConstellations[0].lines.at(-1)).toEqual({
    hipA: ORION_HIPS.saiph,
    hipB: ORION_HIPS.betelgeuse,
  });
});

test('a double tap on Save leaves the editor once', async () => {
  const { goBack } = await extendKettle();
  await act(async () => {
    fireEvent.press(getSaveButton());
    fireEvent.press(getSaveButton());
  });
  expect(goBack).toHaveBeenCalledTimes(1);
});

test('a rejected write keeps the editor open with the drawing', async () => {
  const { services, goBack } = await extendKettle();
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await fireEventAsync.press(getSaveButton());
  expect(goBack).not.toHaveBeenCalled();
  expect(screen.getByLabelText('4 of 50 lines')).toBeOnTheScreen();
});
