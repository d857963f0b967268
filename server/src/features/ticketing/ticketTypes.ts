import type { Sales, TicketTypeOffer } from '@nightlife/contract';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Context, ViewerContext } from '../../core/context';
import { ticketTypes } from '../../core/database/schema';
import { onlyRow, selectRows } from '../../core/database/statement';
import { invalidField, Refusal } from '../../core/refusal';
import { requireEventManager } from '../../rules/eventAccess';
import { admittedAt } from './door';
import { releaseHolds } from './stock';

type TypeRow = typeof ticketTypes.$inferSelect;

const takenOf = ({ sold, held }: TypeRow) => sold + held;

function requireEditable(type: TypeRow | undefined, offer: TicketTypeOffer, index: number) {
  const field = (name: string) => `ticketTypes.${index}.${name}`;
  if (!type) throw invalidField(field('id'), 'invalid', 'This event has no such ticket type.');
  const limit = takenOf(type);
  if (offer.capacity < limit) {
    throw new Refusal('capacity_below_sales', `${limit} of ${type.name} are sold or held.`, {
      limit,
      fields: { [field('capacity')]: `too_small:${limit}` },
    });
  }
  if (limit > 0 && offer.currency !== type.currency) {
    throw new Refusal('ticket_type_has_sales', `${type.name} has sales in ${type.currency}.`);
  }
}

/** Makes the event's types match the offers. The events feature holds its lock. */
export async function storeTicketTypes(
  tx: Context,
  { eventId, ticketTypes: offers }: { eventId: string; ticketTypes: TicketTypeOffer[] },
) {
  await releaseHolds(tx, eventId);
  const stored = await tx.db.select().from(ticketTypes).where(eq(ticketTypes.eventId, eventId));
  const dropped = stored.filter((type) => !offers.some((offer) => offer.id === type.id));
  const inUse = dropped.find((type) => takenOf(type) > 0);
  if (inUse) {
    throw new Refusal('ticket_type_has_sales', `${inUse.name} has sales and cannot be deleted.`);
  }
  const droppedIds = dropped.map((type) => type.id);
  if (dropped.length) await tx.db.delete(ticketTypes).where(inArray(ticketTypes.id, droppedIds));

  for (const [position, offer] of offers.entries()) {
    const { id, salesEndAt, ...fields } = offer;
    const values = { ...fields, position, salesEndAt: salesEndAt ? new Date(salesEndAt) : null };
    if (id) {
      const type = stored.find((each) => each.id === id);
      requireEditable(type, offer, position);
      await tx.db.update(ticketTypes).set(values).where(eq(ticketTypes.id, id));
    } else {
      await tx.db.insert(ticketTypes).values({ ...values, eventId });
    }
  }
}

export async function readSales(ctx: ViewerContext, eventId: string): Promise<Sales> {
  const { rsvpCount } = await requireEventManager(ctx, eventId);
  const totals = await selectRows<Omit<Sales, 'rsvpCount'>>(
    ctx.db,
    sql`select count(*)::int as "paidOrderCount",
        coalesce(sum(total_minor - fee_minor), 0)::float8 as "takingsMinor",
        (select coalesce(sum(sold), 0)::int from ticket_types where event_id = ${eventId})
          as "soldCount",
        ${admittedAt(eventId)} as "admittedCount"
      from orders where event_id = ${eventId} and status = 'paid'`,
  );
  return { rsvpCount, ...onlyRow(totals) };
}
