import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { type ApiClient, unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';
import type { Notification, NotificationPage } from '@domain/contracts';

import { queryKeys } from './keys';
import type { PaginatedQueryState } from './types';

/** The ids of unread notifications, or null for all of the user's notifications. */
type NotificationIds = number[] | null;

function getInboxOptions(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam: cursor }: { pageParam: string | null }) =>
      unwrapResponse(api.GET('/notifications', { params: { query: { cursor } } })),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  });
}

/** Returns the loaded pages as one list, newest first. */
export function useNotifications(): PaginatedQueryState<Notification[]> {
  const queryClient = useQueryClient();
  const options = getInboxOptions(useApiClient());
  const { queryKey } = options;

  // `useUnreadCount` keeps this query active, and each refetch requests every cached page.
  useEffect(() => {
    return function discardLaterPages() {
      queryClient.setQueryData(
        queryKey,
        data => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      );
    };
  }, [queryClient, queryKey]);

  return useInfiniteQuery({ ...options, select: ({ pages }) => pages.flatMap(page => page.items) });
}

export function useUnreadCount(): number {
  const { data: unreadCount = 0 } = useInfiniteQuery({
    ...getInboxOptions(useApiClient()),
    select: ({ pages }) => pages[0]?.unreadCount,
  });
  return unreadCount;
}

function markPageRead(page: NotificationPage, ids: NotificationIds): NotificationPage {
  return {
    ...page,
    items: page.items.map(item =>
      ids === null || ids.includes(item.id) ? { ...item, isRead: true } : item,
    ),
    unreadCount: ids === null ? 0 : page.unreadCount - ids.length,
  };
}

/** Updates the cache at once. While the device is offline, the request waits for a connection. */
export function useMarkNotificationsRead(): UseMutationResult<unknown, Error, NotificationIds> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { queryKey } = getInboxOptions(api);
  return useMutation({
    mutationFn: ids => unwrapResponse(api.POST('/notifications/read', { body: { ids } })),
    networkMode: 'online',
    onMutate: async ids => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(
        queryKey,
        data => data && { ...data, pages: data.pages.map(page => markPageRead(page, ids)) },
      );
    },
    onError: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
