import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { serverErrorHandlers } from '../../../dev/apiHandlers';
import { createNetworkServices } from '../../../test/createTestServices';
import { setUpMockApiServer } from '../../../test/mockApiServer';
import { renderScreen } from '../../../test/renderApp';
import { ProScreen } from './ProScreen';

const { server } = setUpMockApiServer();
const BUY_LABEL = 'Buy for $9.99';

function renderProScreen({ pro, target, ...options } = {}) {
  return renderScreen(ProScreen, {
    pro,
    params: { target },
    services: createNetworkServices(options),
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('Buy is disabled while the price loads', async () => {
  const billing = { getPrice: () => new Promise(() => {}) };
  await renderScreen(ProScreen, { services: { billing } });

  expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeDisabled();
});

test('Restore is disabled while the store is open', async () => {
  await renderProScreen({ purchase: 'unresponsive' });

  await pressButton(BUY_LABEL);

  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});

test.each([
  [{ purchase: 'cancelled' }, BUY_LABEL, 'You have not been charged.'],
  [{ purchase: 'pending' }, BUY_LABEL, 'Waiting for approval'],
  [{ purchase: 'refused' }, BUY_LABEL, 'Your payment method was declined.'],
  [{ purchase: 'invalidReceipt' }, BUY_LABEL, 'This purchase is not valid'],
  [{ network: 'offline' }, 'Buy Pro', 'Needs connection'],
  [{}, 'Restore purchase', 'Nothing to restore'],
])('with %j, "%s" shows "%s" and unlocks nothing', async (options, buttonName, expectedText) => {
  const { store } = await renderProScreen(options);

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(store.getState().entitlement.pro).toBe(false);
});

test('an unavailable price loads after the next attempt', async () => {
  const { services } = await renderProScreen({ network: 'offline', purchase: 'cancelled' });
  await screen.findByText(/^Price unavailable/);
  services.network.isOffline = async () => false;

  await pressButton('Buy Pro');

  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('"Finish unlocking" completes an unverified purchase', async () => {
  server.use(...serverErrorHandlers);
  await renderProScreen();
  await pressButton(BUY_LABEL);
  await screen.findByText('Needs connection');
  server.resetHandlers();

  await pressButton('Finish unlocking');

  expect(await screen.findByText('Owned')).toBeOnTheScreen();
});

test('an owner is offered no purchase', async () => {
  await renderProScreen({ pro: true });

  expect(screen.getByText('Owned')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Buy|price|Restore/ })).toBeNull();
});

test('a purchase replaces the screen with the locked route', async () => {
  const target = { name: 'PlacePicker', params: { id: 'locked-item' } };
  const { navigation } = await renderProScreen({ target });

  await pressButton(BUY_LABEL);

  await waitFor(() => expect(navigation.getRootState().routes).toMatchObject([target]));
});
