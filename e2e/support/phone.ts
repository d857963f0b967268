import { SAN_FRANCISCO } from '../../server/test/builders/venues';

/** Browser options for a phone that is signed in with `token`, if given, and knows its `place`. */
export function phoneOptions(
  url,
  { token = undefined, place = SAN_FRANCISCO, permissions = [], ...options } = {},
) {
  const localStorage = token ? [{ name: 'nightlife.token', value: token }] : [];
  return {
    baseURL: `${url}/app/`,
    serviceWorkers: 'block',
    permissions: place ? ['geolocation', ...permissions] : permissions,
    geolocation: place ? { latitude: place.lat, longitude: place.lng } : undefined,
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    ...options,
  };
}
