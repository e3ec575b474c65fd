import fc from 'fast-check';
import { formatCoordinates, parsePlaceQuery } from '..';
import { getDistanceMetres } from '../../geo';

const BAKER_BEACH = { lat: 37.7936, lon: -122.4836 };

describe('coordinates', () => {
  test.each([
    '37.7936, -122.4836',
    '37.7936,-122.4836',
    '  37.7936 \t -122.4836\n',
    '(37.7936, -122.4836)',
    '+37.7936 / -122.4836',
    '37.7936, −122.4836',
    '37.7936, –122.4836.',
    '\u202A37.7936,\u00A0-122.4836\u202C',
    '37,7936 -122,4836',
    '37,7936, -122,4836',
    '37,7936,-122,4836',
    '37,7936; -122,4836',
    '37.7936° N, 122.4836° W',
    '37,79360° N, 122,48360° W',
    '37.7936n122.4836w',
    'N37.7936 W122.4836',
    '122.4836W 37.7936N',
    'W 122.4836, N 37.7936',
    '37.7936 north, 122.4836 west',
    '37.7936 N, -122.4836 W',
    '37.7936 N -122.4836',
    'Lat: 37.7936, Long: -122.4836',
    'longitude -122.4836 latitude 37.7936',
    'geo:37.7936,-122.4836',
    "37°47.616'N 122°29.016'W",
    'N 37 47.616 W 122 29.016',
    `37°47'36.96"N 122°29'00.96"W`,
    '37°47′36.96″N 122°29′0.96″W',
    '37º 47’ 36,96” N, 122º 29’ 0,96” W',
    "37°47'36.96''N 122°29'0.96''W",
    `37 deg 47' 36.96" N, 122 deg 29' 0.96" W`,
    '37:47:36.96N 122:29:00.96W',
    '37 47 36.96 -122 29 0.96',
  ])('reads %j', text => {
    expect(parsePlaceQuery(text)).toEqual({ kind: 'position', position: BAKER_BEACH });
  });

  test.each([
    ['0, 0', 0, 0],
    ['37,122', 37, 122],
    ['48,85,2,35', 48.85, 2.35],
    ['-0.5, -0.12', -0.5, -0.12],
    ["-0°30', -0°15'", -0.5, -0.25],
    ['48 30 12 15', 48.5, 12.25],
    ['33.87 S 151.21 E', -33.87, 151.21],
    ['-90, 180', -90, 180],
  ])('reads %j as %d, %d', (text, lat, lon) => {
    expect(parsePlaceQuery(text)).toEqual({ kind: 'position', position: { lat, lon } });
  });

  test.each([
    ['95.1, 10.2', 'Latitude must be between'],
    ['-122.4836, 37.7936', 'It comes first'],
    ['37.5, 200.5', 'Longitude must be between'],
    ["37°75'N 122°10'W", 'below 60'],
    ['37.79N 22.48S', 'one latitude (N or S) and one longitude'],
    ['-37.79 N, 122.48 E', 'A minus sign'],
    ['37.7936', 'a latitude and a longitude'],
    ['37.79, -122.48, 15.5', 'a latitude and a longitude'],
  ])('names what is wrong with %j', (text, cause) => {
    expect(parsePlaceQuery(text)).toEqual({
      kind: 'invalid',
      message: expect.stringContaining(cause),
    });
  });

  test('reads back any formatted position', () => {
    const positions = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(positions, position => {
        const query = parsePlaceQuery(formatCoordinates(position));
        return query.kind === 'position' && getDistanceMetres(query.position, position) < 10;
      }),
    );
  });
});

describe('names', () => {
  test.each([
    '',
    'Detroit, Michigan',
    'Essen',
    'West',
    'Route 66',
    '10115',
    '114 55',
    '100-0001',
    'N1E 2S3',
    '東京',
  ])('searches for %j by name', name => {
    expect(parsePlaceQuery(name)).toEqual({ kind: 'name', name });
  });

  test('collapses whitespace', () => {
    expect(parsePlaceQuery('  Baker   Beach ')).toEqual({ kind: 'name', name: 'Baker Beach' });
  });
});

describe('map links', () => {
  test.each([
    'https://www.google.com/maps/place/Baker+Beach/@37.75,-122.51,12z/data=!3m1!4b1!8m2!3d37.7936!4d-122.4836!16s',
    'https://www.google.co.uk/maps/place/Baker+Beach/@37.75,-122.51,12z/data=!8m2!3d37.77!4d-122.41!3m5!8m2!3d37.7936!4d-122.4836',
    'https://maps.apple.com/?ll=37.7936,-122.4836&q=Baker%20Beach',
    'Look: https://maps.apple.com/place?center=37.75,-122.51&coordinate=37.7936%2C-122.4836&name=Baker%20Beach',
  ])('takes the pin and its name from %s', link => {
    expect(parsePlaceQuery(link)).toEqual({
      kind: 'position',
      position: BAKER_BEACH,
      name: 'Baker Beach',
    });
  });

  test.each([
    'https://www.google.com/maps/@37.7936,-122.4836,15z',
    'google.com/maps?q=37.7936,-122.4836',
    'https://maps.google.com/?ll=37.75,-122.51&q=loc:37.7936,-122.4836(Pin)',
    'https://www.google.com/maps/search/?api=1&query=37.7936%2C-122.4836',
    'https://www.google.com/maps/search/37.7936,+-122.4836?entry=tts',
    "https://www.google.com/maps/place/37%C2%B047'36.96%22N+122%C2%B029'00.96%22W/@37.75,-122.51,12z",
    'https://www.google.com/maps/dir/A/B/@37.75,-122.51,12z/data=!2m2!1d-122.41!2d37.77!1m5!2m2!1d-122.4836!2d37.7936',
    'https://maps.apple.com/frame?center=37.7936,-122.4836&span=0.1,0.1',
  ])('takes the position from %s', link => {
    expect(parsePlaceQuery(link)).toEqual({ kind: 'position', position: BAKER_BEACH });
  });

  test('searches by name when the link has only a name', () => {
    expect(parsePlaceQuery('https://maps.apple.com/?q=Baker+Beach')).toEqual({
      kind: 'name',
      name: 'Baker Beach',
    });
  });

  test.each([
    ['https://maps.app.goo.gl/Xy12AbCd', 'Short links'],
    ['Baker Beach goo.gl/maps/Xy12AbCd', 'Short links'],
    ['https://maps.apple/p/Xy12AbCd', 'Short links'],
    ['https://maps.google.com/?cid=123456', 'has no coordinates'],
    ['https://www.google.com/maps/place/data=!4m2!3m1!1s0x8085', 'has no coordinates'],
    ['https://www.google.com/maps/place/Caf%C3', 'cut off'],
    ['https://example.com/37.79,-122.48', 'Only Google Maps and Apple Maps'],
  ])('names what is wrong with %s', (link, cause) => {
    expect(parsePlaceQuery(link)).toEqual({
      kind: 'invalid',
      message: expect.stringContaining(cause),
    });
  });
});
