import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';

import { queryKeys } from './keys';
import type { QueryState } from './types';

export function useRecentGuestNames(squadId: string): QueryState<string[]> {
  const api = useApiClient();
  const params = { path: { squad_id: squadId } };
  return useQuery({
    queryKey: queryKeys.recentGuests(squadId),
    queryFn: () => unwrapResponse(api.GET('/squads/{squad_id}/recent-guests', { params })),
  });
}
