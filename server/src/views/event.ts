import {
  eventPhase,
  type EventBrief,
  type EventStatus,
  type Mood,
  type NightEvent,
} from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { Context, ViewerContext } from '../core/context';
import { isoInstant, statement, type Operand } from '../core/database/statement';
import { found } from '../core/refusal';
import { isOnEventTeam, managesEvent } from '../rules/permissions';
import { salesAreOpen, stockOf, type Stock } from '../rules/ticketStock';
import { eventSelling, eventStarted, eventVisible, eventHosts } from '../rules/visibility/events';
import { authorView, storedAuthor, type StoredAuthor } from './author';
import { mediaView, storedMedia, type StoredMedia } from './media';
import { shareUrl } from './shareUrl';

type StoredBasics = Pick<
  EventBrief,
  'id' | 'title' | 'startsAt' | 'endsAt' | 'timeZone' | 'status'
>;

export interface StoredEvent extends StoredBasics {
  description: string;
  moodTags: Mood[];
  rsvpCount: number;
  flyer: StoredMedia | null;
  venue: Omit<NightEvent['venue'], 'cover'> & { cover: StoredMedia | null };
  promoter: StoredAuthor | null;
  selling: boolean;
  stock: Stock[];
  viewer: NightEvent['viewer'];
}

export type StoredEventBrief = Omit<EventBrief, 'picture'> & { picture: StoredMedia | null };

const basics = sql`'id', _e.id, 'title', _e.title, 'status', _e.status, 'timeZone', _ev.time_zone,
  'startsAt', ${isoInstant(sql`_e.starts_at`)}, 'endsAt', ${isoInstant(sql`_e.ends_at`)}`;

const fromEvent = (eventId: Operand<string>) =>
  sql`from events _e join venues _ev on _ev.id = _e.venue_id where _e.id = ${eventId}`;

/** The event with this id as a `StoredEvent` value. It applies no visibility rule. */
export const storedEvent = (
  eventId: Operand<string>,
  viewerId: Operand<string>,
  now: Operand<Date>,
) => {
  const marked = (table: string) => sql`exists (
    select from ${sql.raw(table)} _k where _k.user_id = ${viewerId} and _k.event_id = _e.id)`;
  return sql<StoredEvent>`(
    select json_build_object(${basics}, 'description', _e.description, 'moodTags', _e.mood_tags,
      'rsvpCount', _e.rsvp_count, 'flyer', ${storedMedia(sql`_e.flyer_id`)},
      'venue', json_build_object('id', _ev.id, 'name', _ev.name, 'address', _ev.address,
        'lat', _ev.lat, 'lng', _ev.lng, 'cover', ${storedMedia(sql`_ev.cover_id`)}),
      'promoter', ${storedAuthor(sql`'promoter'`, sql`_e.promoter_id`)},
      'selling', ${eventSelling(now, '_e')}, 'stock', ${stockOf(sql`_e.id`, viewerId, now)},
      'viewer', json_build_object('rsvped', ${marked('rsvps')}, 'saved', ${marked('saved_events')},
        'ticketCount', (select count(*) from tickets _k
          where _k.holder_id = ${viewerId} and _k.event_id = _e.id and _k.status <> 'void'),
        'canManage', ${managesEvent(viewerId, eventHosts('_e'))},
        'canUpload', ${eventStarted(now, '_e')} and ${isOnEventTeam(viewerId, eventHosts('_e'))}))
    ${fromEvent(eventId)})`;
};

export const storedEventBrief = (eventId: Operand<string>) => sql<StoredEventBrief>`(
  select json_build_object(${basics}, 'venueName', _ev.name, 'address', _ev.address,
    'picture', ${storedMedia(sql`coalesce(_e.flyer_id, _ev.cover_id)`)})
  ${fromEvent(eventId)})`;

const statusAt = (now: Date, stored: StoredBasics): EventStatus =>
  eventPhase(stored, now) === 'ended' ? 'ended' : stored.status;

export const eventBriefView = ({ origin, now }: Context, stored: StoredEventBrief): EventBrief => ({
  ...stored,
  status: statusAt(now, stored),
  picture: stored.picture && mediaView(origin, stored.picture),
});

function paymentsOf({ ports: { payments } }: Context): NightEvent['payments'] {
  if (!payments) return 'off';
  return payments.simulated ? 'simulated' : 'live';
}

export function eventView(ctx: Context, { stock, selling, ...stored }: StoredEvent): NightEvent {
  const { origin, now } = ctx;
  const { id, venue, promoter } = stored;
  const flyer = stored.flyer && mediaView(origin, stored.flyer);
  return {
    ...stored,
    status: statusAt(now, stored),
    venueId: venue.id,
    venue: { ...venue, cover: venue.cover && mediaView(origin, venue.cover) },
    promoterId: promoter?.id ?? null,
    promoter: promoter && authorView(origin, promoter),
    flyer,
    flyerUrl: flyer?.url ?? null,
    ticketTypes: stock.map((type) => ({
      ...type,
      eventId: id,
      salesEndAt: new Date(type.salesEndAt ?? stored.endsAt).toISOString(),
      onSale: selling && salesAreOpen(type, now),
    })),
    payments: paymentsOf(ctx),
    shareUrl: shareUrl(origin, 'event', id),
  };
}

// The subquery hides how many ids there are, so that one plan serves them all.
const selectVisible = statement<
  { ids: string[]; viewerId: string; now: Date },
  { event: StoredEvent }
>(
  ({ ids, viewerId, now }) => sql`
    select ${storedEvent(sql`events.id`, viewerId, now)} as event
    from unnest((select ${ids}::uuid[])) with ordinality asked (id, position) join events using (id)
    where ${eventVisible(viewerId)} order by asked.position`,
);

/** Those of these events that the viewer may see, in the order asked. */
export async function readEvents(ctx: ViewerContext, ids: string[]): Promise<NightEvent[]> {
  if (!ids.length) return [];
  const rows = await selectVisible(ctx.db, { ids, viewerId: ctx.viewer.id, now: ctx.now });
  return rows.map((row) => eventView(ctx, row.event));
}

export const readEvent = async (ctx: ViewerContext, id: string) =>
  found((await readEvents(ctx, [id]))[0], 'event');
