import { createContext } from 'react';

import type { ApiClient } from '@data/api/client';
import { useRequiredContext } from '@platform/useRequiredContext';

import type { SessionManager } from './sessionManager';
import type { UserSession } from './userSession';

export const SessionManagerContext = createContext<SessionManager | null>(null);

/** Null while nobody is signed in. */
export const UserSessionContext = createContext<UserSession | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext);
}

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext);
}

export function useApiClient(): ApiClient {
  return useUserSession().api;
}
