import { buildFixture } from '@dev/testing/builders';

import { listRecentVenues } from './recentVenues';

describe('listRecentVenues', () => {
  it('keeps the latest details of a venue that is used twice', () => {
    const latestFixture = buildFixture({ venueName: 'Abbey Road 3G', lat: 53.8, lng: -1.6 });
    const earlierFixture = buildFixture({ venueName: 'abbey road 3g' });

    expect(listRecentVenues([latestFixture, earlierFixture])).toEqual([latestFixture]);
  });

  it('returns the latest 6 venues', () => {
    const fixtures = [...'ABCDEFG'].map(venueName => buildFixture({ venueName }));

    expect(listRecentVenues(fixtures)).toEqual(fixtures.slice(0, 6));
  });
});
