import { buildFixture, NOW } from '@dev/testing/builders';

import type { Fixture } from './contracts';
import { buildRepeatedFixture, groupFixtures } from './fixtureList';

function buildFixtureAt(time: string, overrides: Partial<Fixture> = {}) {
  return buildFixture({ kickoffAt: Date.parse(time), ...overrides });
}

describe('groupFixtures', () => {
  it('starts each group with the fixture nearest to now', () => {
    const fixtures = ['21', '14', '07', '01'].map(day => buildFixtureAt(`2027-01-${day}T19:00Z`));

    expect(groupFixtures(fixtures, NOW)).toEqual({
      upcomingFixtures: [fixtures[1], fixtures[0]],
      pastFixtures: [fixtures[2], fixtures[3]],
    });
  });

  it.each([
    ['2027-01-14T19:59Z', 0],
    ['2027-01-14T20:00Z', 1],
  ])('at %s counts %i past fixtures for an hour from 19:00', (time, expectedCount) => {
    const { pastFixtures } = groupFixtures([buildFixture()], Date.parse(time));

    expect(pastFixtures).toHaveLength(expectedCount);
  });
});

describe('buildRepeatedFixture', () => {
  it.each([
    ['a week later', '2027-01-14T19:00Z', '2027-01-21T19:00Z'],
    [
      'at the same local time after the clocks go forward',
      '2027-03-25T19:00Z',
      '2027-04-01T18:00Z',
    ],
    ['at the same local time after the clocks go back', '2027-10-28T18:00Z', '2027-11-04T19:00Z'],
    ['in the future after a break', '2026-12-09T19:00Z', '2027-01-20T19:00Z'],
  ])('kicks off %s', (_, time, expectedTime) => {
    const fixture = buildRepeatedFixture([buildFixtureAt(time)], NOW);

    expect(fixture?.kickoffAt).toBe(Date.parse(expectedTime));
  });

  it('copies the details of the latest fixture', () => {
    const details = {
      venueName: 'Abbey Road 3G',
      lat: 53.8,
      lng: -1.6,
      durationMin: 90,
      feePence: 650,
      capacity: 14,
      notes: 'Bibs',
    };
    const fixtures = [buildFixtureAt('2027-01-21T19:00Z', details), buildFixture()];

    expect(buildRepeatedFixture(fixtures, NOW)).toMatchObject(details);
  });

  it('skips a week that was cancelled', () => {
    const fixtures = [buildFixtureAt('2027-01-21T19:00Z', { status: 'cancelled' }), buildFixture()];

    expect(buildRepeatedFixture(fixtures, NOW)?.kickoffAt).toBe(Date.parse('2027-01-28T19:00Z'));
  });

  it('never copies a cancelled fixture', () => {
    expect(buildRepeatedFixture([buildFixture({ status: 'cancelled' })], NOW)).toBeNull();
  });
});
