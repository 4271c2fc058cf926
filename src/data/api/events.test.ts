import { focusManager } from '@tanstack/react-query';

import { installFakeServer } from '@dev/testing/fakeServer';

import { subscribeToServerEvents } from './events';

let server, onUnauthenticated, unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  server = installFakeServer();
  onUnauthenticated = jest.fn();
  unsubscribe = subscribeToServerEvents({
    apiBaseUrl: 'https://stumpup.example',
    token: 'token-alex',
    onEvent: () => {},
    onUnauthenticated,
  });
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

it('sends the token in the first frame', () => {
  server.sockets[0].onopen();

  expect(server.sockets[0].sentFrames).toEqual(['{"token":"token-alex"}']);
});

it('reconnects without delay after the first disconnection', () => {
  server.sockets[0].onclose({ code: 1012 });
  jest.advanceTimersByTime(0);

  expect(server.sockets).toHaveLength(2);
});

it('delays the next attempt after a failed reconnection', () => {
  server.sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(0);

  server.sockets[1].onclose({ code: 1006 });
  jest.advanceTimersByTime(499);

  expect(server.sockets).toHaveLength(2);
});

it('reports a refused token', () => {
  server.sockets[0].onclose({ code: 4401 });

  expect(onUnauthenticated).toHaveBeenCalled();
});

it('replaces the socket when the app returns to the foreground', () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(server.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});
