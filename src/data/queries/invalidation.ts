import { matchQuery, type QueryFilters } from '@tanstack/react-query';

import type { Action } from '@data/actions/types';
import type { ServerEvent } from '@data/api/events';

import { queryKeys } from './keys';

function listFixtureChangeFilters(squadId: string, fixtureId: string): QueryFilters[] {
  return [
    { queryKey: queryKeys.fixture(fixtureId) },
    { queryKey: queryKeys.squad(squadId), exact: true },
    { queryKey: queryKeys.balances(squadId) },
    { queryKey: queryKeys.fixtureList(squadId) },
    { queryKey: queryKeys.squads },
  ];
}

function listSquadChangeFilters(squadId: string): QueryFilters[] {
  return [
    { queryKey: queryKeys.allFixtures },
    { queryKey: queryKeys.squad(squadId) },
    { queryKey: queryKeys.squads },
  ];
}

/** Matches what a change to one fixture affects or, with a null `fixtureId`, any squad change. */
export function getAffectedQueries(squadId: string, fixtureId: string | null): QueryFilters {
  const filtersList =
    fixtureId === null
      ? listSquadChangeFilters(squadId)
      : listFixtureChangeFilters(squadId, fixtureId);
  return { predicate: query => filtersList.some(filters => matchQuery(filters, query)) };
}

export function getEventFilters(event: ServerEvent): QueryFilters {
  switch (event.type) {
    // Any number of events may have been missed before the socket connected.
    case 'ready':
      return {};
    case 'inbox_changed':
      return { queryKey: queryKeys.notifications };
    case 'squad_changed':
      return getAffectedQueries(event.squadId, event.fixtureId);
  }
}

export function getActionFilters(action: Action): QueryFilters {
  if (!('squadId' in action)) {
    return {};
  }
  return getAffectedQueries(action.squadId, 'fixtureId' in action ? action.fixtureId : null);
}
