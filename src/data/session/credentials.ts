import { createApiClient, unwrapResponse } from '@data/api/client';
import { hasStatus } from '@data/api/errors';
import { readValue, writeValue } from '@data/storage/keyValues';
import type { Credentials, User } from '@domain/contracts';
import type { Database, PlatformServices } from '@platform/types';

/** The user to whom the stored cache and queue belong. */
const DATA_OWNER_KEY = 'dataOwner';

async function readDataOwner(database: Database): Promise<User | null> {
  return JSON.parse((await readValue(database, DATA_OWNER_KEY)) ?? 'null');
}

async function deleteUserData(database: Database): Promise<void> {
  await database.executeBatch(['DELETE FROM key_values', 'DELETE FROM pending_actions']);
}

/** If the server cannot be reached, the token stays stored and the next launch tries again. */
async function revokeStoredToken({ apiBaseUrl, secureStorage }: PlatformServices): Promise<void> {
  const token = await secureStorage.getSessionToken();
  if (token === null) {
    return;
  }
  try {
    await unwrapResponse(createApiClient(apiBaseUrl, token).DELETE('/auth/session'));
  } catch (error) {
    if (!hasStatus(error, 401)) {
      return;
    }
  }
  // Another user may have signed in during the request.
  if ((await secureStorage.getSessionToken()) === token) {
    await secureStorage.deleteSessionToken();
  }
}

export async function loadCredentials(services: PlatformServices): Promise<Credentials | null> {
  const user = await readDataOwner(services.database);
  if (user === null) {
    // A token without an owner remains after an offline sign-out, and after a reinstall on iOS.
    revokeStoredToken(services);
    return null;
  }
  const token = await services.secureStorage.getSessionToken();
  return token === null ? null : { token, user };
}

/** Keeps the stored cache and queue only if they belong to the same user. */
export async function saveCredentials(
  { database, secureStorage }: PlatformServices,
  { token, user }: Credentials,
): Promise<void> {
  if ((await readDataOwner(database))?.id !== user.id) {
    await deleteUserData(database);
  }
  await secureStorage.setSessionToken(token);
  await writeValue(database, DATA_OWNER_KEY, JSON.stringify(user));
}

/** Deletes the cache and the queue, and revokes the session in the background. */
export async function deleteCredentials(services: PlatformServices): Promise<void> {
  await deleteUserData(services.database);
  revokeStoredToken(services);
}
