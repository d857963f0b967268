import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform, Share } from 'react-native';
import { SearchMap } from '@/components/map/SearchMap';
import { store } from '@/store';
import { renderInApp } from '@/test/render';
import { RideSheet } from './RideSheet';
import { VenueCard } from './VenueCard';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('MapView', props);
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Circle: 'Circle',
    PROVIDER_GOOGLE: 'google',
  };
});

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

beforeEach(() => jest.clearAllMocks());

describe('the ride sheet', () => {
  const destination = { name: 'Rum & Roses', lat: 37.7726, lng: -122.4129 };

  function openWith(...installed) {
    jest.spyOn(Linking, 'canOpenURL').mockImplementation(async (url) => installed.includes(url));
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderInApp(<RideSheet visible onClose={jest.fn()} destination={destination} />);
  }

  test.each([
    [
      'Uber',
      'uber://?action=setPickup&pickup=my_location&dropoff%5Blatitude%5D=37.7726&dropoff%5Blongitude%5D=-122.4129&dropoff%5Bnickname%5D=Rum%20%26%20Roses',
    ],
    [
      'Lyft',
      'lyft://ridetype?id=lyft&destination%5Blatitude%5D=37.7726&destination%5Blongitude%5D=-122.4129',
    ],
    [
      'Gett',
      'gett://order?pickup=my_location&dropoff_latitude=37.7726&dropoff_longitude=-122.4129',
    ],
  ])(
    'offers %s alone when only it is installed, with the destination filled in',
    async (name, link) => {
      openWith(`${name.toLowerCase()}://`);
      fireEvent.press(await screen.findByText(name));
      expect(screen.getAllByText(/destination filled in/)).toHaveLength(1);
      expect(Linking.openURL.mock.calls).toEqual([[link]]);
    },
  );

  test("with none installed, falls back to the system's maps", async () => {
    openWith();
    await screen.findByText(/No ride app/);
    fireEvent.press(screen.getByText('Directions'));
    const links = {
      ios: 'https://maps.apple.com/?daddr=37.7726,-122.4129&dirflg=d',
      android: 'https://www.google.com/maps/dir/?api=1&destination=37.7726,-122.4129',
    };
    expect(Linking.openURL.mock.calls).toEqual([[links[Platform.OS]]]);
  });
});

describe('a card from an old cache', () => {
  const [url, name] = ['https://nightlife.example/s/venue/1', 'Low Tide'];
  const venue = {
    id: '1',
    name,
    shareUrl: url,
    distanceKm: 1.609,
    timeZone: 'UTC',
    hours: {},
    hourExceptions: [],
    temporarilyClosed: true,
    opening: { state: 'open', changesAt: '2020-01-04T02:00:00Z', night: '2020-01-03' },
    special: { text: 'Two for one', endsAt: '2020-01-04T00:00:00Z' },
    goingCount: 12,
    ratingAvg: 4.25,
    ratingCount: 4,
    moodTags: [],
    viewer: { following: false },
  };

  test('drops what has lapsed since', () => {
    renderInApp(<VenueCard venue={venue} />);
    expect(screen.getByText('★ 4.3 (4) · 1 mi')).toBeTruthy();
    expect(screen.queryByText(/Open until|going|Two for one/)).toBeNull();
  });

  test("shares the venue's link", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    renderInApp(<VenueCard venue={venue} />);
    await act(async () => fireEvent.press(screen.getByLabelText('Share Low Tide')));
    const calls = {
      ios: [{ url }, { subject: name }],
      android: [{ message: url, title: name }, { dialogTitle: name }],
    };
    expect(share.mock.calls).toEqual([calls[Platform.OS]]);
  });
});

describe('the map', () => {
  const area = { lat: 0, lng: 10, radiusKm: 10 };
  const pin = (id, lat) => ({ id, name: id, lat, lng: 10, openNow: false, thumbUrl: null });
  const pins = [pin('Lone', -0.01), pin('Twin', 0.05), pin('Other twin', 0.0505)];
  const onSelect = jest.fn();

  function show(googleMaps) {
    Constants.expoConfig.extra = { googleMaps };
    renderInApp(<SearchMap {...{ area, pins, onSelect }} selectedId={null} />);
    fireEvent(screen.getByTestId('map-frame'), 'layout', {
      nativeEvent: { layout: { width: 400, height: 600 } },
    });
  }

  test("is drawn by the app when only the other platform has Google's key", () => {
    show({ ios: Platform.OS !== 'ios', android: Platform.OS !== 'android' });
    expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
    fireEvent.press(screen.getByLabelText('Lone'));
    expect(onSelect.mock.calls).toEqual([['Lone']]);
  });

  test("with a key is Google's, with clusters and search this area", () => {
    show({ [Platform.OS]: true });
    const map = screen.UNSAFE_getByType('MapView');
    expect(map.props).toMatchObject({
      provider: 'google',
      initialRegion: { latitude: 0, longitude: 10 },
    });
    expect(screen.UNSAFE_getByType('Circle').props.radius).toBe(10_000);
    fireEvent(map, 'mapReady');
    expect(screen.getByLabelText('Lone').props.coordinate).toEqual({
      latitude: -0.01,
      longitude: 10,
    });

    fireEvent.press(screen.getByLabelText('2 venues'));
    const between = expect.objectContaining({ latitude: expect.closeTo(0.05025, 4) });
    expect(mockAnimateToRegion.mock.calls).toEqual([[between, 300]]);
    expect(screen.getByLabelText('Other twin')).toBeTruthy();

    const dragged = { latitude: 1, longitude: 11, latitudeDelta: 0.1, longitudeDelta: 0.067 };
    fireEvent(map, 'regionChangeComplete', dragged, { isGesture: true });
    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
    fireEvent.press(screen.getByText('Search this area'));
    expect(store.getState().area).toMatchObject({
      centre: { source: 'map', lat: 1, lng: 11 },
      radiusKm: 6,
    });
  });
});
