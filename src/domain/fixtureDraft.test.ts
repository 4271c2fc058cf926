import { buildFixture, buildSquad, NOW } from '@dev/testing/builders';

import { buildDefaultDraft, getDraftChanges, hasNotifyingChange } from './fixtureDraft';

const SQUAD = buildSquad({ defaultFeePence: 450 });
const DRAFT = buildDefaultDraft(SQUAD, [buildFixture({ lat: 53.8, lng: -1.6 })], NOW);

describe('buildDefaultDraft', () => {
  it('schedules a first fixture for 19:00 tomorrow', () => {
    expect(buildDefaultDraft(SQUAD, [], NOW).kickoffAt).toBe(Date.parse('2027-01-15T19:00Z'));
  });

  it('schedules a later fixture a week after the last one', () => {
    const fixtures = [buildFixture({ kickoffAt: Date.parse('2027-01-28T20:00Z') })];

    expect(buildDefaultDraft(SQUAD, fixtures, NOW).kickoffAt).toBe(Date.parse('2027-02-04T20:00Z'));
  });

  it('copies the venue, duration and capacity of the last fixture', () => {
    const values = { venueName: 'Abbey Road', lat: 53.8, lng: 0, durationMin: 90, capacity: 14 };

    expect(buildDefaultDraft(SQUAD, [buildFixture(values)], NOW)).toMatchObject(values);
  });

  it('does not copy the notes', () => {
    expect(buildDefaultDraft(SQUAD, [buildFixture({ notes: 'Cup final' })], NOW).notes).toBe('');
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
