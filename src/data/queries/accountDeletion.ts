import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@data/api/client';
import { useApiClient, useSessionManager } from '@data/session/context';

/** Deletes the account and signs out, so `onDeleted` runs after the caller has unmounted. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const { signOut } = useSessionManager();
  return useMutation({
    mutationFn: async () => {
      await unwrapResponse(api.DELETE('/me'));
      await signOut();
    },
    onSuccess: onDeleted,
  });
}
