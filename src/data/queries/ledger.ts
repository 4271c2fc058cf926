import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePendingActions } from '@data/actions/hooks';
import { applyActionsToLedger } from '@data/actions/optimistic/ledger';
import { type ApiClient, unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';
import type { Fixture, Ledger, PaymentEvent, RemovedPlayer } from '@domain/contracts';

import { queryKeys } from './keys';
import type { QueryState } from './types';

export function getLedgerOptions(api: ApiClient, fixtureId: string): UseQueryOptions<Ledger> {
  const params = { path: { fixture_id: fixtureId } };
  return {
    queryKey: queryKeys.ledger(fixtureId),
    queryFn: () => unwrapResponse(api.GET('/fixtures/{fixture_id}/ledger', { params })),
  };
}

export function useLedger(fixture: Fixture): QueryState<Ledger> {
  const pendingActions = usePendingActions();
  const { data, error, isPaused, refetch } = useQuery(getLedgerOptions(useApiClient(), fixture.id));
  const ledger = useMemo(
    () => data && applyActionsToLedger(data, fixture, pendingActions),
    [data, fixture, pendingActions],
  );
  return { data: ledger, error, isPaused, refetch };
}

export function usePaymentHistory(
  fixtureId: string,
  attendeeId: string,
): QueryState<PaymentEvent[]> {
  const api = useApiClient();
  const params = { path: { attendee_id: attendeeId } };
  return useQuery({
    queryKey: queryKeys.paymentHistory(fixtureId, attendeeId),
    queryFn: () => unwrapResponse(api.GET('/attendees/{attendee_id}/history', { params })),
  });
}

export function useRemovedPlayers(fixtureId: string): QueryState<RemovedPlayer[]> {
  const api = useApiClient();
  const params = { path: { fixture_id: fixtureId } };
  return useQuery({
    queryKey: queryKeys.removedPlayers(fixtureId),
    queryFn: () => unwrapResponse(api.GET('/fixtures/{fixture_id}/removed-players', { params })),
  });
}
