import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';

/** Downloads the file as bytes, because decoding it as text would drop its byte order mark. */
export function useDownloadLedgerCsv(squadId: string): UseMutationResult<ArrayBuffer, Error, void> {
  const api = useApiClient();
  const params = { path: { squad_id: squadId } };
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.GET('/squads/{squad_id}/ledger.csv', { params, parseAs: 'arrayBuffer' })),
  });
}
