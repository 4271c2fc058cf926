import { DeviceEventEmitter } from 'react-native';

import { createLinks } from './links';

const FIXTURE_URL = 'stumpup://f/fixture-id';
const fakeLinking = {
  addEventListener: (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener),
};

it.each([
  ['ios', 'maps'],
  ['android', 'geo'],
])('on %s uses the maps scheme %p', (operatingSystem, expected) => {
  expect(createLinks(fakeLinking, operatingSystem).mapsScheme).toBe(expected);
});

it.each([
  [FIXTURE_URL, FIXTURE_URL],
  [undefined, null],
])('resolves the initial URL %p to %p', async (initialUrl, expected) => {
  const links = createLinks({ getInitialURL: async () => initialUrl }, 'ios');

  expect(await links.getInitialUrl()).toBe(expected);
});

it('passes an opened URL to a listener', () => {
  const listener = jest.fn();
  createLinks(fakeLinking, 'ios').subscribe(listener);

  DeviceEventEmitter.emit('url', { url: FIXTURE_URL });

  expect(listener).toHaveBeenCalledWith(FIXTURE_URL);
});

it('passes no URL to a listener that has unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createLinks(fakeLinking, 'ios').subscribe(listener);

  unsubscribe();
  DeviceEventEmitter.emit('url', { url: FIXTURE_URL });

  expect(listener).not.toHaveBeenCalled();
});
