import '@ui/shared/i18n';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { buildAttendee, buildFixture, NOW } from '@dev/testing/builders';

import { describeActivity, describeAvailability, describePaymentEvent } from './describeAttendee';

it.each([
  [{ availability: 'pending' }, 'No reply'],
  [{ isGuest: true }, 'Guest · In'],
  [{ isGuest: true, availability: 'pending' }, 'Guest · No place yet'],
  [{ isRemoved: true, availability: 'out' }, 'Removed'],
] as const)('describes the availability of %j as "%s"', (overrides, expectedText) => {
  expect(describeAvailability(buildFixture(), buildAttendee(overrides))).toBe(expectedText);
});

it('describes availability in the past tense on a cancelled fixture', () => {
  expect(describeAvailability(buildFixture({ status: 'cancelled' }), buildAttendee())).toBe(
    'Was in',
  );
});

it('describes the payment day of a row that was never reminded', () => {
  expect(describeActivity(buildAttendee({ paidAt: NOW - millisecondsInDay }), NOW)).toBe(
    'Paid yesterday',
  );
});

it('prefers the last reminded time to the payment day', () => {
  const attendee = buildAttendee({ paidAt: NOW, lastRemindedAt: NOW - 3 * millisecondsInHour });

  expect(describeActivity(attendee, NOW)).toBe('Reminded 3 h ago');
});

it.each([
  ['unpaid', 'claimed', "Said they'd paid"],
  ['paid', 'claimed', 'Claim restored'],
  ['claimed', 'unpaid', 'Marked as not received'],
  ['paid', 'unpaid', 'Marked as unpaid'],
] as const)(
  'describes a change from %s to %s as "%s"',
  (previousPayment, payment, expectedText) => {
    expect(describePaymentEvent({ previousPayment, payment })).toBe(expectedText);
  },
);
