import { useQuery, useQueryClient } from '@tanstack/react-query';

import { usePendingActions } from '@data/actions/hooks';
import { applyActionsToSquad } from '@data/actions/optimistic/squad';
import { unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';
import type { Squad } from '@domain/contracts';

import { queryKeys } from './keys';
import type { QueryState } from './types';

export function useSquads(): QueryState<Squad[]> {
  const api = useApiClient();
  const pendingActions = usePendingActions();
  return useQuery({
    queryKey: queryKeys.squads,
    queryFn: () => unwrapResponse(api.GET('/squads')),
    select: squads => squads.map(squad => applyActionsToSquad(squad, pendingActions)),
  });
}

export function useSquad(squadId: string): QueryState<Squad> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const pendingActions = usePendingActions();
  return useQuery({
    queryKey: queryKeys.squad(squadId),
    queryFn: () =>
      unwrapResponse(api.GET('/squads/{squad_id}', { params: { path: { squad_id: squadId } } })),
    initialData: () =>
      queryClient.getQueryData<Squad[]>(queryKeys.squads)?.find(({ id }) => id === squadId),
    select: squad => applyActionsToSquad(squad, pendingActions),
  });
}
