import { buildAttendee, buildFixture, NOW } from '@dev/testing/builders';

import { calculateAttendeeBalance } from './ledger';
import { getPlayerPaymentStatus, getReplyRestriction } from './playerStatus';

describe('getReplyRestriction', () => {
  it.each([
    ['1 ms before kick-off', null, { kickoffAt: NOW + 1 }],
    ['at kick-off', 'kickedOff', { kickoffAt: NOW }],
    ['on a completed fixture with a slow device clock', 'kickedOff', { status: 'completed' }],
    ['for a removed row', 'removed', { ownAttendee: buildAttendee({ isRemoved: true }) }],
    ['without a row', 'notInvited', { ownAttendee: null }],
    ['on a cancelled fixture', 'cancelled', { status: 'cancelled', ownAttendee: null }],
  ])('%s returns %s', (_, expected, overrides) => {
    const fixture = buildFixture({ ownAttendee: buildAttendee(), ...overrides });

    expect(getReplyRestriction(fixture, NOW)).toBe(expected);
  });
});

describe('getPlayerPaymentStatus', () => {
  const paid = { payment: 'paid', paymentAmountPence: 500 };
  const claimed = { payment: 'claimed', paymentAmountPence: 500 };
  const pending = { availability: 'pending' };
  const out = { availability: 'out' };
  const removed = { availability: 'out', isRemoved: true };
  const cancelled = { status: 'cancelled' };

  it.each([
    ['in and unpaid', 'unpaid', {}, {}],
    ['pending', 'payableInAdvance', pending, {}],
    ['pending on a full fixture', 'pendingWhileFull', pending, { capacity: 2, inCount: 2 }],
    ['pending at kick-off', 'pendingAfterKickoff', pending, { kickoffAt: NOW }],
    ['out', 'out', out, {}],
    ['waived', 'waived', { payment: 'waived' }, {}],
    ['claimed', 'claimed', claimed, {}],
    ['claimed before a fee increase', 'claimedBelowFee', claimed, { feePence: 600 }],
    ['claimed and out', 'claimedWithoutCharge', { ...claimed, ...out }, {}],
    ['claimed on a cancelled fixture', 'claimedWithoutCharge', claimed, cancelled],
    ['paid', 'paid', paid, {}],
    ['paid and pending', 'paid', { ...paid, ...pending }, {}],
    ['paid before a fee increase', 'underpaid', paid, { feePence: 600 }],
    ['paid before the fixture became free', 'refundDue', paid, { feePence: 0 }],
    ['paid and removed', 'refundDue', { ...paid, ...removed }, {}],
    ['paid on a cancelled fixture', 'refundDue', paid, cancelled],
    ['unpaid on a completed fixture', 'unpaid', {}, { status: 'completed' }],
    ['unpaid on a free fixture', null, {}, { feePence: 0 }],
    ['unpaid on a cancelled fixture', null, {}, cancelled],
    ['unpaid and removed', null, removed, {}],
  ])('for a row that is %s returns %s', (_, expected, attendeeOverrides, fixtureOverrides) => {
    const fixture = buildFixture(fixtureOverrides);
    const attendee = buildAttendee(attendeeOverrides);
    const ownAttendee = { ...attendee, ...calculateAttendeeBalance(fixture, attendee) };

    expect(getPlayerPaymentStatus({ ...fixture, ownAttendee }, NOW)).toBe(expected);
  });
});
