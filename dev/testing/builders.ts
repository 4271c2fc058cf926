import type { Action, PendingAction } from '@data/actions/types';
import type { Fixture, Ledger, LedgerAttendee, Squad, User } from '@domain/contracts';

export const NOW = Date.parse('2027-01-14T12:30Z');

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-alex',
    email: 'alex@example.com',
    displayName: 'Alex Doyle',
    createdAt: NOW,
    ...overrides,
  };
}

export function buildSquad(overrides: Partial<Squad> = {}): Squad {
  return {
    id: 'squad-1',
    name: 'Thursday Fives',
    sport: 'Five-a-side',
    defaultFeePence: 500,
    currency: 'GBP',
    organiserId: 'user-alex',
    organiserName: 'Alex Doyle',
    reminderLeadHours: [48, 24, 3],
    createdAt: NOW,
    role: 'organiser',
    memberCount: 10,
    hasPaymentDetails: true,
    owedPence: 0,
    debtorCount: 0,
    claimCount: 0,
    nextFixture: null,
    ...overrides,
  };
}

export function buildFixture(overrides: Partial<Fixture> = {}): Fixture {
  return {
    id: 'fixture-1',
    squadId: 'squad-1',
    squadName: 'Thursday Fives',
    sport: 'Five-a-side',
    role: 'organiser',
    organiserName: 'Alex Doyle',
    url: 'https://stumpup.example/f/fixture-1',
    venueName: 'Kirkstall Sports Hub',
    venueAddress: '12 Mill Lane, Leeds LS5 3BW',
    lat: null,
    lng: null,
    kickoffAt: Date.parse('2027-01-14T19:00Z'),
    durationMin: 60,
    feePence: 500,
    capacity: null,
    notes: '',
    status: 'scheduled',
    inCount: 0,
    playersIn: [],
    ownAttendee: null,
    ledgerSummary: null,
    ...overrides,
  };
}

/** Returns a player who is in and has not paid. */
export function buildAttendee(overrides: Partial<LedgerAttendee> = {}): LedgerAttendee {
  return {
    id: 'attendee-dan',
    userId: 'user-dan',
    name: 'Dan Hughes',
    isGuest: false,
    isRemoved: false,
    availability: 'in',
    payment: 'unpaid',
    paymentAmountPence: null,
    paidAt: null,
    owedPence: 500,
    refundDuePence: 0,
    reference: 'FIVES DAN H',
    canBeReminded: true,
    reminderKind: 'payment',
    reminderCount: 0,
    lastRemindedAt: null,
    reminderAvailableAt: null,
    ...overrides,
  };
}

export function buildLedger(overrides: Partial<Ledger> = {}): Ledger {
  return {
    totals: { collectedPence: 0, expectedPence: 500, outstandingPence: 500 },
    guestUrl: 'https://stumpup.example/g/q8Zr2LmXc4Tn7VbK1sYwE',
    nextReminderAt: null,
    attendees: [buildAttendee()],
    ...overrides,
  };
}

/** Returns an action on `buildAttendee()`'s row, which by default marks it paid. */
export function buildAction(overrides: Partial<Action> = {}): Action {
  const markPaidAction: Action = {
    type: 'setPayment',
    squadId: 'squad-1',
    fixtureId: 'fixture-1',
    attendeeId: 'attendee-dan',
    attendeeName: 'Dan Hughes',
    payment: 'paid',
    amountPence: 500,
  };
  return Object.assign(markPaidAction, overrides);
}

export function buildPendingActions(...overridesList: Partial<Action>[]): PendingAction[] {
  return overridesList.map((overrides, index) => ({
    id: `action-${index}`,
    action: buildAction(overrides),
    createdAt: NOW,
  }));
}
