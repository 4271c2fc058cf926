import { buildBalanceRow } from '@dev/testing/balanceBuilders';

import { mergeRows, sumMarkPaidPence } from './balances';

it.each([
  ['the fee of an unpaid row', {}, 500],
  ['the amount of a claim', { payment: 'claimed', paymentAmountPence: 400 }, 400],
  ['the shortfall of an underpaid row', { payment: 'paid', paymentAmountPence: 400 }, 100],
] as const)('collects %s on Mark paid', (_, overrides, expectedPence) => {
  expect(sumMarkPaidPence([buildBalanceRow(overrides)])).toBe(expectedPence);
});

it('keeps the later of two merged rows with one id', () => {
  const laterRow = buildBalanceRow({ payment: 'claimed' });

  expect(mergeRows([buildBalanceRow(), laterRow])).toEqual([laterRow]);
});

it('orders merged rows by kick-off', () => {
  const newerRow = buildBalanceRow({ id: 'a', kickoffAt: 2 });
  const olderRow = buildBalanceRow({ id: 'b', kickoffAt: 1 });

  expect(mergeRows([newerRow, olderRow])).toEqual([olderRow, newerRow]);
});
