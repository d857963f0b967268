import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { getOpeningLink } from '@/services/device/links';
import type { StackParams } from './params';
import { stackRoutes } from './stackRoutes';

/** The web build lives under /app and shared links under /s; the rest of the path is the same. */
const MOUNT_POINT = /^\/?(?:app|s)(?=[/?]|$)/;

export const linking: LinkingOptions<StackParams> = {
  // The system hands over https links only for the domains that the app has claimed.
  prefixes: ['nightlife://', 'https://*'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          News: '',
          Venues: 'venues',
          Events: 'events',
          Favourites: 'favourites',
          Wallet: 'wallet',
        },
      },
      ...Object.fromEntries(stackRoutes.map(([name, { path, parse }]) => [name, { path, parse }])),
    },
  },
  getInitialURL: getOpeningLink,
  getStateFromPath: (path, config) => {
    const state = getStateFromPath(path.replace(MOUNT_POINT, ''), config);
    // A route that remembers its path writes it to the address bar as it is, with no mount point.
    const opened = state && findFocusedRoute(state);
    if (opened) delete opened.path;
    return state;
  },
  getPathFromState: (state, config) => `/app${getPathFromState(state, config)}`,
};
