import type { LinkingOptions } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';

import { usePlatform } from '@platform/context';

import type { StackParams } from './types';

// The operating system passes on https links only for the app's verified host.
const PREFIXES = ['stumpup://', 'https://*'];

const ROUTE_PATHS: LinkingOptions<StackParams>['config'] = {
  initialRouteName: 'Home',
  screens: {
    Home: '',
    Join: 'join/:code?',
    Notifications: 'notifications',
    Profile: 'profile',
    CreateSquad: 'squads/new',
    Squad: {
      path: 'squads/:squadId',
      screens: { Fixtures: 'fixtures', Members: 'members', Settings: 'settings' },
    },
    EditSquad: 'squads/:squadId/edit',
    EditPaymentDetails: 'squads/:squadId/payment-details',
    HandOverSquad: 'squads/:squadId/hand-over',
    Balances: 'squads/:squadId/balances',
    CreateFixture: 'squads/:squadId/new-fixture',
    Fixture: 'f/:fixtureId',
    EditFixture: 'f/:fixtureId/edit',
    GuestQr: 'f/:fixtureId/guest-qr',
    ReminderLog: 'f/:fixtureId/reminders',
  },
};

/** Holds a link that arrives before sign-in until the signed-in navigator mounts. */
export function useLinkingOptions(): LinkingOptions<StackParams> {
  const { links } = usePlatform();
  const getPendingUrl = useRef(links.getInitialUrl);
  const navigatorListener = useRef<((url: string) => void) | null>(null);

  useEffect(
    () =>
      links.subscribe(url => {
        if (navigatorListener.current) {
          navigatorListener.current(url);
        } else {
          getPendingUrl.current = async () => url;
        }
      }),
    [links],
  );

  return useMemo(
    () => ({
      prefixes: PREFIXES,
      config: ROUTE_PATHS,
      getInitialURL: () => {
        const pendingUrl = getPendingUrl.current();
        getPendingUrl.current = async () => null;
        return pendingUrl;
      },
      subscribe: listener => {
        navigatorListener.current = listener;
        return () => {
          navigatorListener.current = null;
        };
      },
    }),
    [],
  );
}
