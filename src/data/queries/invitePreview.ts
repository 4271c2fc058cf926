import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { unwrapResponse } from '@data/api/client';
import { isAccessDenied } from '@data/api/errors';
import { useApiClient } from '@data/session/context';
import type { InvitePreview, Squad } from '@domain/contracts';

import { getAffectedQueries } from './invalidation';
import { queryKeys } from './keys';
import type { QueryState } from './types';

/** Never returns cached data, because `code` may have been revoked. Disabled while it is empty. */
export function useInvitePreview(code: string): QueryState<InvitePreview> {
  const api = useApiClient();
  const { data, error, isPaused, isFetchedAfterMount, refetch } = useQuery({
    queryKey: queryKeys.invitePreview(code),
    queryFn: () => unwrapResponse(api.GET('/invites/{code}', { params: { path: { code } } })),
    enabled: code !== '',
    gcTime: 0,
  });
  const isCurrent = isFetchedAfterMount && error === null;
  return { data: isCurrent ? data : undefined, error, isPaused, refetch };
}

export function useJoinSquad(code: string): UseMutationResult<Squad, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { code } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/invites/{code}/join', { params })),
    onSuccess: squad => {
      queryClient.setQueryData(queryKeys.squad(squad.id), squad);
      queryClient.invalidateQueries(getAffectedQueries(squad.id, null));
    },
    onError: async error => {
      if (isAccessDenied(error)) {
        await queryClient.invalidateQueries({ queryKey: queryKeys.invitePreview(code) });
      }
    },
  });
}
