import { createSecureStorage } from './secureStorage';

function createFakeKeychain() {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-authentication' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: jest.fn(async (_account, password, { service }) =>
      entries.set(service, { password }),
    ),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
}

it('returns the stored token', async () => {
  const storage = createSecureStorage(createFakeKeychain());

  await storage.setSessionToken('session-token');

  expect(await storage.getSessionToken()).toBe('session-token');
});

it('returns null after the token is deleted', async () => {
  const storage = createSecureStorage(createFakeKeychain());
  await storage.setSessionToken('session-token');

  await storage.deleteSessionToken();

  expect(await storage.getSessionToken()).toBeNull();
});

it('restricts the token to this device', async () => {
  const keychain = createFakeKeychain();

  await createSecureStorage(keychain).setSessionToken('session-token');

  expect(keychain.setGenericPassword.mock.lastCall[2].accessible).toBe('this-device-only');
});
