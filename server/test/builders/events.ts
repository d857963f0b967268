const HOUR = 3_600_000;

/** A ticket type to offer: 100 at $20 unless overridden. */
export const ticketType = (overrides = {}) => ({
  name: 'General admission',
  priceMinor: 2000,
  currency: 'USD',
  capacity: 100,
  ...overrides,
});

/**
 * A published event with one ticket type. It starts `inHours` from the server's now and lasts
 * `hours`, unless its times are given.
 */
export async function createEvent(organiser, { inHours = 2, hours = 6, ...fields }) {
  const { now } = await organiser.api.getHealth();
  const start = new Date(fields.startsAt ?? Date.parse(now) + inHours * HOUR);
  const end = new Date(fields.endsAt ?? start.getTime() + hours * HOUR);
  return organiser.api.createEvent({
    body: {
      title: 'Afterglow',
      description: 'House and disco until late.',
      moodTags: ['dance'],
      status: 'published',
      ticketTypes: [ticketType()],
      ...fields,
      startsAt: start.toISOString(),
      endsAt: end.toISOString(),
    },
  });
}

/** A pending order, of the event's first ticket type unless another is given. */
export const orderTickets = (buyer, event, quantity = 1, type = event.ticketTypes[0]) =>
  buyer.api.createOrder({
    body: { eventId: event.id, items: [{ ticketTypeId: type.id, quantity }] },
  });

export const pay = (buyer, order) => buyer.api.payOrder({ params: { id: order.id } });

/** A paid order, with its `tickets`. */
export const buyTickets = async (buyer, event, quantity = 1, type = event.ticketTypes[0]) =>
  pay(buyer, await orderTickets(buyer, event, quantity, type));

export const addScanner = (organiser, event, { mobile }) =>
  organiser.api.addScanner({ params: { id: event.id }, body: { mobile } });

export const scan = (scanner, event, code, idempotencyKey?) =>
  scanner.api.scanTicket({ body: { eventId: event.id, code }, idempotencyKey });

export const cancelEvent = (organiser, event) =>
  organiser.api.cancelEvent({ params: { id: event.id } });

/** The event as this account now sees it. */
export const seeEvent = (account, event) => account.api.getEvent({ params: { id: event.id } });

export const seeOrder = (buyer, order) => buyer.api.getOrder({ params: { id: order.id } });

export const editEvent = (organiser, event, body) =>
  organiser.api.updateEvent({ params: { id: event.id }, body });
