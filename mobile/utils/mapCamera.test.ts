import { moveCamera, project, unproject } from './mapCamera';

const near = ({ x, y }, digits = 1) => ({
  x: expect.closeTo(x, digits),
  y: expect.closeTo(y, digits),
});

test('a venue across the date line is drawn just to the east', () => {
  const camera = { lat: 0, lng: 179.99, kmPerPoint: 0.1 };
  expect(project(camera, { lat: 0.01, lng: -179.99 })).toEqual(near({ x: 22.24, y: -11.12 }));
});

test.each([0, 37.8, -78, 90])(
  'at latitude %d, a spot on the map is drawn where it was taken',
  (lat) => {
    const camera = { lat, lng: -179.9, kmPerPoint: 0.1 };
    const offset = { x: -150, y: 220 };
    expect(project(camera, unproject(camera, offset))).toEqual(near(offset, 4));
  },
);

test('a pinch keeps the ground under the fingers', () => {
  const camera = { lat: 51.5, lng: -0.1, kmPerPoint: 0.01 };
  const [from, to] = [
    { x: 80, y: -40 },
    { x: 20, y: 60 },
  ];
  expect(project(moveCamera(camera, 2, from, to), unproject(camera, from))).toEqual(near(to));
});
