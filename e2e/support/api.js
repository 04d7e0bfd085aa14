import { getResponse } from 'msw';

const API_URL_PATTERN = /\/(ephemeris\?|entitlement\/verify$)/;

/** Answers the page's API requests with msw `handlers`. The latest call takes precedence. */
export async function routeApiToHandlers(page, handlers, routeOptions) {
  async function fulfillRoute(route, request) {
    const init = { method: request.method(), body: request.postData() };
    const response = await getResponse(handlers, new Request(request.url(), init));
    await route.fulfill({ status: response.status, body: await response.text() });
  }
  await page.route(API_URL_PATTERN, fulfillRoute, routeOptions);
}
