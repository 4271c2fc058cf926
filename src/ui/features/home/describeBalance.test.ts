import '@ui/shared/i18n';

import { describeOrganiserBalance, describePlayerBalance } from './describeBalance';

it.each([
  [0, 'All paid'],
  [4000, '£40.00 owed'],
])('tells an organiser who is owed %i pence "%s"', (owedPence, expected) => {
  expect(describeOrganiserBalance(owedPence).label).toBe(expected);
});

it.each([
  [0, 0, 'Paid up'],
  [450, 0, 'You owe £4.50'],
  [900, 450, 'You owe £9.00'],
  [450, 450, '£4.50 claimed'],
])('tells a player who owes %i pence and claims %i "%s"', (owedPence, claimedPence, expected) => {
  expect(describePlayerBalance(owedPence, claimedPence).label).toBe(expected);
});
