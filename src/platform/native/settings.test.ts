import { parseSettings } from './settings';

const REQUIRED_CONFIG = { API_BASE_URL: 'https://stumpup.example' };
const GOOGLE_CONFIG = {
  ...REQUIRED_CONFIG,
  GOOGLE_WEB_CLIENT_ID: 'web-id',
  GOOGLE_IOS_CLIENT_ID: 'ios-id',
  GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.ios-id',
};

it('removes a trailing slash from API_BASE_URL', () => {
  const settings = parseSettings({ API_BASE_URL: 'https://stumpup.example/' }, 'ios');

  expect(settings.apiBaseUrl).toBe('https://stumpup.example');
});

it.each([undefined, '', 'stumpup.example'])('rejects API_BASE_URL=%p', value => {
  expect(() => parseSettings({ API_BASE_URL: value }, 'ios')).toThrow('API_BASE_URL');
});

it.each([
  ['ios', '', true],
  ['android', '', false],
  ['android', 'maps-key', true],
])('on %s with GOOGLE_MAPS_API_KEY=%p sets isMapEnabled=%p', (operatingSystem, key, expected) => {
  const settings = parseSettings({ ...REQUIRED_CONFIG, GOOGLE_MAPS_API_KEY: key }, operatingSystem);

  expect(settings.isMapEnabled).toBe(expected);
});

it.each([
  ['ios', 'true', true],
  ['ios', 'false', false],
  ['android', 'true', false],
])('on %s parses APPLE_SIGN_IN_ENABLED=%p as %p', (operatingSystem, value, expected) => {
  const config = { ...REQUIRED_CONFIG, APPLE_SIGN_IN_ENABLED: value };

  expect(parseSettings(config, operatingSystem).isAppleSignInEnabled).toBe(expected);
});

it('reads both Google client ids on iOS', () => {
  const settings = parseSettings(GOOGLE_CONFIG, 'ios');

  expect(settings.googleClientIds).toEqual({ webClientId: 'web-id', iosClientId: 'ios-id' });
});

it('requires only the Google web client id on Android', () => {
  const settings = parseSettings({ ...REQUIRED_CONFIG, GOOGLE_WEB_CLIENT_ID: 'web-id' }, 'android');

  expect(settings.googleClientIds).toEqual({ webClientId: 'web-id' });
});

it.each(['GOOGLE_WEB_CLIENT_ID', 'GOOGLE_IOS_CLIENT_ID', 'GOOGLE_IOS_URL_SCHEME'])(
  'disables Google sign-in on iOS when %s is empty',
  key => {
    const settings = parseSettings({ ...GOOGLE_CONFIG, [key]: '' }, 'ios');

    expect(settings.googleClientIds).toBeNull();
  },
);

it('parses an empty VAPID_PUBLIC_KEY as null', () => {
  const settings = parseSettings({ ...REQUIRED_CONFIG, VAPID_PUBLIC_KEY: '' }, 'android');

  expect(settings.vapidPublicKey).toBeNull();
});
