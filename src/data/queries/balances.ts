import { useQuery } from '@tanstack/react-query';

import { usePendingActions } from '@data/actions/hooks';
import { applyActionsToBalances } from '@data/actions/optimistic/balances';
import { unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';
import type { Balances } from '@domain/contracts';

import { queryKeys } from './keys';
import type { QueryState } from './types';

/** For the organiser only. */
export function useBalances(squadId: string): QueryState<Balances> {
  const api = useApiClient();
  const pendingActions = usePendingActions();
  const params = { path: { squad_id: squadId } };
  return useQuery({
    queryKey: queryKeys.balances(squadId),
    queryFn: () => unwrapResponse(api.GET('/squads/{squad_id}/balances', { params })),
    select: balances => applyActionsToBalances(balances, pendingActions),
  });
}
