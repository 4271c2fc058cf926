import { queryKeys } from '@data/queries/keys';
import { buildAction, buildFixture, buildLedger, buildUser } from '@dev/testing/builders';
import { buildErrorResponse, installFakeServer } from '@dev/testing/fakeServer';
import { createTestDevice } from '@dev/testing/testDevice';

import { createSessionManager } from './sessionManager';

const ALEX = { token: 'token-alex', user: buildUser() };
const DAN = { token: 'token-dan', user: buildUser({ id: 'user-dan' }) };
const PAYMENT_ROUTE = 'PUT /attendees/attendee-dan/payment';
const SIGN_OUT_ROUTE = 'DELETE /auth/session';
const LEDGER_KEY = queryKeys.ledger('fixture-1');

let device, services, server, manager;

function getSession() {
  return manager.stateStore.getState().userSession;
}

function getRequestTokens(route) {
  return server.requests.filter(request => request.route === route).map(({ token }) => token);
}

function runBackgroundWork() {
  return jest.advanceTimersByTimeAsync(60_000);
}

async function restartApp() {
  await runBackgroundWork();
  manager.closeSession();
  manager = await createSessionManager(services);
  await runBackgroundWork();
}

beforeEach(async () => {
  ({ device, services } = await createTestDevice());
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  server = installFakeServer({ [PAYMENT_ROUTE]: () => ({}), [SIGN_OUT_ROUTE]: () => null });
  manager = await createSessionManager(services);
  await manager.signIn(ALEX);
  getSession().queryClient.setQueryData(queryKeys.fixture('fixture-1'), buildFixture());
  getSession().queryClient.setQueryData(LEDGER_KEY, buildLedger());
});

afterEach(() => {
  manager.closeSession();
  jest.useRealTimers();
});

it('restores the cache on an offline start a year later', async () => {
  await runBackgroundWork();
  device.updateState({ isOnline: false });
  jest.setSystemTime(Date.now() + 365 * 86_400_000);

  await restartApp();

  expect(getSession().queryClient.getQueryData(LEDGER_KEY)).toEqual(buildLedger());
});

it('writes the effect of a sent action to the cache', async () => {
  await getSession().actionQueue.submitAction(buildAction());

  expect(getSession().queryClient.getQueryData(LEDGER_KEY).totals.collectedPence).toBe(500);
});

describe('after a 401 response', () => {
  beforeEach(async () => {
    await runBackgroundWork();
    server.routes[PAYMENT_ROUTE] = ({ token }) =>
      token === ALEX.token ? buildErrorResponse(401, 'unauthenticated') : {};
    await getSession().actionQueue.submitAction(buildAction());
    await runBackgroundWork();
  });

  it('expires the session', () => {
    expect(manager.stateStore.getState()).toEqual({ status: 'expired' });
  });

  it('resumes the queue when the same user signs in', async () => {
    await manager.signIn({ ...ALEX, token: 'new-token' });
    await runBackgroundWork();

    expect(getRequestTokens(PAYMENT_ROUTE)).toEqual([ALEX.token, 'new-token']);
  });

  it("does not send the first user's queue for a second user", async () => {
    await manager.signIn(DAN);
    await runBackgroundWork();

    expect(getRequestTokens(PAYMENT_ROUTE)).toEqual([ALEX.token]);
  });

  it("does not restore the first user's cache for a second user", async () => {
    await manager.signIn(DAN);

    expect(getSession().queryClient.getQueryCache().getAll()).toEqual([]);
  });
});

describe('signOut', () => {
  it('revokes the session', async () => {
    await manager.signOut();
    await runBackgroundWork();

    expect(getRequestTokens(SIGN_OUT_ROUTE)).toEqual([ALEX.token]);
  });

  it('deletes the token', async () => {
    await manager.signOut();
    await runBackgroundWork();

    expect(device.getState().sessionToken).toBeNull();
  });

  it('leaves no stored cache, although a throttled write was scheduled', async () => {
    await manager.signOut();
    await runBackgroundWork();

    expect(await services.database.execute('SELECT key FROM key_values')).toEqual([]);
  });

  describe('while offline', () => {
    beforeEach(async () => {
      device.updateState({ isOnline: false });
      await manager.signOut();
      await runBackgroundWork();
      device.updateState({ isOnline: true });
      await restartApp();
    });

    it('stays signed out at the next launch', () => {
      expect(manager.stateStore.getState()).toEqual({ status: 'signedOut' });
    });

    it('revokes the session at the next launch', () => {
      expect(getRequestTokens(SIGN_OUT_ROUTE)).toEqual([ALEX.token]);
    });
  });
});
