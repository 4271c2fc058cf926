import { buildErrorResponse, installFakeServer } from '@dev/testing/fakeServer';

import { createApiClient, REQUEST_TIMEOUT_MS, unwrapResponse } from './client';
import { NetworkError } from './errors';

function captureRequestError(handleRoute) {
  installFakeServer({ 'GET /me': handleRoute });
  const api = createApiClient('https://stumpup.example');
  return unwrapResponse(api.GET('/me')).catch(error => error);
}

afterEach(() => jest.useRealTimers());

it('times out a request that gets no response', async () => {
  jest.useFakeTimers();
  const error = captureRequestError(() => new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await error).toBeInstanceOf(NetworkError);
});

it('rejects with the status and code of an error response', async () => {
  const error = await captureRequestError(() => buildErrorResponse(409, 'fixture_full'));

  expect(error).toMatchObject({ status: 409, body: { code: 'fixture_full' } });
});

it('rejects without a body when the error response is not JSON', async () => {
  const error = await captureRequestError(() => new Response('Bad Gateway', { status: 502 }));

  expect(error).toMatchObject({ status: 502, body: null });
});
