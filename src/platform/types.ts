import type { ComponentType, ReactNode } from 'react';

import type { Coordinates, MapsScheme } from '@domain/venue/types';

export type Unsubscribe = () => void;

export type BackButton = {
  /** Calls `listener` in place of the default action of Android's Back button. */
  intercept: (listener: () => void) => Unsubscribe;
};

export type Clock = {
  /** Returns the current time in UTC milliseconds. */
  getTime: () => number;
  /** Calls `listener` about once a second, and whenever the time jumps. */
  subscribe: (listener: () => void) => Unsubscribe;
};

export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export type Database = {
  execute: (sql: string, parameters?: SqlValue[]) => Promise<SqlRow[]>;
  /** Executes `statements` in one transaction. */
  executeBatch: (statements: string[]) => Promise<void>;
};

export type SecureStorage = {
  getSessionToken: () => Promise<string | null>;
  setSessionToken: (token: string) => Promise<void>;
  deleteSessionToken: () => Promise<void>;
};

export type Network = {
  /** Calls `listener` with the current status, and again on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

export type CalendarEvent = {
  title: string;
  location: string;
  notes: string;
  startsAt: number;
  endsAt: number;
};

export type Calendar = {
  /** Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Updates `existingEventId` if that event still exists, or creates one. Resolves to its id. */
  saveEvent: (event: CalendarEvent, existingEventId: string | null) => Promise<string>;
};

export type Clipboard = {
  copyText: (text: string) => void;
};

export type SharedFile = {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
};

/** Both functions also resolve when the user dismisses the share sheet. */
export type Share = {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
};

export type Links = {
  mapsScheme: MapsScheme;
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Resolves to the URL of the link or push notification that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Calls `listener` for each link or push notification opened while the app is running. */
  subscribe: (listener: (url: string) => void) => Unsubscribe;
};

export type PushPermission = 'undetermined' | 'granted' | 'denied';

export type PushRegistration = { platform: 'ios' | 'android'; token: string };

export type Push = {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Rejects if the platform refuses the registration or it times out. */
  registerDevice: () => Promise<PushRegistration>;
};

export type SocialProvider = 'apple' | 'google';

export type SocialCredential = {
  provider: SocialProvider;
  idToken: string;
  /** Apple only: the nonce before hashing. */
  nonce?: string;
  /** Apple only: exchanged by the server for the token that it revokes on account deletion. */
  authorizationCode?: string;
  displayName?: string;
};

export type SocialSignIn = {
  /** The providers that are configured and supported on this device. */
  providers: SocialProvider[];
  /** Resolves to null if the user cancels. */
  requestCredential: (provider: SocialProvider) => Promise<SocialCredential | null>;
};

export type Haptics = {
  playSuccess: () => void;
  playSelection: () => void;
};

export type SplashScreen = {
  hide: () => void;
};

export type VenueMapProps = {
  /** With no pin, the map shows the United Kingdom. */
  pin: Coordinates | null;
  /** Makes the map interactive. Without it, the map ignores touches. */
  onPinChange?: (pin: Coordinates) => void;
};

export type TimeOfDay = { hours: number; minutes: number };

export type TimePickerProps = {
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  /** Called when a dialog picker closes. An inline picker never calls it. */
  onClose: () => void;
};

export type TimePicker = {
  /** An inline picker is rendered inside a sheet; a dialog picker opens itself on mount. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<TimePickerProps>;
};

/** Everything that the app needs from the device. The entry point passes an implementation. */
export type PlatformServices = {
  apiBaseUrl: string;
  appVersion: string;
  backButton: BackButton;
  calendar: Calendar;
  clipboard: Clipboard;
  clock: Clock;
  database: Database;
  haptics: Haptics;
  links: Links;
  network: Network;
  push: Push;
  secureStorage: SecureStorage;
  share: Share;
  socialSignIn: SocialSignIn;
  splashScreen: SplashScreen;
  timePicker: TimePicker;
  /** Provides the contexts of react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
  /** Fills its parent. Null on Android without a Google Maps key. */
  VenueMap: ComponentType<VenueMapProps> | null;
};
