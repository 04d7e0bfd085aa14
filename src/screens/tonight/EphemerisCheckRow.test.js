import { screen, userEvent } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { serverErrorHandlers } from '../../../dev/apiHandlers';
import { createNetworkServices } from '../../../test/createTestServices';
import { setUpMockApiServer } from '../../../test/mockApiServer';
import { renderScreen } from '../../../test/renderApp';
import { EphemerisCheckRow } from './EphemerisCheckRow';

const { server } = setUpMockApiServer();
const findCheckButton = () => screen.findByRole('button', { name: 'Check against our reference' });

async function runCheck() {
  await userEvent.press(await findCheckButton());
  await findCheckButton();
}

beforeEach(() => renderScreen(EphemerisCheckRow, { services: createNetworkServices() }));

test('reports agreement and the time of the check', async () => {
  await runCheck();

  expect(
    screen.getByText(/agree within \d+ s Checked \d+ \w+ 20\d\d, \d\d:\d\d/),
  ).toBeOnTheScreen();
});

test('reports disagreement', async () => {
  const ephemeris = { riseISO: null, setISO: null, mag: 0 };
  server.use(http.get('*/ephemeris', () => HttpResponse.json(ephemeris)));

  await runCheck();

  expect(screen.getByText(/differ by up to \d+ min/)).toBeOnTheScreen();
});

test('a failure shows "Needs connection" beside the cached result', async () => {
  await runCheck();
  server.use(...serverErrorHandlers);

  await runCheck();

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByText(/agree within/)).toBeOnTheScreen();
});
