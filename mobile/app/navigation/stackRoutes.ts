import { accountsRoutes } from '../accounts/routes';
import { eventsRoutes } from '../events/routes';
import { feedRoutes } from '../feed/routes';
import { galleryRoutes } from '../gallery/routes';
import { mediaRoutes } from '../media/routes';
import { venuesRoutes } from '../venues/routes';
import type { StackParams } from './params';
import type { Route } from './routes';

/** Every screen that opens above the tabs. Each area has checked its screens against its params. */
export const stackRoutes = Object.entries({
  ...feedRoutes,
  ...venuesRoutes,
  ...galleryRoutes,
  ...eventsRoutes,
  ...accountsRoutes,
  ...mediaRoutes,
}) as [keyof StackParams, Route<keyof StackParams>][];
