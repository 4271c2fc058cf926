import { buildAttendee, buildFixture } from '@dev/testing/builders';

import ledgerCases from '../../testdata/ledger-cases.json';
import {
  calculateAttendeeBalance,
  calculateLedgerTotals,
  countPayments,
  getMarkPaidPence,
} from './ledger';

describe.each(ledgerCases)('$name', ({ feePence, isCancelled, attendees, expectedTotals }) => {
  const fixture = buildFixture({ feePence, status: isCancelled ? 'cancelled' : 'scheduled' });

  it('has the expected totals', () => {
    expect(calculateLedgerTotals(fixture, attendees)).toEqual(expectedTotals);
  });

  it('has the expected balance on each row', () => {
    const balances = attendees.map(attendee => calculateAttendeeBalance(fixture, attendee));

    expect(balances).toEqual(
      attendees.map(attendee => ({
        owedPence: attendee.expectedOwedPence,
        refundDuePence: attendee.expectedRefundDuePence,
      })),
    );
  });
});

it('counts the payments of charged rows only', () => {
  const attendees = [
    buildAttendee({ payment: 'paid' }),
    buildAttendee({ payment: 'waived' }),
    buildAttendee({ availability: 'pending' }),
  ];

  const counts = countPayments(buildFixture(), attendees);

  expect(counts).toEqual({ paidCount: 1, claimedCount: 0, unpaidCount: 0 });
});

describe('getMarkPaidPence', () => {
  it('returns the claimed amount for a claim made before a fee edit', () => {
    const attendee = buildAttendee({ payment: 'claimed', paymentAmountPence: 500 });

    expect(getMarkPaidPence({ feePence: 600 }, attendee)).toBe(500);
  });

  it('returns the current fee for an underpaid row', () => {
    const attendee = buildAttendee({ payment: 'paid', paymentAmountPence: 500 });

    expect(getMarkPaidPence({ feePence: 600 }, attendee)).toBe(600);
  });
});
