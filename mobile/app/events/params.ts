export type EventsParams = {
  Event: { id: string };
  EventEditor: { id?: string; venueId?: string; promoterId?: string; copyOf?: string } | undefined;
  EventManage: { id: string };
  Checkout: { eventId: string };
  OrderConfirmation: { id: string };
  Ticket: { id: string };
  ScannerEvents: undefined;
  Scanner: { eventId: string };
  ScanActivity: { eventId: string };
};
