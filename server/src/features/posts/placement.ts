import type { PostChanges } from '@nightlife/contract';
import { and, eq, ne, or } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { events, posts, venues } from '../../core/database/schema';
import { areaOf } from '../../core/geo';
import { found, invalidField } from '../../core/refusal';
import { eventPublic } from '../../rules/visibility/events';
import { cellOf } from './cells';
import type { Voice } from './voice';

export interface Placement {
  venueId: string | null;
  eventId: string | null;
  cell: number | null;
}

export const UNPLACED: Placement = { venueId: null, eventId: null, cell: null };

async function readVenue({ db }: Context, id: string) {
  const { lat, lng, listed } = venues;
  const [venue] = await db.select({ lat, lng, listed }).from(venues).where(eq(venues.id, id));
  return venue;
}

export const cellOfVenue = async (ctx: Context, id: string) =>
  cellOf(found(await readVenue(ctx, id), 'venue'));

async function venueOfTaggedEvent({ db }: Context, eventId: string): Promise<string> {
  const [event] = await db
    .select({ venueId: events.venueId })
    .from(events)
    .where(and(eq(events.id, eventId), eventPublic()));
  if (!event) throw invalidField('eventId', 'invalid', 'Tag a published event.');
  return event.venueId;
}

/** Applies a request's tags and area to a post's placement. Tagging an event tags its venue. */
export async function place(
  ctx: Context,
  voice: Voice,
  current: Placement,
  asked: PostChanges,
): Promise<Placement> {
  const area = areaOf({ lat: asked.lat, lng: asked.lng, radiusKm: 0 });
  const { eventId = current.eventId } = asked;
  let { venueId = current.venueId } = asked;
  if (venueId && venueId !== current.venueId && !(await readVenue(ctx, venueId))?.listed) {
    throw invalidField('venueId', 'invalid', 'Tag a listed venue.');
  }
  if (eventId && eventId !== current.eventId) {
    const eventVenueId = await venueOfTaggedEvent(ctx, eventId);
    venueId = asked.venueId ?? eventVenueId;
  }
  const placedAt = voice.authorType === 'venue' ? voice.authorId : venueId;
  if (placedAt) return { venueId, eventId, cell: await cellOfVenue(ctx, placedAt) };
  // An edit made in another town must not carry the post there.
  const staysPut = current.cell !== null && current.venueId === null;
  return { venueId, eventId, cell: area && !staysPut ? cellOf(area) : current.cell };
}

export async function movePostsWithVenue(tx: Context, { venueId }: { venueId: string }) {
  const cell = await cellOfVenue(tx, venueId);
  const tagsIt = and(eq(posts.venueId, venueId), ne(posts.authorType, 'venue'));
  await tx.db
    .update(posts)
    .set({ cell })
    .where(and(or(eq(posts.authorId, venueId), tagsIt), ne(posts.cell, cell)));
}
