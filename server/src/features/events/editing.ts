import {
  endsAfterStart,
  type Endpoints,
  type EventChanges,
  type Received,
} from '@nightlife/contract';
import { eq, sql } from 'drizzle-orm';
import { emit, inTransaction, type ViewerContext } from '../../core/context';
import { events } from '../../core/database/schema';
import { holds, onlyRow, selectRows } from '../../core/database/statement';
import { found, invalidField, notAllowed, Refusal } from '../../core/refusal';
import { requireEventManager, type EventRow } from '../../rules/eventAccess';
import { refuseWhen } from '../../rules/eventPhase';
import { isApproved, isOnEventTeam, managesHost } from '../../rules/permissions';
import { lockEvent } from '../../rules/ticketLocks';
import { requireOwnUploads } from '../../rules/uploads';
import { readEvent } from '../../views/event';

type Hosts = Pick<EventRow, 'venueId' | 'promoterId'>;

async function requireRightToHost({ db, viewer }: ViewerContext, { venueId, promoterId }: Hosts) {
  const [rights] = await selectRows<Record<'venue' | 'promoter' | 'approved', boolean>>(
    db,
    sql`select ${managesHost(viewer.id, venueId)} as venue,
        ${managesHost(viewer.id, promoterId)}
          and exists (select from promoters where id = ${promoterId}) as promoter,
        ${isApproved({ venueId, promoterId })} as approved
      from venues where id = ${venueId} and listed`,
  );
  const { venue, promoter, approved } = found(rights, 'venue');
  if (!venue && !promoter) throw notAllowed("Only this venue's managers can put an event on here.");
  if (promoterId && !approved && !(venue && promoter)) {
    throw new Refusal('promoter_not_approved', 'The venue has not approved this promoter.');
  }
}

/** A flyer is the viewer's own upload, or comes from an event of theirs that is being copied. */
async function requireFlyer(tx: ViewerContext, flyerId: string | null) {
  if (!flyerId) return;
  const inUseByTeam = sql`exists (select from events
    where flyer_id = ${flyerId} and ${isOnEventTeam(tx.viewer.id, events)} for key share)`;
  if (await holds(tx.db, inUseByTeam)) return;
  await requireOwnUploads(tx, 'flyerId', [flyerId], { photosOnly: true });
}

export function createEvent(ctx: ViewerContext, body: Received<Endpoints['createEvent']>['body']) {
  const { ticketTypes, startsAt, endsAt, ...fields } = body;
  return inTransaction(ctx, async (tx) => {
    await requireRightToHost(tx, fields);
    await requireFlyer(tx, fields.flyerId);
    const published = fields.status === 'published';
    const { eventId } = onlyRow(
      await tx.db
        .insert(events)
        .values({
          ...fields,
          startsAt: new Date(startsAt),
          endsAt: new Date(endsAt),
          publishedAt: published ? tx.now : null,
          createdAt: tx.now,
        })
        .returning({ eventId: events.id }),
    );
    // Types copied from another event are new ones here.
    const offers = ticketTypes.map((type) => ({ ...type, id: undefined }));
    await emit(tx, 'ticketTypesOffered', { eventId, ticketTypes: offers });
    if (published) await emit(tx, 'eventPublished', { eventId });
    return readEvent(tx, eventId);
  });
}

const hasGuests = ({ db }: ViewerContext, eventId: string) =>
  holds(
    db,
    sql`exists (select from orders where event_id = ${eventId})
      or exists (select from rsvps where event_id = ${eventId})`,
  );

const timeOrVenueDiffers = (before: EventRow, next: EventRow) =>
  before.venueId !== next.venueId ||
  before.startsAt.getTime() !== next.startsAt.getTime() ||
  before.endsAt.getTime() !== next.endsAt.getTime();

async function requireAllowedChange(tx: ViewerContext, before: EventRow, next: EventRow) {
  refuseWhen(['cancelled'], before, tx.now);
  if (!endsAfterStart(next)) {
    throw invalidField('endsAt', 'before_start', 'An event ends after it starts.');
  }
  const publishing = before.status === 'draft' && next.status === 'published';
  if (publishing || before.venueId !== next.venueId || before.promoterId !== next.promoterId) {
    await requireRightToHost(tx, next);
  }
  if (before.flyerId !== next.flyerId) await requireFlyer(tx, next.flyerId);
  if (!(await hasGuests(tx, before.id))) return;
  if (next.status === 'draft') {
    throw new Refusal('event_has_guests', 'An event with an order or RSVP stays published.');
  }
  if (timeOrVenueDiffers(before, next)) refuseWhen(['ended'], before, tx.now);
}

export function updateEvent(ctx: ViewerContext, eventId: string, changes: EventChanges) {
  const { ticketTypes, startsAt, endsAt, ...fields } = changes;
  return inTransaction(ctx, async (tx) => {
    await lockEvent(tx, eventId);
    const before = await requireEventManager(tx, eventId);
    const next: EventRow = {
      ...before,
      ...fields,
      startsAt: new Date(startsAt ?? before.startsAt),
      endsAt: new Date(endsAt ?? before.endsAt),
    };
    await requireAllowedChange(tx, before, next);
    const published = next.status === 'published';
    if (published) next.publishedAt ??= tx.now;
    await tx.db.update(events).set(next).where(eq(events.id, eventId));

    if (ticketTypes) await emit(tx, 'ticketTypesOffered', { eventId, ticketTypes });
    if (before.flyerId && before.flyerId !== next.flyerId) {
      await emit(tx, 'mediaReleased', { mediaIds: [before.flyerId] });
    }
    if (published && !before.publishedAt) await emit(tx, 'eventPublished', { eventId });
    else if (published && timeOrVenueDiffers(before, next)) {
      await emit(tx, 'eventChanged', { eventId });
    }
    return readEvent(tx, eventId);
  });
}

export function cancelEvent(ctx: ViewerContext, eventId: string) {
  return inTransaction(ctx, async (tx) => {
    await lockEvent(tx, eventId);
    const event = await requireEventManager(tx, eventId);
    refuseWhen(['ended'], event, tx.now);
    if (event.status !== 'cancelled') {
      // A cancelled draft stays its team's alone, even if it was once published.
      const publishedAt = event.status === 'draft' ? null : event.publishedAt;
      await tx.db
        .update(events)
        .set({ status: 'cancelled', publishedAt })
        .where(eq(events.id, eventId));
      if (publishedAt) await emit(tx, 'eventCancelled', { eventId });
    }
    return readEvent(tx, eventId);
  });
}
