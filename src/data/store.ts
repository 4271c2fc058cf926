import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@platform/types';

/** An observable value that lives outside React. */
export type Store<State> = {
  getState: () => State;
  setState: (state: State) => void;
  subscribe: (listener: () => void) => Unsubscribe;
};

export function createStore<State>(initialState: State): Store<State> {
  let currentState = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => currentState,
    setState: state => {
      currentState = state;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStoreState<State>(store: Store<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
