import { parseCoordinates } from './coordinates';

test.each([
  ['37.7749, -122.4194', 37.7749, -122.4194],
  [' (37.7749 −122.4194) ', 37.7749, -122.4194],
  ['48,1374, 11,5755', 48.1374, 11.5755],
  ['33.8568° S, 151.2153° E', -33.8568, 151.2153],
  ['122.5 W 37.5 N', 37.5, -122.5],
  [`51°30'36"N 0°07'30"W`, 51.51, -0.125],
  ['geo:-0.18,-78.47', -0.18, -78.47],
  ['https://maps.example/?ll=52.52%2C13.405&z=4', 52.52, 13.405],
  ['https://maps.example/place/Bar/@1.5,2.5,17z/data=!3d40.72!4d-73.99', 40.72, -73.99],
])('%s is a position', (typed, lat, lng) => {
  expect(parseCoordinates(typed)).toEqual({
    lat: expect.closeTo(lat, 6),
    lng: expect.closeTo(lng, 6),
  });
});

test.each(['', '94110', '11 45', '91.0, 10.0', 'Oakland, CA', 'https://maps.example/abc'])(
  '%j is not',
  (typed) => {
    expect(parseCoordinates(typed)).toBeNull();
  },
);
