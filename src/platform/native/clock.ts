import type { Clock } from '../types';

const TICK_INTERVAL_MS = 1000;

/** All listeners share one timer, so that React batches their updates into one render. */
export function createClock(): Clock {
  const listeners = new Set<() => void>();
  setInterval(() => listeners.forEach(listener => listener()), TICK_INTERVAL_MS);

  return {
    getTime: () => Date.now(),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
