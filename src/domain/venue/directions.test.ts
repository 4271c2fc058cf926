import { buildDirectionsUrl } from './directions';

const PINNED_VENUE = {
  venueName: 'Goals (Pitch 2)',
  venueAddress: 'Pitch 2, Mill Lane; Leeds',
  lat: 53.8155,
  lng: -1.6017,
};
const UNPINNED_VENUE = { ...PINNED_VENUE, lat: null, lng: null };

describe('buildDirectionsUrl', () => {
  it('puts the coordinates in a maps link', () => {
    expect(buildDirectionsUrl(PINNED_VENUE, 'maps')).toBe('maps://?daddr=53.8155,-1.6017');
  });

  it('labels the coordinates in a geo link with the encoded venue name', () => {
    expect(buildDirectionsUrl(PINNED_VENUE, 'geo')).toBe(
      'geo:0,0?q=53.8155,-1.6017(Goals%20%28Pitch%202%29)',
    );
  });

  it.each([
    ['maps', 'maps://?daddr=Pitch%202%2C%20Mill%20Lane%3B%20Leeds'],
    ['geo', 'geo:0,0?q=Pitch%202%2C%20Mill%20Lane%3B%20Leeds'],
  ] as const)('puts the address in a %s link when there is no pin', (scheme, expectedUrl) => {
    expect(buildDirectionsUrl(UNPINNED_VENUE, scheme)).toBe(expectedUrl);
  });

  it('treats a longitude of 0 as a coordinate', () => {
    expect(buildDirectionsUrl({ ...PINNED_VENUE, lng: 0 }, 'maps')).toBe('maps://?daddr=53.8155,0');
  });
});
