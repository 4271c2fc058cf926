import { createPush, REGISTRATION_TIMEOUT_MS } from './push';

jest.useFakeTimers();

function buildPush({ status = 'granted', requestToken = jest.fn() }) {
  const getResponse = async () => ({ status });
  return createPush(
    { checkNotifications: getResponse, requestNotifications: getResponse },
    { requestToken },
    { operatingSystem: 'android', vapidPublicKey: 'vapid-key' },
  );
}

describe('permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
  ])('converts the checked status %p to %p', async (status, expected) => {
    expect(await buildPush({ status }).getPermission()).toBe(expected);
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
  ])('converts the requested status %p to %p', async (status, expected) => {
    expect(await buildPush({ status }).requestPermission()).toBe(expected);
  });

  it('stays denied after a refusal that the library reports as requestable', async () => {
    const push = buildPush({ status: 'denied' });

    await push.requestPermission();

    expect(await push.getPermission()).toBe('denied');
  });
});

describe('registerDevice', () => {
  it('resolves to the token issued for the VAPID key', async () => {
    const push = buildPush({ requestToken: async key => `token-for-${key}` });

    const registration = await push.registerDevice();

    expect(registration).toEqual({ platform: 'android', token: 'token-for-vapid-key' });
  });

  it('rejects when the platform refuses the registration', async () => {
    const push = buildPush({ requestToken: () => Promise.reject(new Error('reason=NETWORK')) });

    await expect(push.registerDevice()).rejects.toThrow('reason=NETWORK');
  });

  it('rejects when the platform does not respond within the timeout', async () => {
    const registration = buildPush({ requestToken: () => new Promise(() => {}) }).registerDevice();

    jest.advanceTimersByTime(REGISTRATION_TIMEOUT_MS);

    await expect(registration).rejects.toThrow('timed out');
  });
});
