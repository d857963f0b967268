import type { Position } from '@nightlife/contract';

export interface Destination extends Position {
  name: string;
}

export interface RideApp {
  name: string;
  /** The app's configuration must declare it, or the phone will not say that it is installed. */
  scheme: string;
  linkTo: (destination: Destination) => string;
}

const query = (fields: Record<string, string | number>) =>
  Object.entries(fields)
    .map(([name, value]) => `${encodeURIComponent(name)}=${encodeURIComponent(value)}`)
    .join('&');

/** Never in exponent form, which a position beside the equator or Greenwich would take. */
const degrees = (value: number) => String(Number(value.toFixed(6)));

export const rideApps: RideApp[] = [
  {
    name: 'Uber',
    scheme: 'uber',
    linkTo: ({ name, lat, lng }) =>
      `uber://?${query({
        action: 'setPickup',
        pickup: 'my_location',
        'dropoff[latitude]': degrees(lat),
        'dropoff[longitude]': degrees(lng),
        'dropoff[nickname]': name,
      })}`,
  },
  {
    name: 'Lyft',
    scheme: 'lyft',
    linkTo: ({ lat, lng }) =>
      `lyft://ridetype?${query({
        id: 'lyft',
        'destination[latitude]': degrees(lat),
        'destination[longitude]': degrees(lng),
      })}`,
  },
  {
    name: 'Gett',
    scheme: 'gett',
    linkTo: ({ lat, lng }) =>
      `gett://order?${query({
        pickup: 'my_location',
        dropoff_latitude: degrees(lat),
        dropoff_longitude: degrees(lng),
      })}`,
  },
];

export function directionsLink({ lat, lng }: Position, platform: string): string {
  const spot = `${degrees(lat)},${degrees(lng)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${spot}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${spot}`;
}
