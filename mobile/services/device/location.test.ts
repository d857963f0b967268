import * as Location from 'expo-location';
import { locate } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const fix = (accuracy) => ({ coords: { latitude: 51.5, longitude: -0.1, accuracy } });
const never = new Promise(() => {});

function phone({ status = 'granted', services = true, current = fix(20), last = null }) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.hasServicesEnabledAsync.mockResolvedValue(services);
  Location.getCurrentPositionAsync.mockResolvedValue(current);
  Location.getLastKnownPositionAsync.mockResolvedValue(last);
}

beforeEach(() => jest.useFakeTimers());

const here = { lat: 51.5, lng: -0.1 };

test.each([
  ['a good fix', {}, {}, { ...here, approximate: false }],
  ['an approximate one', { current: fix(3000) }, {}, { ...here, approximate: true }],
  ['a refusal', { status: 'denied' }, {}, 'refused'],
  ['services off', { status: 'denied', services: false }, {}, 'servicesOff'],
  [
    'a slow fix, with an earlier one',
    { current: never, last: fix(50) },
    {},
    { ...here, approximate: false },
  ],
  ['a slow fix, with none', { current: never }, {}, 'slow'],
  ['a slow fix for a pin', { current: never, last: fix(50) }, { exact: true }, 'slow'],
])('%s', async (_, state, options, outcome) => {
  phone(state);
  const answer = locate(options);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await answer).toEqual(outcome);
});
