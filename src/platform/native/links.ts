import type { Linking } from 'react-native';

import type { Links } from '../types';
import type { OperatingSystem } from './settings';

/** The native projects convert a tapped push notification to a link, so `linking` reports both. */
export function createLinks(linking: typeof Linking, operatingSystem: OperatingSystem): Links {
  return {
    mapsScheme: operatingSystem === 'ios' ? 'maps' : 'geo',
    openUrl: url => linking.openURL(url),
    openAppSettings: () => linking.openSettings(),
    getInitialUrl: async () => (await linking.getInitialURL()) ?? null,
    subscribe(listener) {
      const subscription = linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
