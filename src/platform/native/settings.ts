import type { NativeConfig } from 'react-native-config';

import type { PushRegistration } from '../types';

export type OperatingSystem = PushRegistration['platform'];

export type GoogleClientIds = { webClientId: string; iosClientId?: string };

export type Settings = {
  apiBaseUrl: string;
  googleClientIds: GoogleClientIds | null;
  isAppleSignInEnabled: boolean;
  isMapEnabled: boolean;
  operatingSystem: OperatingSystem;
  vapidPublicKey: string | null;
};

function parseGoogleClientIds(
  config: NativeConfig,
  operatingSystem: OperatingSystem,
): GoogleClientIds | null {
  const { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_IOS_CLIENT_ID: iosClientId } = config;
  if (!webClientId) {
    return null;
  }
  if (operatingSystem === 'android') {
    return { webClientId };
  }
  // Google's iOS SDK raises an uncaught exception if its URL scheme is not registered.
  return iosClientId && config.GOOGLE_IOS_URL_SCHEME ? { webClientId, iosClientId } : null;
}

/** Parses the values that react-native-config embeds from `.env`. An empty value is unset. */
export function parseSettings(config: NativeConfig, operatingSystem: OperatingSystem): Settings {
  const apiBaseUrl = config.API_BASE_URL ?? '';
  if (!/^https?:\/\//.test(apiBaseUrl)) {
    throw new Error(`API_BASE_URL="${apiBaseUrl}" is not an HTTP URL: set it in .env and rebuild`);
  }
  const isIos = operatingSystem === 'ios';
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    googleClientIds: parseGoogleClientIds(config, operatingSystem),
    isAppleSignInEnabled: isIos && config.APPLE_SIGN_IN_ENABLED === 'true',
    // MapView crashes on Android without an API key. iOS uses Apple Maps, which needs none.
    isMapEnabled: isIos || Boolean(config.GOOGLE_MAPS_API_KEY),
    operatingSystem,
    vapidPublicKey: config.VAPID_PUBLIC_KEY || null,
  };
}
