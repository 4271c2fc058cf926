import type { PlatformServices, Unsubscribe } from '@platform/types';

import { version } from '../../package.json';
import type { FakeDevice } from './device';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeVenueMap } from './FakeVenueMap';

const CLOCK_TICK_MS = 1000;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns services that read and write `device`. The preview and Jest both use them. */
export function createFakeServices(
  device: FakeDevice,
  hostServices: Pick<PlatformServices, 'apiBaseUrl' | 'database' | 'socialSignIn'>,
): PlatformServices {
  const { getState, updateState } = device;

  async function recordOpenedUrl(url: string): Promise<void> {
    updateState({ openedUrls: [...getState().openedUrls, url] });
  }

  return {
    ...hostServices,
    appVersion: version,
    backButton: { intercept: listener => addListener(device.backButtonListeners, listener) },
    calendar: {
      requestPermission: async () => getState().isCalendarAllowed,
      saveEvent: async (event, existingEventId) => {
        const { calendarEvents } = getState();
        const eventId = existingEventId ?? String(Object.keys(calendarEvents).length + 1);
        updateState({ calendarEvents: { ...calendarEvents, [eventId]: event } });
        return eventId;
      },
    },
    clipboard: { copyText: clipboardText => updateState({ clipboardText }) },
    clock: {
      getTime: () => getState().frozenAt ?? Date.now(),
      subscribe: listener => {
        const timer = setInterval(listener, CLOCK_TICK_MS);
        const unsubscribe = device.subscribe(listener);
        return () => {
          clearInterval(timer);
          unsubscribe();
        };
      },
    },
    haptics: { playSuccess: () => {}, playSelection: () => {} },
    links: {
      mapsScheme: 'maps',
      openUrl: recordOpenedUrl,
      openAppSettings: () => recordOpenedUrl('app-settings:'),
      getInitialUrl: async () => getState().launchUrl,
      subscribe: listener => addListener(device.linkListeners, listener),
    },
    network: {
      subscribe: listener => {
        listener(getState().isOnline);
        return device.subscribe(() => listener(getState().isOnline));
      },
    },
    push: {
      getPermission: async () => getState().pushPermission,
      requestPermission: async () => {
        if (getState().pushPermission === 'undetermined') {
          updateState({ pushPermission: getState().pushPromptResponse });
        }
        return getState().pushPermission;
      },
      registerDevice: async () => ({ platform: 'ios', token: getState().pushToken }),
    },
    secureStorage: {
      getSessionToken: async () => getState().sessionToken,
      setSessionToken: async sessionToken => updateState({ sessionToken }),
      deleteSessionToken: async () => updateState({ sessionToken: null }),
    },
    share: {
      shareText: async text => updateState({ sharedTexts: [...getState().sharedTexts, text] }),
      shareFile: async ({ fileName, bytes }) => {
        const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
        updateState({ sharedFiles: [...getState().sharedFiles, { fileName, text }] });
      },
    },
    splashScreen: { hide: () => {} },
    timePicker: { presentation: 'inline', Component: FakeTimePicker },
    SafeAreaProvider: FakeSafeAreaProvider,
    VenueMap: getState().hasMap ? FakeVenueMap : null,
  };
}
