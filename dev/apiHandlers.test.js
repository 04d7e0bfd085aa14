import { Validator } from '@cfworker/json-schema';
import { getResponse } from 'msw';

import openApiDocument from '../server/openapi.json';
import { BODY_NAMES } from '../src/astronomy';
import { TEST_API_URL } from '../test/createTestServices';
import { createDelayedHandlers, serverErrorHandlers, successHandlers } from './apiHandlers';

const { paths, components } = openApiDocument;

function createVerifyRequest(receipt) {
  const body = JSON.stringify({ store: 'apple', receipt });
  return new Request(`${TEST_API_URL}/entitlement/verify`, { method: 'POST', body });
}

test('every handler is an operation of the OpenAPI document', () => {
  for (const { info } of [...serverErrorHandlers, ...createDelayedHandlers(1)]) {
    expect(paths).toHaveProperty([info.path.replace('*', ''), info.method.toLowerCase()]);
  }
});

test.each([
  ['an ephemeris', new Request(`${TEST_API_URL}/ephemeris?body=venus&date=2024-06-01`)],
  ['a valid receipt', createVerifyRequest('fake-receipt-1717243200000')],
  ['an invalid receipt', createVerifyRequest('invalid')],
])('the response for %s matches the OpenAPI schema', async (_name, request) => {
  const operation = paths[new URL(request.url).pathname][request.method.toLowerCase()];
  const response = await getResponse(successHandlers, request);
  const { schema } = operation.responses[response.status].content['application/json'];
  const validator = new Validator(
    { ...schema, components, unevaluatedProperties: false },
    { defaultDraft: '2020-12' },
  );

  expect(validator.validate(await response.json()).errors).toEqual([]);
});

test('the server supports every body that the app checks', () => {
  expect(components.schemas.Body.enum).toEqual(expect.arrayContaining(BODY_NAMES));
});
