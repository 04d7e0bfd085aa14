import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '../../test/renderApp';
import { ErrorBoundary } from './ErrorBoundary';

test('the error screen leads back to the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderContent = jest.fn(() => {
    throw new Error('render failed');
  });
  const Content = () => renderContent();
  await renderScreen(() => (
    <ErrorBoundary onReset={() => renderContent.mockReturnValue(<Text>Recovered</Text>)}>
      <Content />
    </ErrorBoundary>
  ));

  fireEvent.press(screen.getByRole('button', { name: 'Back to Tonight' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
