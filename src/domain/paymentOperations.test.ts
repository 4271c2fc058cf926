import { buildAttendee, buildFixture } from '@dev/testing/builders';

import type { Fixture, LedgerAttendee } from './contracts';
import { calculateAttendeeBalance } from './ledger';
import {
  getSettlingOperation,
  getToggleOperation,
  listSecondaryOperations,
} from './paymentOperations';

function buildRow(attendeeOverrides: Partial<LedgerAttendee>, fixtureOverrides?: Partial<Fixture>) {
  const fixture = buildFixture(fixtureOverrides);
  const attendee = buildAttendee(attendeeOverrides);
  return [fixture, { ...attendee, ...calculateAttendeeBalance(fixture, attendee) }] as const;
}

const PAID = { payment: 'paid', paymentAmountPence: 500 } as const;
const CLAIMED = { payment: 'claimed', paymentAmountPence: 500 } as const;

const ROWS = {
  unpaid: buildRow({}),
  claimed: buildRow(CLAIMED),
  paid: buildRow(PAID),
  waived: buildRow({ payment: 'waived' }),
  pending: buildRow({ availability: 'pending' }),
  underpaid: buildRow(PAID, { feePence: 600 }),
  overpaid: buildRow(PAID, { feePence: 400 }),
  paidAndOut: buildRow({ ...PAID, availability: 'out' }),
  free: buildRow({}, { feePence: 0 }),
  paidAndCancelled: buildRow(PAID, { status: 'cancelled' }),
  claimedAndCancelled: buildRow(CLAIMED, { status: 'cancelled' }),
};

it.each([
  ['unpaid', 'markPaid'],
  ['claimed', 'markPaid'],
  ['underpaid', 'markPaid'],
  ['claimedAndCancelled', 'markPaid'],
  ['overpaid', 'markExcessRefunded'],
  ['paidAndOut', 'markRefunded'],
  ['paidAndCancelled', 'markRefunded'],
  ['paid', null],
  ['waived', null],
  ['free', null],
] as const)('gives row=%s the settling operation %s', (rowName, expectedOperation) => {
  expect(getSettlingOperation(...ROWS[rowName])).toBe(expectedOperation);
});

it.each([
  ['unpaid', 'markPaid'],
  ['underpaid', 'markPaid'],
  ['paid', 'markUnpaid'],
  ['overpaid', null],
  ['waived', null],
  ['pending', null],
] as const)('gives row=%s the toggle operation %s', (rowName, expectedOperation) => {
  expect(getToggleOperation(...ROWS[rowName])).toBe(expectedOperation);
});

it.each([
  ['unpaid', ['waive']],
  ['claimed', ['rejectClaim', 'waive']],
  ['paid', ['markUnpaid', 'waive']],
  ['waived', ['markPaid', 'markUnpaid']],
  ['pending', ['markPaid', 'waive']],
  ['claimedAndCancelled', ['rejectClaim']],
  ['paidAndCancelled', []],
  ['free', []],
] as const)('gives row=%s the secondary operations %j', (rowName, expectedOperations) => {
  expect(listSecondaryOperations(...ROWS[rowName])).toEqual(expectedOperations);
});
