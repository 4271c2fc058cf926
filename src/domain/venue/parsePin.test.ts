import { parsePin } from './parsePin';

const PIN = { lat: 53.8155, lng: -1.6017 };
const EXACT_RESULT = { pin: PIN, isApproximate: false };

describe('parsePin', () => {
  it.each([
    '53.8155, -1.6017',
    '53.8155,-1.6017',
    ' 53.8155\u00a0-1.6017\n',
    '+53.8155; −1.6017',
    '53.8155, - 1.6017',
    '(53.8155, -1.6017)',
    '[53.8155, –1.6017]',
    '53,8155, -1,6017',
    '\u200e53.8155, \u200e-1.6017',
    '53.81550000001, -1.60169999999',
    'geo:53.8155,-1.6017',
    'Pitch 2, 12 Mill Lane, £5.00, 7.30 start (53.8155, -1.6017). See you there!',
  ])('reads the decimal pair in %j', text => {
    expect(parsePin(text)).toEqual(EXACT_RESULT);
  });

  it.each([
    '53.8155°, -1.6017°',
    '53.81550° N, 1.60170° W',
    '53.8155n 1.6017w',
    '53.8155 north, 1.6017 west',
    '53.8155 N, -1.6017 W',
    '1.6017° W, 53.8155° N',
    'N53.8155 W1.6017',
    'Longitude: -1.6017, Latitude: 53.8155',
    '53°48\'55.8"N 1°36\'06.12"W',
    '53° 48′ 55.8″ N, 1° 36′ 6.12″ W',
    '53º48’55.8”N 1º36’06.12”W',
    "N 53° 48.93' W 1° 36.102'",
  ])('reads the degrees and hemispheres in %j', text => {
    expect(parsePin(text)).toEqual(EXACT_RESULT);
  });

  it.each([
    ['33.8915° S, 151.2248° E', { lat: -33.8915, lng: 151.2248 }],
    ['52.6221 North 1.3091 East', { lat: 52.6221, lng: 1.3091 }],
    ['51.5, 0', { lat: 51.5, lng: 0 }],
  ])('keeps the signs of %j', (text, pin) => {
    expect(parsePin(text)).toMatchObject({ pin });
  });

  it.each([
    'https://www.google.com/maps/place/Hub/@53.9,-1.7,17z/data=!3m1!4b1!8m2!3d53.8155!4d-1.6017!16s',
    'https://www.google.co.uk/maps/place/Hub/data=!8m2!3d53.8!4d-1.5!3m5!8m2!3d53.8155!4d-1.6017',
    'https://maps.google.com/?ll=53.9,-1.7&q=53.8155,-1.6017',
    'https://maps.google.com/maps?q=loc:53.8155,+-1.6017',
    'https://www.google.com/maps/search/?api=1&query=53.8155%2C-1.6017',
    'https://www.google.com/maps/dir/?api=1&origin=51.5,-0.1&destination=53.8155%2c%20-1.6017',
    'https://www.google.com/maps/search/53.8155,+-1.6017?entry=tts',
    'https://maps.apple.com/place?name=Caf%C3%A9%20100%&coordinate=53.8155%2C-1.6017',
    'https://maps.apple.com/?q=Kirkstall%20Hub&sll=53.9,-1.7&ll=53.8155,-1.6017',
    'https://maps.apple.com/?saddr=51.5,-0.1&daddr=53.8155,-1.6017',
    'maps.apple.com?q=53.8155,-1.6017',
    'Kirkstall Sports Hub\n<https://maps.apple.com/?ll=53.8155,-1.6017>',
    "We're here: https://maps.google.com/?q=53.8155,-1.6017. Bring bibs",
  ])('reads the pin of the link in %j', text => {
    expect(parsePin(text)).toEqual(EXACT_RESULT);
  });

  it('marks the centre of a viewport as approximate', () => {
    const result = parsePin('https://www.google.com/maps/@53.8155,-1.6017,17z');

    expect(result).toEqual({ pin: PIN, isApproximate: true });
  });

  it.each([
    [' ', 'required'],
    ['https://maps.app.goo.gl/Xy12AbC', 'shortLink'],
    ['Kirkstall Sports Hub goo.gl/maps/Xy12AbC', 'shortLink'],
    ['https://maps.apple/p/Ab1.cD2', 'shortLink'],
    ['https://maps.apple.com/?q=Kirkstall+Sports+Hub', 'linkWithoutCoordinates'],
    ['https://maps.google.com/?q=2,+12+Mill+Lane', 'linkWithoutCoordinates'],
    ['Pitch 2, 12 Mill Lane, London N1 or E8', 'unrecognised'],
    ['53.8155', 'unrecognised'],
    ['53,81', 'unrecognised'],
    ['153.8155, -1.6017', 'outOfRange'],
    ['53.8155, -181.6017', 'outOfRange'],
  ])('rejects %j as %s', (text, error) => {
    expect(parsePin(text)).toEqual({ error });
  });
});
