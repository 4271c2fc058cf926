import { createStore, type Store } from '@data/store';
import type { CalendarEvent, PushPermission } from '@platform/types';

/** The settings of a fake phone, and a record of what the app did with it. */
export type DeviceState = {
  isOnline: boolean;
  /** The frozen time, or null to follow the real clock. */
  frozenAt: number | null;
  hasMap: boolean;
  sessionToken: string | null;
  pushToken: string;
  pushPermission: PushPermission;
  /** What the user chooses in the system's notification prompt. */
  pushPromptResponse: PushPermission;
  isCalendarAllowed: boolean;
  calendarEvents: Record<string, CalendarEvent>;
  launchUrl: string | null;
  clipboardText: string;
  openedUrls: string[];
  sharedTexts: string[];
  sharedFiles: { fileName: string; text: string }[];
};

export type FakeDevice = Store<DeviceState> & {
  updateState: (changes: Partial<DeviceState>) => void;
  linkListeners: Set<(url: string) => void>;
  backButtonListeners: Set<() => void>;
};

export function createFakeDevice(initialState: Partial<DeviceState> = {}): FakeDevice {
  const store = createStore<DeviceState>({
    isOnline: true,
    frozenAt: null,
    hasMap: true,
    sessionToken: null,
    pushToken: Math.random().toString(16).slice(2),
    pushPermission: 'undetermined',
    pushPromptResponse: 'granted',
    isCalendarAllowed: true,
    calendarEvents: {},
    launchUrl: null,
    clipboardText: '',
    openedUrls: [],
    sharedTexts: [],
    sharedFiles: [],
    ...initialState,
  });
  return {
    ...store,
    updateState: changes => store.setState({ ...store.getState(), ...changes }),
    linkListeners: new Set(),
    backButtonListeners: new Set(),
  };
}
