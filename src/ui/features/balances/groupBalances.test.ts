import { buildBalanceRow, buildPlayerBalance } from '@dev/testing/balanceBuilders';

import { groupBalances } from './groupBalances';

it('lists a debtor who also has a refund due in both groups', () => {
  const refundRow = buildBalanceRow({ id: 'refund-row', owedPence: 0, refundDuePence: 500 });

  const groups = groupBalances([buildPlayerBalance([refundRow, buildBalanceRow()])]);

  expect(groups).toMatchObject({
    debtors: [{ id: 'user-dan' }],
    refunds: [{ id: 'refund-row' }],
    settledPlayers: [],
  });
});

it('separates settled players from debtors', () => {
  const settledBalance = buildPlayerBalance([], { id: 'user-ben' });

  const groups = groupBalances([settledBalance, buildPlayerBalance([buildBalanceRow()])]);

  expect(groups).toMatchObject({
    debtors: [{ id: 'user-dan' }],
    settledPlayers: [{ id: 'user-ben' }],
  });
});
