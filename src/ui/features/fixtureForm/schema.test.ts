import '@ui/shared/i18n';

import { buildFixture } from '@dev/testing/builders';

import { buildFixtureSchema, buildFormValues, type FixtureFormValues } from './schema';

function parseValues(overrides: Partial<FixtureFormValues>, inCount = 0) {
  const values = { ...buildFormValues(buildFixture()), ...overrides };
  return buildFixtureSchema(inCount).safeParse(values);
}

describe('buildFixtureSchema', () => {
  it.each([
    ['', null],
    ['2', 2],
    [' 40 ', 40],
  ])('converts the capacity %j to %j', (capacity, expectedCapacity) => {
    expect(parseValues({ capacity }).data?.capacity).toBe(expectedCapacity);
  });

  it.each(['0', '1', '41', '7.5', '1e1', 'ten'])('rejects the capacity %j', capacity => {
    expect(parseValues({ capacity }).error?.issues).toMatchObject([
      { message: 'Enter 2 to 40, or choose No limit.' },
    ]);
  });

  it('rejects a capacity below the number of players in', () => {
    expect(parseValues({ capacity: '8' }, 9).error?.issues).toMatchObject([
      { message: '9 players are already in.' },
    ]);
  });

  it.each(['', '4', '721'])('rejects the duration %j', durationMin => {
    expect(parseValues({ durationMin }).error?.issues).toMatchObject([
      { message: 'Enter 5 to 720 minutes.' },
    ]);
  });

  it('joins the lines of a pasted address', () => {
    const result = parseValues({ venueAddress: '12 Mill Lane,\r\nLeeds\nLS5 3BW\n' });

    expect(result.data?.venueAddress).toBe('12 Mill Lane, Leeds, LS5 3BW');
  });

  it('rejects a pin that was set for another address', () => {
    const pin = { lat: 53.8, lng: -1.6, address: '1 Abbey Road' };

    expect(parseValues({ pin }).error?.issues).toMatchObject([{ path: ['venueAddress'] }]);
  });

  it('accepts a pin that was set before the address was typed', () => {
    const pin = { lat: 53.8, lng: 0, address: '' };

    expect(parseValues({ pin }).data).toMatchObject({ lat: 53.8, lng: 0 });
  });
});
