import '@ui/shared/i18n';

import { buildAttendee, buildFixture } from '@dev/testing/builders';

import { describeFeeChange, describeRecipients } from './describeEdit';

const ORGANISER = buildAttendee({ canBeReminded: false });
const PAID_ATTENDEE = buildAttendee({ payment: 'paid', paymentAmountPence: 500 });

describe('describeRecipients', () => {
  it('excludes the organiser from the count', () => {
    expect(describeRecipients([ORGANISER, buildAttendee()])).toContain(
      "we'll tell the invited player.",
    );
  });

  it('excludes a removed row from the count', () => {
    const attendees = [buildAttendee(), buildAttendee(), buildAttendee({ isRemoved: true })];

    expect(describeRecipients(attendees)).toContain('the 2 invited players');
  });

  it('says that a guest is not notified', () => {
    const guest = buildAttendee({ isGuest: true, canBeReminded: false });

    expect(describeRecipients([guest])).toContain("Your guest won't hear about changes");
  });

  it('returns null when the organiser is the only attendee', () => {
    expect(describeRecipients([ORGANISER])).toBeNull();
  });
});

describe('describeFeeChange', () => {
  it('totals the amount owed after an increase', () => {
    expect(describeFeeChange(buildFixture({ feePence: 600 }), [PAID_ATTENDEE, PAID_ATTENDEE])).toBe(
      '2 players who have paid will owe £2.00 more between them.',
    );
  });

  it('states the refund due after a decrease', () => {
    expect(describeFeeChange(buildFixture({ feePence: 350 }), [PAID_ATTENDEE])).toBe(
      '1 player who has paid will be due £1.50 back.',
    );
  });

  it('counts claims of the previous fee', () => {
    const attendees = [buildAttendee({ payment: 'claimed', paymentAmountPence: 500 })];

    expect(describeFeeChange(buildFixture({ feePence: 600 }), attendees)).toBe(
      "1 player says they've paid the old fee.",
    );
  });

  it('returns null when nobody who is in has paid', () => {
    const attendees = [buildAttendee(), buildAttendee({ ...PAID_ATTENDEE, availability: 'out' })];

    expect(describeFeeChange(buildFixture({ feePence: 600 }), attendees)).toBeNull();
  });
});
