import { act, fireEvent, screen } from '@testing-library/react-native';
import { centreOnDevice } from '@/hooks/location/useLocating';
import { api } from '@/services/api';
import { locate } from '@/services/device/location';
import { store } from '@/store';
import { areaActions } from '@/store/area';
import { renderInApp } from '@/test/render';
import { DemoOffer } from './DemoOffer';

jest.mock('@/services/device/location');

const inLondon = { lat: 51.507351, lng: -0.127758, approximate: false };
const centre = () => store.getState().area.centre;

test('someone who opens the demo far from its city is offered a jump there', async () => {
  const city = { name: 'San Francisco', lat: 37.7749, lng: -122.4194 };
  jest.spyOn(api, 'getHealth').mockResolvedValue({ now: '2027-03-06T04:00:00Z', demo: { city } });
  locate.mockResolvedValue(inLondon);
  renderInApp(<DemoOffer />);
  await act(centreOnDevice);
  expect(centre()).toEqual({ source: 'device', lat: 51.507, lng: -0.128 });

  fireEvent.press(await screen.findByText('Go there'));
  expect(centre()).toEqual({ source: 'place', ...city });
  expect(screen.queryByText('Go there')).toBeNull();
});

test('a position that arrives after a place was chosen does not replace it', async () => {
  locate.mockResolvedValue(inLondon);
  const waiting = centreOnDevice();
  store.dispatch(areaActions.centreChosen({ source: 'place', name: 'Oslo', lat: 59.9, lng: 10.7 }));
  await waiting;
  expect(centre().name).toBe('Oslo');
});
