import { CancelledError, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { createApiClient, unwrapResponse } from '@data/api/client';
import { NetworkError } from '@data/api/errors';
import { useSessionManager } from '@data/session/context';
import { usePlatform } from '@platform/context';
import type { SocialCredential } from '@platform/types';

const RETRY_DELAY_MS = 2000;

type SignInRequest =
  | { type: 'sendCode'; body: { email: string } }
  | { type: 'verifyCode'; body: { email: string; code: string } }
  | { type: 'verifyCredential'; body: SocialCredential };

type RequestCallbacks = { onSuccess?: () => void; onError: (error: Error) => void };

export type SignInMutation = {
  pendingRequest: SignInRequest | null;
  isWaitingForConnection: boolean;
  /** Replaces `pendingRequest`. A verified code or credential signs the user in. */
  sendRequest: (request: SignInRequest, callbacks: RequestCallbacks) => void;
  cancelRequest: () => void;
};

/** Resends a request until it gets a response, it is cancelled, or the component unmounts. */
export function useSignInMutation(): SignInMutation {
  const { apiBaseUrl } = usePlatform();
  const { signIn } = useSessionManager();
  const activeRequest = useRef<SignInRequest | null>(null);

  async function attemptRequest(request: SignInRequest): Promise<void> {
    // TanStack Query cannot cancel a mutation, and resumes it even after an unmount.
    if (request !== activeRequest.current) {
      throw new CancelledError();
    }
    const api = createApiClient(apiBaseUrl);
    const { type, body } = request;
    switch (type) {
      case 'sendCode':
        return unwrapResponse(api.POST('/auth/email/start', { body }));
      case 'verifyCode':
        return signIn(await unwrapResponse(api.POST('/auth/email/verify', { body })));
      case 'verifyCredential':
        return signIn(await unwrapResponse(api.POST('/auth/social', { body })));
    }
  }

  const mutation = useMutation({
    mutationFn: attemptRequest,
    networkMode: 'online',
    retry: (_retryCount, error) => error instanceof NetworkError,
    retryDelay: RETRY_DELAY_MS,
  });

  useEffect(() => {
    return function cancelOnUnmount() {
      activeRequest.current = null;
    };
  }, []);

  return {
    pendingRequest: mutation.isPending ? mutation.variables : null,
    isWaitingForConnection: mutation.isPending && (mutation.isPaused || mutation.failureCount > 0),
    sendRequest: (request, callbacks) => {
      activeRequest.current = request;
      mutation.mutate(request, callbacks);
    },
    cancelRequest: () => {
      activeRequest.current = null;
      mutation.reset();
    },
  };
}
