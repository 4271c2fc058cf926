import { buildFixture, buildSquad, NOW } from '@dev/testing/builders';

import { buildDefaultDraft, getDraftChanges, hasNotifyingChange } from './fixtureDraft';

const SQUAD = buildSquad({ defaultFeePence: 450 });
const DRAFT = buildDefaultDraft(SQUAD, [buildFixture({ lat: 53.8, lng: -1.6 })], NOW);

describe('buildDefaultDraft', () => {
  it('schedules a first fixture for 19:00 tomorrow', () => {
    expect(buildDefaultDraft(SQUAD, [], NOW).kickoffAt).toBe(Date.parse('2027-01-15T19:00Z'));
  });

  it.each([
    ['an upcoming fixture', '2027-01-28T19:00Z', '2027-02-04T19:00Z'],
    ['a fixture from weeks ago', '2026-12-06T10:30Z', '2027-01-17T10:30Z'],
    ["last week's fixture, later today", '2027-01-07T19:00Z', '2027-01-14T19:00Z'],
    ['a fixture before the clock change', '2027-03-25T19:00Z', '2027-04-01T19:00+01:00'],
  ])('repeats the weekday and local time of %s', (_case, lastKickoff, expectedKickoff) => {
    const fixtures = [buildFixture({ kickoffAt: Date.parse(lastKickoff) })];

    expect(buildDefaultDraft(SQUAD, fixtures, NOW).kickoffAt).toBe(Date.parse(expectedKickoff));
  });

  it('copies the venue, duration and capacity of the last fixture', () => {
    const values = { venueName: 'Abbey Road', lat: 53.8, lng: 0, durationMin: 90, capacity: 14 };

    expect(buildDefaultDraft(SQUAD, [buildFixture(values)], NOW)).toMatchObject(values);
  });

  it('ignores a cancelled fixture', () => {
    const fixtures = [
      buildFixture({ status: 'cancelled', capacity: 22 }),
      buildFixture({ capacity: 10 }),
    ];

    expect(buildDefaultDraft(SQUAD, fixtures, NOW).capacity).toBe(10);
  });

  it('takes the fee from the squad', () => {
    expect(buildDefaultDraft(SQUAD, [buildFixture({ feePence: 900 })], NOW).feePence).toBe(450);
  });
});

describe('getDraftChanges', () => {
  it('returns only the changed fields', () => {
    expect(getDraftChanges(DRAFT, { ...DRAFT, feePence: 600 })).toEqual({ feePence: 600 });
  });

  it('returns both coordinates when one changes', () => {
    expect(getDraftChanges(DRAFT, { ...DRAFT, lng: -1.7 })).toEqual({ lat: 53.8, lng: -1.7 });
  });
});

describe('hasNotifyingChange', () => {
  it.each([
    [{ venueName: 'Abbey Road' }, true],
    [{ venueAddress: '1 Abbey Road' }, true],
    [{ kickoffAt: NOW }, true],
    [{ feePence: 0 }, true],
    [{ notes: 'Bring bibs', capacity: 12, durationMin: 90, lat: 53.9 }, false],
  ])('for %j returns %s', (changes, expectedResult) => {
    expect(hasNotifyingChange(DRAFT, { ...DRAFT, ...changes })).toBe(expectedResult);
  });
});
