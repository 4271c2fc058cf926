import { observeDeviceState } from '@data/connectivity';
import { migrateDatabase } from '@data/storage/migrations';
import { createStore, type Store } from '@data/store';
import type { Credentials } from '@domain/contracts';
import type { PlatformServices } from '@platform/types';

import { deleteCredentials, loadCredentials, saveCredentials } from './credentials';
import { openUserSession, type UserSession } from './userSession';

export type SessionState =
  | { status: 'signedOut' }
  /** The server refused the token. The cache and queue wait for the same user to sign in. */
  | { status: 'expired' }
  | { status: 'signedIn'; userSession: UserSession };

export type SessionManager = {
  stateStore: Store<SessionState>;
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: () => Promise<void>;
  /** Stops the background work of the current session, and deletes nothing. */
  closeSession: () => void;
};

/** Prepares the database, and restores the stored session if there is one. */
export async function createSessionManager(services: PlatformServices): Promise<SessionManager> {
  const stateStore = createStore<SessionState>({ status: 'signedOut' });

  function getUserSession(): UserSession | null {
    const state = stateStore.getState();
    return state.status === 'signedIn' ? state.userSession : null;
  }

  function closeSession(): void {
    getUserSession()?.close();
  }

  function expireSession(userSession: UserSession): void {
    // A late response can belong to a session that has already ended.
    if (userSession === getUserSession()) {
      closeSession();
      stateStore.setState({ status: 'expired' });
      services.secureStorage.deleteSessionToken();
    }
  }

  async function openSession(credentials: Credentials): Promise<void> {
    const userSession = await openUserSession(services, credentials, expireSession);
    stateStore.setState({ status: 'signedIn', userSession });
  }

  observeDeviceState(services.network);
  await migrateDatabase(services.database);
  const storedCredentials = await loadCredentials(services);
  if (storedCredentials) {
    await openSession(storedCredentials);
  }

  return {
    stateStore,
    closeSession,
    signIn: async credentials => {
      closeSession();
      await saveCredentials(services, credentials);
      await openSession(credentials);
    },
    signOut: async () => {
      closeSession();
      await deleteCredentials(services);
      stateStore.setState({ status: 'signedOut' });
    },
  };
}
