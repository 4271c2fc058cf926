import appleAuth from '@invertase/react-native-apple-authentication';
import { open as openDatabase } from '@op-engineering/op-sqlite';
import Clipboard from '@react-native-clipboard/clipboard';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { BackHandler, Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import CalendarEvents from 'react-native-calendar-events';
import Config from 'react-native-config';
import HapticFeedback from 'react-native-haptic-feedback';
import * as Keychain from 'react-native-keychain';
import MapView, { Marker } from 'react-native-maps';
import Permissions from 'react-native-permissions';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ShareSheet from 'react-native-share';

import { version as appVersion } from '../../../package.json';
import type { PlatformServices } from '../types';
import { createAppleSignIn } from './appleSignIn';
import { createBackButton } from './backButton';
import { createCalendar } from './calendar';
import { createClock } from './clock';
import { createDatabase } from './database';
import { createGoogleSignIn } from './googleSignIn';
import { createHaptics } from './haptics';
import { createLinks } from './links';
import { createNetwork } from './network';
import { createPush } from './push';
import { createSecureStorage } from './secureStorage';
import { parseSettings } from './settings';
import { createShare } from './share';
import { createSocialSignIn } from './socialSignIn';
import NativePushRegistration from './specs/NativePushRegistration';
import { createDialogTimePicker, createInlineTimePicker } from './timePicker';
import { createVenueMap } from './venueMap';

export function createNativeServices(): PlatformServices {
  const isIos = Platform.OS === 'ios';
  const settings = parseSettings(Config, isIos ? 'ios' : 'android');
  const { apiBaseUrl, googleClientIds } = settings;

  return {
    apiBaseUrl,
    appVersion,
    backButton: createBackButton(BackHandler),
    calendar: createCalendar(CalendarEvents),
    clipboard: { copyText: text => Clipboard.setString(text) },
    clock: createClock(),
    database: createDatabase(openDatabase({ name: 'stumpup.sqlite' })),
    haptics: createHaptics(HapticFeedback),
    links: createLinks(Linking, settings.operatingSystem),
    network: createNetwork(NetInfo, apiBaseUrl),
    push: createPush(Permissions, NativePushRegistration, settings),
    secureStorage: createSecureStorage(Keychain),
    share: createShare(ShareSheet),
    socialSignIn: createSocialSignIn({
      apple: settings.isAppleSignInEnabled ? createAppleSignIn(appleAuth) : null,
      google: googleClientIds ? createGoogleSignIn(GoogleSignin, googleClientIds) : null,
    }),
    splashScreen: {
      hide() {
        BootSplash.hide({ fade: true });
      },
    },
    timePicker: isIos
      ? createInlineTimePicker(DateTimePicker)
      : createDialogTimePicker(DateTimePickerAndroid),
    SafeAreaProvider,
    VenueMap: settings.isMapEnabled ? createVenueMap(MapView, Marker) : null,
  };
}
