import { http, HttpResponse } from 'msw';

import { createDelayedHandlers, serverErrorHandlers } from '../../dev/apiHandlers';
import { TEST_API_URL } from '../../test/createTestServices';
import { setUpMockApiServer } from '../../test/mockApiServer';
import { createApi } from './api';

const { server, requests } = setUpMockApiServer();
const fetchVenus = () => createApi(TEST_API_URL).fetchEphemeris('venus', '2024-06-01');

afterEach(() => jest.useRealTimers());

test('an ephemeris request carries only the body and the date', async () => {
  await fetchVenus();

  const [request] = requests;
  expect(request.url).toBe('http://api.test/ephemeris?body=venus&date=2024-06-01');
  expect([...request.headers.keys()]).toEqual([]);
  expect(await request.text()).toBe('');
});

test('a verification request carries only the store and the receipt', async () => {
  const purchase = { status: 'purchased', store: 'google', receipt: 'token' };
  await createApi(TEST_API_URL).verifyEntitlement(purchase);

  expect(await requests[0].json()).toEqual({ store: 'google', receipt: 'token' });
});

test('rejects on status 500', async () => {
  server.use(...serverErrorHandlers);

  await expect(fetchVenus()).rejects.toThrow('got 500');
});

test('rejects a successful response of another shape', async () => {
  server.use(http.get('*/ephemeris', () => HttpResponse.json({ login: 'required' })));

  await expect(fetchVenus()).rejects.toThrow('riseISO');
});

test('rejects after 10 s without a response', async () => {
  jest.useFakeTimers();
  server.use(...createDelayedHandlers(60_000));
  const handleRejection = jest.fn();
  fetchVenus().catch(handleRejection);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(handleRejection).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleRejection).toHaveBeenCalled();
});

test('names the missing setting when the build has no API address', () => {
  expect(() => createApi(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
