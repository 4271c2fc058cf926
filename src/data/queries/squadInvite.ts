import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';
import type { Invite } from '@domain/contracts';

import { queryKeys } from './keys';
import type { QueryState } from './types';

/** For the organiser only. */
export function useInvite(squadId: string): QueryState<Invite> {
  const api = useApiClient();
  const params = { path: { squad_id: squadId } };
  return useQuery({
    queryKey: queryKeys.invite(squadId),
    queryFn: () => unwrapResponse(api.GET('/squads/{squad_id}/invite', { params })),
  });
}

export function useRegenerateInvite(squadId: string): UseMutationResult<Invite, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { squad_id: squadId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/squads/{squad_id}/invite', { params })),
    onSuccess: invite => queryClient.setQueryData(queryKeys.invite(squadId), invite),
  });
}
