import '@ui/shared/i18n';

import { buildBalanceRow, buildPlayerBalance } from '@dev/testing/balanceBuilders';
import { NOW } from '@dev/testing/builders';

import {
  describeBalance,
  describeBalanceStatus,
  describeOwedRow,
  describeRefundReason,
} from './describeBalance';

const UNPAID_ROW = buildBalanceRow();
const CLAIMED_ROW = buildBalanceRow({
  payment: 'claimed',
  kickoffAt: Date.parse('2026-12-17T19:00Z'),
});
const REFUND_ROW = buildBalanceRow({ payment: 'paid', owedPence: 0, refundDuePence: 500 });
const REMINDERS = { reminderCount: 6, lastRemindedAt: Date.parse('2027-01-14T09:30Z') };

it.each([
  ['Paid up', []],
  ['Claimed', [CLAIMED_ROW]],
  ['Owes £10.00', [CLAIMED_ROW, UNPAID_ROW]],
  ['Refund £5.00', [REFUND_ROW]],
  ['Owes £5.00', [REFUND_ROW, UNPAID_ROW]],
])('labels a balance %p', (expectedLabel, rows) => {
  expect(describeBalanceStatus(buildPlayerBalance(rows)).label).toBe(expectedLabel);
});

it.each([
  ['2 fixtures · since 17 Dec', buildPlayerBalance([CLAIMED_ROW, UNPAID_ROW])],
  ['Today, 19:00', buildPlayerBalance([REFUND_ROW, UNPAID_ROW])],
  ['Guest · Today, 19:00', buildPlayerBalance([UNPAID_ROW], { isGuest: true })],
  ['£65.00 paid in total', buildPlayerBalance([], { paidPence: 6500 })],
  ['No fees so far', buildPlayerBalance([])],
])('describes a balance as %p', (expectedText, balance) => {
  expect(describeBalance(balance, NOW)).toBe(expectedText);
});

it.each([
  ['Unpaid', {}],
  ['Reminded 3 h ago', REMINDERS],
  ['Reminded 6 times', { ...REMINDERS, fixtureStatus: 'completed' }],
  ['Claimed', { ...REMINDERS, payment: 'claimed' }],
  ['£1.00 short', { payment: 'paid', owedPence: 100 }],
] as const)('describes an owed row as %p', (expectedText, overrides) => {
  expect(describeOwedRow(buildBalanceRow(overrides), NOW)).toBe(expectedText);
});

it.each([
  ['cancelled', { fixtureStatus: 'cancelled' }],
  ['dropped out', { availability: 'out' }],
  ['overpaid', { feePence: 400 }],
] as const)('gives %p as the reason for a refund', (expectedText, overrides) => {
  expect(describeRefundReason({ ...REFUND_ROW, ...overrides })).toBe(expectedText);
});
