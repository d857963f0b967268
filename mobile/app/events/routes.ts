import { lazy } from 'react';
import { risesFromBottom, type Routes } from '../navigation/routes';
import type { EventsParams } from './params';
import TicketScreen from './TicketScreen';

export const eventsRoutes: Routes<EventsParams> = {
  Event: { screen: lazy(() => import('./EventScreen')), path: 'event/:id' },
  EventEditor: {
    screen: lazy(() => import('./EventEditorScreen')),
    path: 'edit-event',
    options: risesFromBottom,
  },
  EventManage: { screen: lazy(() => import('./EventManageScreen')), path: 'event/:id/manage' },
  Checkout: { screen: lazy(() => import('./CheckoutScreen')), path: 'event/:eventId/checkout' },
  OrderConfirmation: { screen: lazy(() => import('./OrderConfirmationScreen')), path: 'order/:id' },
  // In the first bundle, so that it opens at the door whatever the signal.
  Ticket: { screen: TicketScreen, path: 'ticket/:id' },
  ScannerEvents: { screen: lazy(() => import('./ScannerEventsScreen')), path: 'scanner' },
  Scanner: { screen: lazy(() => import('./ScannerScreen')), path: 'scanner/:eventId' },
  ScanActivity: {
    screen: lazy(() => import('./ScanActivityScreen')),
    path: 'scanner/:eventId/activity',
  },
};
