import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { createQueryClient } from '@data/queries/queryClient';
import {
  SessionManagerContext,
  UserSessionContext,
  useSessionManager,
} from '@data/session/context';
import { createSessionManager, type SessionManager } from '@data/session/sessionManager';
import { useStoreState } from '@data/store';
import { usePlatform } from '@platform/context';

function UserSessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [signedOutQueryClient] = useState(createQueryClient);
  const state = useStoreState(useSessionManager().stateStore);
  const userSession = state.status === 'signedIn' ? state.userSession : null;
  return (
    <UserSessionContext value={userSession}>
      <QueryClientProvider client={userSession?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </UserSessionContext>
  );
}

/** Renders nothing, behind the splash screen, until the stored session has been restored. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = usePlatform();
  const [sessionManager, setSessionManager] = useState<SessionManager | null>(null);
  const [startupError, setStartupError] = useState<Error | null>(null);

  useEffect(() => {
    createSessionManager(services).then(setSessionManager, setStartupError);
  }, [services]);
  useEffect(() => () => sessionManager?.closeSession(), [sessionManager]);

  if (startupError) {
    throw startupError;
  }
  return (
    sessionManager && (
      <SessionManagerContext value={sessionManager}>
        <UserSessionProvider>{children}</UserSessionProvider>
      </SessionManagerContext>
    )
  );
}
