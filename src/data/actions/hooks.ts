import { useUserSession } from '@data/session/context';
import { useStoreState } from '@data/store';

import type { ActionQueue } from './ActionQueue';
import type { PendingAction } from './types';

export function useActionQueue(): ActionQueue {
  return useUserSession().actionQueue;
}

export function usePendingActions(): PendingAction[] {
  return useStoreState(useActionQueue().pendingActions);
}

/**
 * Returns the actions to mark as "Waiting to sync": the pending ones, once sending has stalled.
 * A working connection sends an action too quickly for the mark to be read.
 */
export function useUnsyncedActions(): PendingAction[] {
  const pendingActions = usePendingActions();
  return useStoreState(useActionQueue().isStalled) ? pendingActions : [];
}
