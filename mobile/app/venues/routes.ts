import { lazy } from 'react';
import { risesFromBottom, type Routes } from '../navigation/routes';
import type { VenuesParams } from './params';

export const venuesRoutes: Routes<VenuesParams> = {
  Venue: { screen: lazy(() => import('./VenueScreen')), path: 'venue/:id' },
  VenueEditor: {
    screen: lazy(() => import('./VenueEditorScreen')),
    path: 'edit-venue',
    options: risesFromBottom,
  },
  VenueInsights: {
    screen: lazy(() => import('./VenueInsightsScreen')),
    path: 'venue/:id/insights',
  },
};
