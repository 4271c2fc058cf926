import { matchQuery, type Query, type QueryClient, type QueryFilters } from '@tanstack/react-query';

import { queryKeys } from './keys';

/** Long enough to merge an action's own refresh with that of its event. */
export const BATCH_WINDOW_MS = 20;

type ScheduleRefresh = (filters: QueryFilters) => void;

function isFixtureQuery(query: Query): boolean {
  return matchQuery({ queryKey: queryKeys.allFixtures }, query);
}

export function createRefreshScheduler(queryClient: QueryClient): ScheduleRefresh {
  const pendingFilters: QueryFilters[] = [];

  async function refreshQueries(predicate: (query: Query) => boolean): Promise<void> {
    // Invalidation alone does not restart a first fetch, whose response may predate the change.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  }

  async function processBatch(): Promise<void> {
    const filtersList = pendingFilters.splice(0);
    const isAffected = (query: Query) => filtersList.some(filters => matchQuery(filters, query));
    // The ledger goes first, so that it does not compete with the slower squad-wide sums.
    await refreshQueries(query => isAffected(query) && isFixtureQuery(query));
    await refreshQueries(query => isAffected(query) && !isFixtureQuery(query));
  }

  return filters => {
    if (pendingFilters.length === 0) {
      setTimeout(processBatch, BATCH_WINDOW_MS);
    }
    pendingFilters.push(filters);
  };
}
