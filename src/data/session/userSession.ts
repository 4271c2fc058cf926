import type { QueryClient } from '@tanstack/react-query';

import { ActionQueue } from '@data/actions/ActionQueue';
import { commitAction } from '@data/actions/commitAction';
import { sendAction } from '@data/actions/sendAction';
import { type ApiClient, createApiClient } from '@data/api/client';
import { subscribeToServerEvents } from '@data/api/events';
import { getActionFilters, getEventFilters } from '@data/queries/invalidation';
import { createQueryClient } from '@data/queries/queryClient';
import { createRefreshScheduler } from '@data/queries/refreshScheduler';
import { persistQueryCache } from '@data/storage/queryCache';
import type { Credentials, User } from '@domain/contracts';
import type { PlatformServices } from '@platform/types';

/** The API client, cache, queue and live updates of one signed-in user. */
export type UserSession = {
  initialUser: User;
  api: ApiClient;
  queryClient: QueryClient;
  actionQueue: ActionQueue;
  close: () => void;
};

export async function openUserSession(
  { apiBaseUrl, clock, database }: PlatformServices,
  { token, user }: Credentials,
  onUnauthenticated: (userSession: UserSession) => void,
): Promise<UserSession> {
  const api = createApiClient(apiBaseUrl, token);
  api.use({
    onResponse: ({ response }) => {
      if (response.status === 401) {
        onUnauthenticated(userSession);
      }
    },
  });

  const queryClient = createQueryClient();
  const scheduleRefresh = createRefreshScheduler(queryClient);
  const stopPersisting = await persistQueryCache(queryClient, database);

  const actionQueue = new ActionQueue({
    database,
    clock,
    sendAction: async pendingAction => {
      const result = await sendAction(api, queryClient, pendingAction.action);
      await commitAction(queryClient, pendingAction);
      scheduleRefresh(getActionFilters(pendingAction.action));
      return result;
    },
  });
  const stopSending = await actionQueue.startSending();

  const unsubscribeFromEvents = subscribeToServerEvents({
    apiBaseUrl,
    token,
    onEvent: event => {
      scheduleRefresh(getEventFilters(event));
      if (event.type === 'ready') {
        actionQueue.sendPendingActions();
      }
    },
    onUnauthenticated: () => onUnauthenticated(userSession),
  });

  const userSession: UserSession = {
    initialUser: user,
    api,
    queryClient,
    actionQueue,
    close: () => {
      unsubscribeFromEvents();
      stopSending();
      stopPersisting();
    },
  };
  return userSession;
}
