import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { PendingAction } from '@data/actions/types';
import { unwrapResponse } from '@data/api/client';
import { useUserSession } from '@data/session/context';
import type { User } from '@domain/contracts';

import { queryKeys } from './keys';

function getPendingDisplayName(pendingActions: PendingAction[]): string | undefined {
  return pendingActions
    .flatMap(({ action }) => (action.type === 'updateProfile' ? [action.displayName] : []))
    .at(-1);
}

export function useCurrentUser(): User {
  const { api, initialUser, actionQueue } = useUserSession();
  const { data: user } = useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: () => unwrapResponse(api.GET('/me')),
    initialData: initialUser,
    staleTime: Infinity,
  });
  // The root navigator calls this hook, so it must not render again for unrelated actions.
  const pendingDisplayName = useSyncExternalStore(actionQueue.pendingActions.subscribe, () =>
    getPendingDisplayName(actionQueue.pendingActions.getState()),
  );
  return { ...user, displayName: pendingDisplayName ?? user.displayName };
}
