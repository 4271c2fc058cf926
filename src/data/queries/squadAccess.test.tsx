import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { UserSessionContext } from '@data/session/context';
import { openUserSession, type UserSession } from '@data/session/userSession';
import { buildFixture, buildLedger, buildSquad, buildUser } from '@dev/testing/builders';
import { installFakeServer } from '@dev/testing/fakeServer';
import { createTestDevice } from '@dev/testing/testDevice';

import { queryKeys } from './keys';
import { useHandOverSquad, useLeaveSquad } from './squadAccess';

const OTHER_SQUAD = buildSquad({ id: 'squad-2' });

let userSession: UserSession;
let queryClient: QueryClient;

beforeEach(async () => {
  installFakeServer({
    'DELETE /squads/squad-1/members/user-alex': () => new Response(null, { status: 204 }),
    'PUT /squads/squad-1/organiser': () => buildSquad({ role: 'player' }),
  });
  const { services } = await createTestDevice();
  userSession = await openUserSession(
    services,
    { token: 'token-alex', user: buildUser() },
    jest.fn(),
  );
  queryClient = userSession.queryClient;
  queryClient.setQueryData(queryKeys.squads, [buildSquad(), OTHER_SQUAD]);
  queryClient.setQueryData(queryKeys.squad('squad-1'), buildSquad());
  queryClient.setQueryData(queryKeys.paymentDetails('squad-1'), { accountName: 'Alex Doyle' });
  queryClient.setQueryData(queryKeys.fixture('fixture-1'), buildFixture());
  queryClient.setQueryData(queryKeys.ledger('fixture-1'), buildLedger());
  queryClient.setQueryData(queryKeys.fixture('fixture-2'), buildFixture({ squadId: 'squad-2' }));
});

afterEach(() => userSession.close());

function Providers({ children }: { children: ReactNode }) {
  return (
    <UserSessionContext value={userSession}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </UserSessionContext>
  );
}

function listCachedKeys() {
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

async function leaveSquad() {
  const { result } = renderHook(() => useLeaveSquad('squad-1', jest.fn()), { wrapper: Providers });
  act(() => result.current.mutate());
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
}

it('removes a squad from the cached list on leaving it', async () => {
  await leaveSquad();

  expect(queryClient.getQueryData(queryKeys.squads)).toEqual([OTHER_SQUAD]);
});

it("deletes only that squad's cached data on leaving it", async () => {
  await leaveSquad();

  expect(listCachedKeys()).toEqual([
    queryKeys.squads,
    queryKeys.fixture('fixture-2'),
    queryKeys.currentUser,
  ]);
});

it("deletes the organiser's cached data on handing over", async () => {
  const { result } = renderHook(() => useHandOverSquad('squad-1'), { wrapper: Providers });

  act(() => result.current.mutate({ userId: 'user-dan' }));
  await waitFor(() => expect(result.current.isSuccess).toBe(true));

  expect(listCachedKeys()).toEqual([
    queryKeys.squads,
    queryKeys.squad('squad-1'),
    queryKeys.fixture('fixture-2'),
  ]);
});
