import { buildAttendee, buildFixture, buildUser } from '@dev/testing/builders';

import { canViewPaymentDetails, isFixtureFull, listPlayersIn } from './attendance';

describe('isFixtureFull', () => {
  it.each([
    [10, 9, false],
    [10, 10, true],
    [null, 200, false],
  ])('with capacity=%s and inCount=%s returns %s', (capacity, inCount, expected) => {
    expect(isFixtureFull(buildFixture({ capacity, inCount }))).toBe(expected);
  });
});

describe('canViewPaymentDetails', () => {
  it('allows an attendee of a completed fixture', () => {
    const fixture = buildFixture({ status: 'completed', ownAttendee: buildAttendee() });

    expect(canViewPaymentDetails(fixture)).toBe(true);
  });

  it.each([
    ['an attendee of a cancelled fixture', { status: 'cancelled', ownAttendee: buildAttendee() }],
    ['a removed attendee', { ownAttendee: buildAttendee({ isRemoved: true }) }],
    ['a member without a row', { ownAttendee: null }],
  ])('denies %s', (_, overrides) => {
    expect(canViewPaymentDetails(buildFixture(overrides))).toBe(false);
  });
});

describe('listPlayersIn', () => {
  const user = buildUser({ id: 'user-dan', displayName: 'Dan Hughes' });
  const ownEntry = { attendeeId: 'attendee-dan', userId: 'user-dan', name: 'Dan Hughes' };
  const guestEntry = { attendeeId: 'attendee-tom', userId: null, name: 'Tom' };

  it('inserts the user in name order when their "in" has not synced', () => {
    const fixture = buildFixture({ playersIn: [guestEntry], ownAttendee: buildAttendee() });

    expect(listPlayersIn(fixture, user)).toEqual([ownEntry, guestEntry]);
  });

  it('omits the user when their "out" has not synced', () => {
    const ownAttendee = buildAttendee({ availability: 'out' });
    const fixture = buildFixture({ playersIn: [ownEntry, guestEntry], ownAttendee });

    expect(listPlayersIn(fixture, user)).toEqual([guestEntry]);
  });

  it("keeps the server's entry for a user who is already listed", () => {
    const playersIn = [{ ...ownEntry, name: 'Dan Hughes (2)' }];
    const fixture = buildFixture({ playersIn, ownAttendee: buildAttendee() });

    expect(listPlayersIn(fixture, user)).toEqual(playersIn);
  });
});
