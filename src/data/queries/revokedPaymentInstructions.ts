import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { canViewPaymentDetails } from '@domain/attendance';
import type { Fixture, FixtureSummary, Squad } from '@domain/contracts';

import { queryKeys } from './keys';

function isAccessRevoked(queryClient: QueryClient, fixture: Fixture): boolean {
  const squads = queryClient.getQueryData<Squad[]>(queryKeys.squads);
  const isMember = squads?.some(({ id }) => id === fixture.squadId) ?? true;
  const listedFixture = queryClient
    .getQueryData<InfiniteData<{ items: FixtureSummary[] }>>(queryKeys.fixtureList(fixture.squadId))
    ?.pages.flatMap(page => page.items)
    .find(({ id }) => id === fixture.id);
  return !isMember || ![fixture, listedFixture ?? fixture].every(canViewPaymentDetails);
}

/**
 * Deletes the payment instructions that, according to the cached squads and fixtures, the user may
 * no longer view. Only inactive queries need this: an active one is refetched and gets a 403.
 */
export function deleteRevokedPaymentInstructions(queryClient: QueryClient): void {
  const fixtureEntries = queryClient.getQueriesData<Fixture>({
    queryKey: queryKeys.allFixtures,
    predicate: ({ queryKey }) => queryKey.length === queryKeys.allFixtures.length + 1,
  });
  for (const [, fixture] of fixtureEntries) {
    if (fixture && isAccessRevoked(queryClient, fixture)) {
      queryClient.removeQueries({
        queryKey: queryKeys.paymentInstructions(fixture.id),
        type: 'inactive',
      });
    }
  }
}
