import '@ui/shared/i18n';

import { buildAttendee, buildFixture } from '@dev/testing/builders';

import {
  describeClosedFixture,
  describeClosedStatus,
  describeOwnPayment,
  describeReply,
} from './describeFixtureRow';

const SETTLED_SUMMARY = {
  collectedPence: 1000,
  expectedPence: 1000,
  owedPence: 0,
  refundDuePence: 0,
  paidCount: 2,
  claimedCount: 0,
  unpaidCount: 0,
};

it.each([
  ["You're in", {}],
  ['Not replied', { availability: 'pending' }],
  ["You're off this fixture", { availability: 'out', isRemoved: true }],
] as const)("labels a player's reply %p", (expectedLabel, overrides) => {
  expect(describeReply(buildAttendee(overrides)).label).toBe(expectedLabel);
});

it.each([
  ['£5.00 to pay', {}],
  ['Claimed', { payment: 'claimed' }],
  ['Paid', { payment: 'paid', owedPence: 0 }],
  ['£1.00 short', { payment: 'paid', owedPence: 100 }],
  ['£5.00 due back', { payment: 'paid', owedPence: 0, refundDuePence: 500 }],
  [undefined, { availability: 'out', owedPence: 0 }],
] as const)("labels a player's payment %p", (expectedLabel, overrides) => {
  expect(describeOwnPayment(buildAttendee(overrides))?.label).toBe(expectedLabel);
});

it.each([
  ['Cancelled', { status: 'cancelled' }],
  ['Free', { feePence: 0 }],
  ['All paid', { ledgerSummary: SETTLED_SUMMARY, ownAttendee: buildAttendee() }],
  ['£10.00 owed', { ledgerSummary: { ...SETTLED_SUMMARY, owedPence: 1000 } }],
  ['£5.00 to pay', { ownAttendee: buildAttendee() }],
] as const)('labels a closed fixture %p', (expectedLabel, overrides) => {
  expect(describeClosedStatus(buildFixture(overrides))?.label).toBe(expectedLabel);
});

it.each([
  ['2 played', { inCount: 2, ledgerSummary: SETTLED_SUMMARY, ownAttendee: buildAttendee() }],
  ['£5.00 to refund', { ledgerSummary: { ...SETTLED_SUMMARY, refundDuePence: 500 } }],
  ['You played', { ownAttendee: buildAttendee() }],
  ['Kirkstall Sports Hub', { status: 'cancelled', ownAttendee: buildAttendee() }],
  ['£5.00 due back', { status: 'cancelled', ownAttendee: buildAttendee({ refundDuePence: 500 }) }],
] as const)('describes a closed fixture as %p', (expectedText, overrides) => {
  expect(describeClosedFixture(buildFixture(overrides))).toBe(expectedText);
});
