import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { unwrapResponse } from '@data/api/client';
import { NetworkError } from '@data/api/errors';
import { useApiClient } from '@data/session/context';
import { usePlatform } from '@platform/context';
import type { PushPermission } from '@platform/types';

const MAX_RETRY_COUNT = 3;

/**
 * Registers the device's push token on mount and whenever `permission` changes. Without permission
 * it deletes the token: a provider would still accept the push, and no email would be sent.
 */
export function usePushTokenSync(permission: PushPermission | undefined): void {
  const api = useApiClient();
  const { push } = usePlatform();
  const { mutate: syncToken } = useMutation({
    mutationFn: async (isGranted: boolean) => {
      if (isGranted) {
        await unwrapResponse(api.PUT('/me/push-token', { body: await push.registerDevice() }));
      } else {
        await unwrapResponse(api.DELETE('/me/push-token'));
      }
    },
    networkMode: 'online',
    retry: (retryCount, error) => error instanceof NetworkError || retryCount < MAX_RETRY_COUNT,
    // Mutations in one scope run in order, so a slow registration cannot undo a later deletion.
    scope: { id: 'pushToken' },
  });

  useEffect(() => {
    if (permission !== undefined) {
      syncToken(permission === 'granted');
    }
  }, [permission, syncToken]);
}
