import {
  buildAttendee,
  buildFixture,
  buildLedger,
  buildPendingActions,
  NOW,
} from '@dev/testing/builders';

import { applyActionsToLedger } from './ledger';

const MARK_PAID = { type: 'setPayment', payment: 'paid', amountPence: 500 };
const MARK_UNPAID = { type: 'setPayment', payment: 'unpaid', amountPence: null };
const ADD_GUEST = { type: 'addGuest', attendeeId: 'attendee-jay', attendeeName: 'Jay' };
const PAID_ATTENDEE = buildAttendee({ payment: 'paid', paymentAmountPence: 500, owedPence: 0 });

function applyActions(actions, { attendees = [buildAttendee()], fixture = buildFixture() } = {}) {
  return applyActionsToLedger(buildLedger({ attendees }), fixture, buildPendingActions(...actions));
}

it('moves the totals for a pending payment', () => {
  expect(applyActions([MARK_PAID]).totals).toEqual({
    collectedPence: 500,
    expectedPence: 500,
    outstandingPence: 0,
  });
});

it('restores the row when a pending payment is undone', () => {
  expect(applyActions([MARK_PAID, MARK_UNPAID]).attendees).toEqual([buildAttendee()]);
});

it('keeps the identity of an unaffected row', () => {
  const otherAttendee = buildAttendee({ id: 'attendee-ben', name: 'Ben Carter' });

  const ledger = applyActions([MARK_PAID], { attendees: [otherAttendee, buildAttendee()] });

  expect(ledger.attendees[0]).toBe(otherAttendee);
});

it('ignores a claim on a paid row', () => {
  const ledger = applyActions([{ type: 'claimPayment' }], { attendees: [PAID_ATTENDEE] });

  expect(ledger.attendees[0].payment).toBe('paid');
});

it('offers no reminder on a row with a pending payment', () => {
  expect(applyActions([MARK_PAID]).attendees[0].reminderKind).toBeNull();
});

it('omits a removed row', () => {
  expect(applyActions([{ type: 'removeAttendee' }]).attendees).toEqual([]);
});

it('lists a removed row that holds money with its refund due', () => {
  const ledger = applyActions([{ type: 'removeAttendee' }], { attendees: [PAID_ATTENDEE] });

  expect(ledger.attendees).toMatchObject([{ isRemoved: true, refundDuePence: 500 }]);
});

it.each([
  [null, 'in'],
  [1, 'pending'],
])('adds a guest to a fixture with capacity %p as %s', (capacity, expectedAvailability) => {
  const ledger = applyActions([ADD_GUEST], { fixture: buildFixture({ capacity }) });

  expect(ledger.attendees[1]).toMatchObject({ name: 'Jay', availability: expectedAvailability });
});

it('does not add a guest that the server already lists', () => {
  const attendees = [buildAttendee({ id: ADD_GUEST.attendeeId })];

  expect(applyActions([ADD_GUEST], { attendees }).attendees).toHaveLength(1);
});

it('starts the guard for a pending reminder', () => {
  const ledger = applyActions([{ type: 'remindAttendee' }]);

  expect(ledger.attendees[0].reminderAvailableAt).toBe(NOW + 12 * 3_600_000);
});

it('does not extend an active guard for a pending reminder to everyone', () => {
  const attendees = [buildAttendee({ reminderAvailableAt: NOW + 1 })];

  const ledger = applyActions([{ type: 'remindFixture' }], { attendees });

  expect(ledger.attendees[0].reminderAvailableAt).toBe(NOW + 1);
});

it('ignores the actions of another fixture', () => {
  const ledger = applyActions([{ type: 'remindFixture', fixtureId: 'fixture-2' }]);

  expect(ledger.attendees).toEqual([buildAttendee()]);
});
