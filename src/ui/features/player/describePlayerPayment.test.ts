import '@ui/shared/i18n';

import { buildAttendee, buildFixture, NOW } from '@dev/testing/builders';

import { describePlayerPayment } from './describePlayerPayment';

it.each([
  ['£5.00', "If you're in, pay Alex directly", { availability: 'pending', owedPence: 0 }],
  [
    '£1.00',
    "You've paid £4.00 of £5.00. Pay Alex the rest.",
    { payment: 'paid', paymentAmountPence: 400, owedPence: 100 },
  ],
  [
    '£4.00 sent',
    'The fee is now £5.00. Send Alex the other £1.00.',
    { payment: 'claimed', paymentAmountPence: 400 },
  ],
  [
    '£2.00 refund due',
    'Ask Alex to send it back to you',
    { payment: 'paid', paymentAmountPence: 700, owedPence: 0, refundDuePence: 200 },
  ],
])('describes a row as "%s": "%s"', (title, message, overrides) => {
  const fixture = buildFixture({ feePence: 500, ownAttendee: buildAttendee(overrides) });

  expect(describePlayerPayment(fixture, NOW)).toMatchObject({ title, message });
});

it('returns null for a member without a row', () => {
  expect(describePlayerPayment(buildFixture({ ownAttendee: null }), NOW)).toBeNull();
});
