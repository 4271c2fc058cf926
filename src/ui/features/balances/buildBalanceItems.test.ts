import { buildBalanceRow, buildPlayerBalance } from '@dev/testing/balanceBuilders';

import { buildBalanceItems } from './buildBalanceItems';

it('lists a debtor who also has a refund due in both sections', () => {
  const refundRow = buildBalanceRow({ id: 'refund-row', owedPence: 0, refundDuePence: 500 });

  const items = buildBalanceItems([buildPlayerBalance([refundRow, buildBalanceRow()])]);

  expect(items.map(item => item.key)).toEqual(['user-dan', 'toRefund', 'refund-row']);
});

it('lists settled players after debtors', () => {
  const settledBalance = buildPlayerBalance([], { id: 'user-ben' });

  const items = buildBalanceItems([settledBalance, buildPlayerBalance([buildBalanceRow()])]);

  expect(items.map(item => item.key)).toEqual(['user-dan', 'paidUp', 'user-ben']);
});
