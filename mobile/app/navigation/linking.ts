import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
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
  getStateFromPath: (path, config) => getStateFromPath(path.replace(MOUNT_POINT, ''), config),
  getPathFromState: (state, config) => `/app${getPathFromState(state, config)}`,
};
