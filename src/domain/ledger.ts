// The server has the same arithmetic. testdata/ledger-cases.json tests both.
import type {
  Attendee,
  Availability,
  FixtureSummary,
  LedgerAttendee,
  LedgerSummary,
  LedgerTotals,
} from './contracts';

export type FeeTerms = Pick<FixtureSummary, 'feePence' | 'status'>;

export type PaymentCounts = Pick<LedgerSummary, 'paidCount' | 'claimedCount' | 'unpaidCount'>;

const AVAILABILITY_ORDER: Availability[] = ['in', 'pending', 'out'];

export function sumPence<Item>(items: Item[], getPence: (item: Item) => number): number {
  return items.reduce((total, item) => total + getPence(item), 0);
}

function isCharged(fixture: FeeTerms, attendee: Attendee): boolean {
  return (
    attendee.availability === 'in' &&
    attendee.payment !== 'waived' &&
    fixture.status !== 'cancelled'
  );
}

export function getChargePence(fixture: FeeTerms, attendee: Attendee): number {
  return isCharged(fixture, attendee) ? fixture.feePence : 0;
}

export function getPaidPence(attendee: Attendee): number {
  return attendee.payment === 'paid' ? (attendee.paymentAmountPence ?? 0) : 0;
}

export function isUnderpaid(attendee: Attendee): boolean {
  return attendee.payment === 'paid' && attendee.owedPence > 0;
}

/** Returns the amount that Mark paid records: the claimed amount, or else the fee. */
export function getMarkPaidPence(fixture: Pick<FeeTerms, 'feePence'>, attendee: Attendee): number {
  const claimedPence = attendee.payment === 'claimed' ? attendee.paymentAmountPence : null;
  return claimedPence ?? fixture.feePence;
}

export function calculateAttendeeBalance(
  fixture: FeeTerms,
  attendee: Attendee,
): Pick<Attendee, 'owedPence' | 'refundDuePence'> {
  const balancePence = getChargePence(fixture, attendee) - getPaidPence(attendee);
  const mayStillPlay = attendee.availability === 'pending' && fixture.status !== 'cancelled';
  return {
    owedPence: Math.max(0, balancePence),
    refundDuePence: mayStillPlay ? 0 : Math.max(0, -balancePence),
  };
}

export function calculateLedgerTotals(fixture: FeeTerms, attendees: Attendee[]): LedgerTotals {
  const collectedPence = sumPence(attendees, getPaidPence);
  const expectedPence = sumPence(attendees, attendee => getChargePence(fixture, attendee));
  return {
    collectedPence,
    expectedPence,
    outstandingPence: Math.max(0, expectedPence - collectedPence),
  };
}

export function countPayments(fixture: FeeTerms, attendees: Attendee[]): PaymentCounts {
  const chargedAttendees = attendees.filter(attendee => isCharged(fixture, attendee));
  return {
    paidCount: chargedAttendees.filter(({ payment }) => payment === 'paid').length,
    claimedCount: chargedAttendees.filter(({ payment }) => payment === 'claimed').length,
    unpaidCount: chargedAttendees.filter(({ payment }) => payment === 'unpaid').length,
  };
}

/** Orders rows by availability and then name, so that a payment change never moves one. */
export function compareAttendees(first: LedgerAttendee, second: LedgerAttendee): number {
  return (
    AVAILABILITY_ORDER.indexOf(first.availability) -
      AVAILABILITY_ORDER.indexOf(second.availability) || first.name.localeCompare(second.name)
  );
}
