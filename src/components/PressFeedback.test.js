import { StackActions, useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderApp';
import { PressFeedback } from './PressFeedback';

function PushButton() {
  const navigation = useNavigation();
  return <PressFeedback onPress={() => navigation.dispatch(StackActions.push('Pro'))} />;
}

test('a double tap navigates once', async () => {
  const { navigation } = await renderScreen(PushButton);
  const button = screen.getByRole('button');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Subject', 'Pro']);
});
