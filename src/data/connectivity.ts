import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Network } from '@platform/types';

import { createStore, useStoreState } from './store';

/** Whether the latest request got a response. The device can be online with too weak a signal. */
export const isServerRespondingStore = createStore(true);

/** Connects TanStack Query's online and focus state, which the whole data layer reads. */
export function observeDeviceState(network: Network): void {
  onlineManager.setEventListener(network.subscribe);
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

export function useIsServerReachable(): boolean {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isServerResponding = useStoreState(isServerRespondingStore);
  return isOnline && isServerResponding;
}
