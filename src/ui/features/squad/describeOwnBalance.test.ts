import '@ui/shared/i18n';

import { buildSquad } from '@dev/testing/builders';

import { describeOwnBalance } from './describeOwnBalance';

it.each([
  ["You're all paid up", {}],
  ['Open a fixture to pay Alex', { owedPence: 500 }],
  ['Waiting for Alex to confirm 1 payment', { owedPence: 500, claimCount: 1 }],
])("describes a player's balance as %p", (expectedMessage, overrides) => {
  const squad = buildSquad({ role: 'player', ...overrides });

  expect(describeOwnBalance(squad).message).toBe(expectedMessage);
});
