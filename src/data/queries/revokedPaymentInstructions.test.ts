import { buildAttendee, buildFixture, buildSquad } from '@dev/testing/builders';

import { queryKeys } from './keys';
import { createQueryClient } from './queryClient';
import { deleteRevokedPaymentInstructions } from './revokedPaymentInstructions';

const fixture = buildFixture({ role: 'player', ownAttendee: buildAttendee() });
const cancelledFixture = { ...fixture, status: 'cancelled' };
const instructions = { accountNumber: '01234567' };
const instructionsKey = queryKeys.paymentInstructions(fixture.id);

function createPopulatedQueryClient() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.squads, [buildSquad()]);
  queryClient.setQueryData(queryKeys.fixture(fixture.id), fixture);
  queryClient.setQueryData(instructionsKey, instructions);
  return queryClient;
}

it('keeps the instructions of a fixture that the user is still on', () => {
  const queryClient = createPopulatedQueryClient();

  deleteRevokedPaymentInstructions(queryClient);

  expect(queryClient.getQueryData(instructionsKey)).toEqual(instructions);
});

it.each([
  ['the fixture is cancelled', queryKeys.fixture(fixture.id), cancelledFixture],
  [
    'the fixture list has it as cancelled',
    queryKeys.fixtureList(fixture.squadId),
    { pages: [{ items: [cancelledFixture] }] },
  ],
  ['the user is no longer in the squad', queryKeys.squads, []],
])('deletes the instructions when %s', (_, queryKey, data) => {
  const queryClient = createPopulatedQueryClient();
  queryClient.setQueryData(queryKey, data);

  deleteRevokedPaymentInstructions(queryClient);

  expect(queryClient.getQueryData(instructionsKey)).toBeUndefined();
});
