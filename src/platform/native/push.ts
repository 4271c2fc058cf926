import type Permissions from 'react-native-permissions';
import type { NotificationsResponse } from 'react-native-permissions';

import type { Push, PushPermission } from '../types';
import type { Settings } from './settings';
import type { Spec as PushRegistrationModule } from './specs/NativePushRegistration';

export const REGISTRATION_TIMEOUT_MS = 15_000;

export function createPush(
  permissions: typeof Permissions,
  pushRegistration: PushRegistrationModule,
  { operatingSystem, vapidPublicKey }: Settings,
): Push {
  let hasRequestedPermission = false;

  function convertPermission({ status }: NotificationsResponse): PushPermission {
    if (status === 'granted') {
      return 'granted';
    }
    // The library's 'denied' means requestable. Android also reports it after a refusal.
    return status === 'denied' && !hasRequestedPermission ? 'undetermined' : 'denied';
  }

  // The native call never settles on iOS while offline, or on Android without Play services.
  function requestTokenWithTimeout(): Promise<string> {
    return new Promise((resolve, reject) => {
      const timeoutId = setTimeout(
        () => reject(new Error(`Push registration timed out after ${REGISTRATION_TIMEOUT_MS} ms`)),
        REGISTRATION_TIMEOUT_MS,
      );
      pushRegistration
        .requestToken(vapidPublicKey)
        .then(resolve, reject)
        .finally(() => clearTimeout(timeoutId));
    });
  }

  return {
    getPermission: async () => convertPermission(await permissions.checkNotifications()),

    async requestPermission() {
      const response = await permissions.requestNotifications(['alert', 'sound']);
      hasRequestedPermission = true;
      return convertPermission(response);
    },

    registerDevice: async () => ({
      platform: operatingSystem,
      token: await requestTokenWithTimeout(),
    }),
  };
}
