import { usePendingActions, useUnsyncedActions } from '@data/actions/hooks';
import type { PendingAction } from '@data/actions/types';
import { usePaymentDetails } from '@data/queries/paymentDetails';
import { useSquad } from '@data/queries/squads';
import type { QueryState } from '@data/queries/types';
import type { PaymentDetailsInput } from '@domain/contracts';

type LatestPaymentDetails = QueryState<PaymentDetailsInput | null> & { isUnsynced: boolean };

function findPendingDetails(
  squadId: string,
  pendingActions: PendingAction[],
): PaymentDetailsInput | undefined {
  return pendingActions
    .flatMap(({ action }) =>
      action.type === 'savePaymentDetails' && action.squadId === squadId
        ? [action.paymentDetails]
        : [],
    )
    .at(-1);
}

/** Returns the details of the latest pending save, or else the server's. Null means none. */
export function useLatestPaymentDetails(squadId: string): LatestPaymentDetails {
  const squad = useSquad(squadId).data;
  const { data, error, isPaused, refetch } = usePaymentDetails(squadId);
  const pendingDetails = findPendingDetails(squadId, usePendingActions());
  const isUnsynced = findPendingDetails(squadId, useUnsyncedActions()) !== undefined;
  // `hasPaymentDetails` lets the first details be added offline, without a cached response.
  const serverDetails = data === undefined && squad?.hasPaymentDetails === false ? null : data;
  return { data: pendingDetails ?? serverDetails, error, isPaused, refetch, isUnsynced };
}
