import { buildAttendee, buildFixture, buildSquad, NOW } from '@dev/testing/builders';

import {
  findFixtureToPay,
  isAwaitingReply,
  selectHeroSquad,
  sortByNextKickoff,
  sumOwnClaims,
} from './home';

describe('sortByNextKickoff', () => {
  it('orders squads by kick-off, and those without a fixture last', () => {
    const squads = [
      buildSquad({ id: 'none' }),
      buildSquad({ id: 'later', nextFixture: buildFixture({ kickoffAt: NOW + 2 }) }),
      buildSquad({ id: 'earlier', nextFixture: buildFixture({ kickoffAt: NOW + 1 }) }),
    ];

    expect(sortByNextKickoff(squads).map(({ id }) => id)).toEqual(['earlier', 'later', 'none']);
  });
});

describe('isAwaitingReply', () => {
  const ownAttendee = buildAttendee({ availability: 'pending' });

  it('is true for a pending row before kick-off', () => {
    expect(isAwaitingReply(buildFixture({ ownAttendee }), NOW)).toBe(true);
  });

  it.each([
    ['after an answer', { ownAttendee: buildAttendee({ availability: 'out' }) }],
    ['without a row', { ownAttendee: null }],
    ['from kick-off', { kickoffAt: NOW }],
    ['at capacity', { capacity: 10, inCount: 10 }],
  ])('is false %s', (_, overrides) => {
    expect(isAwaitingReply(buildFixture({ ownAttendee, ...overrides }), NOW)).toBe(false);
  });
});

describe('findFixtureToPay', () => {
  it('returns the earliest unpaid fixture', () => {
    const fixtures = [
      buildFixture({ id: 'later', kickoffAt: NOW, ownAttendee: buildAttendee() }),
      buildFixture({ id: 'earlier', kickoffAt: NOW - 1, ownAttendee: buildAttendee() }),
    ];

    expect(findFixtureToPay(fixtures)?.id).toBe('earlier');
  });

  it('returns an underpaid fixture', () => {
    const ownAttendee = buildAttendee({ payment: 'paid', owedPence: 100 });

    expect(findFixtureToPay([buildFixture({ ownAttendee })])?.id).toBe('fixture-1');
  });

  it.each([
    ['claimed', buildAttendee({ payment: 'claimed' })],
    ['paid', buildAttendee({ payment: 'paid', owedPence: 0 })],
  ])('ignores a %s fixture', (_, ownAttendee) => {
    expect(findFixtureToPay([buildFixture({ ownAttendee })])).toBeUndefined();
  });
});

describe('sumOwnClaims', () => {
  it('sums the owed amounts of claimed rows only', () => {
    const fixtures = [
      buildFixture({ ownAttendee: buildAttendee({ payment: 'claimed', owedPence: 450 }) }),
      buildFixture({ ownAttendee: buildAttendee() }),
    ];

    expect(sumOwnClaims(fixtures)).toBe(450);
  });
});

it.each([
  [500, 'later'],
  [0, 'sooner'],
])('with %d pence owed to only the later squad, selects the %s one', (owedPence, expectedId) => {
  const squads = [buildSquad({ id: 'sooner' }), buildSquad({ id: 'later', owedPence })];

  expect(selectHeroSquad(squads).id).toBe(expectedId);
});
