import { replaceEqualDeep } from '@tanstack/react-query';

import type { FixtureSummary, Ledger, LedgerAttendee } from '@domain/contracts';
import { calculateLedgerTotals, compareAttendees, getPaidPence } from '@domain/ledger';

import type { AttendeeTarget, PendingAction } from '../types';
import { applyActionsToAttendee, applyRemindersToAttendee } from './attendee';
import { selectFixtureActions } from './fixture';

function buildGuest({ attendeeId, attendeeName }: AttendeeTarget, isFull: boolean): LedgerAttendee {
  return {
    id: attendeeId,
    name: attendeeName,
    userId: null,
    isGuest: true,
    isRemoved: false,
    availability: isFull ? 'pending' : 'in',
    payment: 'unpaid',
    paymentAmountPence: null,
    paidAt: null,
    owedPence: 0,
    refundDuePence: 0,
    reference: null,
    canBeReminded: false,
    reminderKind: null,
    reminderCount: 0,
    lastRemindedAt: null,
    reminderAvailableAt: null,
  };
}

function addPendingGuests(
  serverAttendees: LedgerAttendee[],
  fixture: FixtureSummary,
  fixtureActions: PendingAction[],
): LedgerAttendee[] {
  const attendees = [...serverAttendees];
  for (const { action } of fixtureActions) {
    if (action.type === 'addGuest' && !attendees.some(({ id }) => id === action.attendeeId)) {
      const inCount = attendees.filter(({ availability }) => availability === 'in').length;
      attendees.push(buildGuest(action, inCount >= (fixture.capacity ?? Infinity)));
    }
  }
  return attendees;
}

function applyActionsToRow(
  serverRow: LedgerAttendee,
  fixture: FixtureSummary,
  fixtureActions: PendingAction[],
): LedgerAttendee {
  const remindedRow = applyRemindersToAttendee(serverRow, fixtureActions);
  const row = applyActionsToAttendee(remindedRow, fixture, fixtureActions);
  // The server decides eligibility, so a changed row offers no reminder until it has synced.
  const isChanged =
    row.availability !== serverRow.availability || row.payment !== serverRow.payment;
  // An unaffected row keeps its identity, so its memoised component does not render again.
  return replaceEqualDeep(serverRow, isChanged ? { ...row, reminderKind: null } : row);
}

/** `fixture` must already have `pendingActions` applied. */
export function applyActionsToLedger(
  ledger: Ledger,
  fixture: FixtureSummary,
  pendingActions: PendingAction[],
): Ledger {
  const fixtureActions = selectFixtureActions(fixture.id, pendingActions);
  const attendees = addPendingGuests(ledger.attendees, fixture, fixtureActions)
    .map(attendee => applyActionsToRow(attendee, fixture, fixtureActions))
    .filter(attendee => !attendee.isRemoved || getPaidPence(attendee) > 0)
    .sort(compareAttendees);
  return { ...ledger, attendees, totals: calculateLedgerTotals(fixture, attendees) };
}
