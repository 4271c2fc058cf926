import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { usePlatform } from '@platform/context';

/** Returns the time, and renders again each minute and when one of `deadlines` passes. */
export function useCurrentTime(deadlines: (number | null)[] = []): number {
  const { clock } = usePlatform();
  useSyncExternalStore(clock.subscribe, () => Math.floor(clock.getTime() / millisecondsInMinute));
  useSyncExternalStore(
    clock.subscribe,
    () => deadlines.filter(deadline => deadline !== null && deadline <= clock.getTime()).length,
  );
  return clock.getTime();
}
