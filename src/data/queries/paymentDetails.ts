import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';
import type { PaymentDetails, PaymentInstructions } from '@domain/contracts';

import { queryKeys } from './keys';
import type { QueryState } from './types';

/** For the organiser only. The data is null while the squad has no payment details. */
export function usePaymentDetails(squadId: string): QueryState<PaymentDetails | null> {
  const api = useApiClient();
  const params = { path: { squad_id: squadId } };
  return useQuery({
    queryKey: queryKeys.paymentDetails(squadId),
    queryFn: () => unwrapResponse(api.GET('/squads/{squad_id}/payment-details', { params })),
  });
}

export function getPaymentInstructionsOptions(
  api: ApiClient,
  fixtureId: string,
): UseQueryOptions<PaymentInstructions | null> {
  const params = { path: { fixture_id: fixtureId } };
  return {
    queryKey: queryKeys.paymentInstructions(fixtureId),
    queryFn: () => unwrapResponse(api.GET('/fixtures/{fixture_id}/payment-details', { params })),
  };
}

/** The payment details with the caller's own reference, or null while the squad has none. */
export function usePaymentInstructions(fixtureId: string): QueryState<PaymentInstructions | null> {
  return useQuery(getPaymentInstructionsOptions(useApiClient(), fixtureId));
}
