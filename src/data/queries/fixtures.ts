import { useInfiniteQuery, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { usePendingActions } from '@data/actions/hooks';
import { applyActionsToFixture } from '@data/actions/optimistic/fixture';
import { type ApiClient, unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';
import type { Fixture, FixtureSummary } from '@domain/contracts';

import { queryKeys } from './keys';
import type { PaginatedQueryState, QueryState } from './types';

export function getFixtureOptions(api: ApiClient, fixtureId: string): UseQueryOptions<Fixture> {
  const params = { path: { fixture_id: fixtureId } };
  return {
    queryKey: queryKeys.fixture(fixtureId),
    queryFn: () => unwrapResponse(api.GET('/fixtures/{fixture_id}', { params })),
  };
}

export function useFixture(fixtureId: string): QueryState<Fixture> {
  const pendingActions = usePendingActions();
  return useQuery({
    ...getFixtureOptions(useApiClient(), fixtureId),
    select: fixture => applyActionsToFixture(fixture, pendingActions),
  });
}

/** Returns the loaded pages as one list, latest kick-off first. */
export function useFixtureList(squadId: string): PaginatedQueryState<FixtureSummary[]> {
  const api = useApiClient();
  const pendingActions = usePendingActions();
  return useInfiniteQuery({
    queryKey: queryKeys.fixtureList(squadId),
    queryFn: ({ pageParam: cursor }: { pageParam: string | null }) =>
      unwrapResponse(
        api.GET('/squads/{squad_id}/fixtures', {
          params: { path: { squad_id: squadId }, query: { cursor } },
        }),
      ),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) =>
      pages.flatMap(page => page.items.map(item => applyActionsToFixture(item, pendingActions))),
  });
}
