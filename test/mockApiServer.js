import { setupServer } from 'msw/node';

import { successHandlers } from '../dev/apiHandlers';

/** Intercepts API requests for the calling test file. `requests` holds those of the current test. */
export function setUpMockApiServer() {
  const server = setupServer(...successHandlers);
  const requests = [];
  server.events.on('request:start', ({ request }) => requests.push(request.clone()));

  beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
  afterEach(() => {
    server.resetHandlers();
    requests.length = 0;
  });
  afterAll(() => server.close());
  return { server, requests };
}
