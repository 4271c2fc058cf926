import type { QueryClient } from '@tanstack/react-query';

import { getActionFilters } from '@data/queries/invalidation';
import { queryKeys } from '@data/queries/keys';
import type { Balances, Fixture, Ledger, Squad } from '@domain/contracts';

import { applyActionsToBalances } from './optimistic/balances';
import { applyActionsToFixture } from './optimistic/fixture';
import { applyActionsToLedger } from './optimistic/ledger';
import { applyActionsToSquad } from './optimistic/squad';
import type { PendingAction } from './types';

/**
 * Writes the effect of a sent action to the cache, so that the screen does not change when the
 * action leaves the queue.
 */
export async function commitAction(
  queryClient: QueryClient,
  pendingAction: PendingAction,
): Promise<void> {
  const { action } = pendingAction;
  if (!('squadId' in action)) {
    return;
  }
  // A response that is still in flight may predate the action.
  await queryClient.cancelQueries(getActionFilters(action));

  queryClient.setQueryData<Squad>(
    queryKeys.squad(action.squadId),
    squad => squad && applyActionsToSquad(squad, [pendingAction]),
  );
  queryClient.setQueryData<Balances>(
    queryKeys.balances(action.squadId),
    balances => balances && applyActionsToBalances(balances, [pendingAction]),
  );
  if ('fixtureId' in action) {
    const updatedFixture = queryClient.setQueryData<Fixture>(
      queryKeys.fixture(action.fixtureId),
      fixture => fixture && applyActionsToFixture(fixture, [pendingAction]),
    );
    queryClient.setQueryData<Ledger>(
      queryKeys.ledger(action.fixtureId),
      ledger =>
        ledger && updatedFixture && applyActionsToLedger(ledger, updatedFixture, [pendingAction]),
    );
  }
}
