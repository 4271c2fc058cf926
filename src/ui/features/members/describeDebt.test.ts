import '@ui/shared/i18n';

import { describeDebt } from './describeDebt';

it('says when a member owes nothing', () => {
  expect(describeDebt({ debtor: 'member', owedPence: 0, upcomingOwedPence: 0 })).toEqual({
    message: "They don't owe anything.",
  });
});

it("states the user's own debt in the second person", () => {
  const { title } = describeDebt({ debtor: 'self', owedPence: 450, upcomingOwedPence: 0 });

  expect(title).toBe('You still owe £4.50');
});

it.each([
  [0, "It's for past fixtures, so it will still be due."],
  [500, '£10.00 of it is for past fixtures, and will still be due.'],
  [1500, "It's for upcoming fixtures, so it will no longer be due."],
])('describes a £15.00 debt with upcomingOwedPence=%d', (upcomingOwedPence, expectedMessage) => {
  const { message } = describeDebt({ debtor: 'member', owedPence: 1500, upcomingOwedPence });

  expect(message).toBe(expectedMessage);
});
