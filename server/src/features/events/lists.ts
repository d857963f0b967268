import {
  chordOfArc,
  nightBounds,
  nightOf,
  spacePoint,
  weekendOf,
  type Area,
  type Endpoints,
  type Page,
  type Received,
} from '@nightlife/contract';
import { and, or, sql, type SQL } from 'drizzle-orm';
import type { ViewerContext } from '../../core/context';
import { cutPage, decodeCursor, instantAndId } from '../../core/cursor';
import { isoInstant, selectRows } from '../../core/database/statement';
import { areaOf } from '../../core/geo';
import { hostsOf } from '../../rules/permissions';
import { eventOpen, eventVisible } from '../../rules/visibility/events';
import { agendaPage } from '../../views/agenda';
import { readEvents } from '../../views/event';

type Query<Name extends 'listEvents' | 'listSavedEvents' | 'listManagedEvents'> = Received<
  Endpoints[Name]
>['query'];

const withEvents = async (ctx: ViewerContext, page: Page<string>) => ({
  ...page,
  items: await readEvents(ctx, page.items),
});

const ofHosts = ({ venueId, promoterId }: { venueId?: string; promoterId?: string }) =>
  and(
    venueId ? sql`events.venue_id = ${venueId}` : undefined,
    promoterId ? sql`events.promoter_id = ${promoterId}` : undefined,
  );

function venueWithin(area: Area): SQL {
  const centre = sql`cube(${sql.param(spacePoint(area))}::float8[])`;
  const reach = sql`${chordOfArc(area.radiusKm)}::float8`;
  return sql`point <@ cube_enlarge(${centre}, ${reach}, 3) and point <-> ${centre} <= ${reach}`;
}

function nightsMeant(when: string, now: Date, timeZone: string) {
  const tonight = nightOf(now, timeZone);
  const night = when === 'tonight' ? tonight : when;
  const { first, last } = when === 'weekend' ? weekendOf(tonight) : { first: night, last: night };
  return { start: nightBounds(first, timeZone).start, end: nightBounds(last, timeZone).end };
}

/** Nights are reckoned here for each zone in play, since the database may know other zone names. */
async function startsOnNights({ db, now }: ViewerContext, when: string, venuesInPlay: SQL) {
  const zones = await selectRows<{ zone: string }>(
    db,
    sql`select distinct time_zone as zone from venues where ${venuesInPlay}`,
  );
  const inEachZone = zones.map(({ zone }) => {
    const { start, end } = nightsMeant(when, now, zone);
    return sql`(near.time_zone = ${zone} and starts_at >= ${start} and starts_at < ${end})`;
  });
  return sql`(${sql.join([sql`false`, ...inEachZone], sql` or `)})`;
}

async function timeFilter(ctx: ViewerContext, when: string | undefined, venuesInPlay: SQL) {
  if (when === 'not_ended') return undefined;
  const started = sql`starts_at <= ${ctx.now}`;
  if (when === 'now') return started;
  if (when === 'now_or_tonight')
    return or(started, await startsOnNights(ctx, 'tonight', venuesInPlay));
  const toCome = sql`starts_at > ${ctx.now}`;
  return when ? and(toCome, await startsOnNights(ctx, when, venuesInPlay)) : toCome;
}

export async function listEvents(ctx: ViewerContext, query: Query<'listEvents'>) {
  const { mood, venueId, promoterId, when, cursor, limit } = query;
  const area = areaOf(query);
  const last = decodeCursor(cursor, instantAndId);
  const venuesInPlay = sql`${and(
    sql`listed`,
    area ? venueWithin(area) : undefined,
    venueId ? sql`id = ${venueId}` : undefined,
    promoterId
      ? sql`id in (select venue_id from events
          where promoter_id = ${promoterId} and ${eventOpen(ctx.now)})`
      : undefined,
  )}`;
  const matches = and(
    eventOpen(ctx.now),
    ofHosts({ promoterId }),
    await timeFilter(ctx, when, venuesInPlay),
    mood?.length ? sql`mood_tags && ${sql.param(mood)}::text[]` : undefined,
    last && sql`(starts_at, id) > (${last[0]}::timestamptz, ${last[1]}::uuid)`,
  );
  // From the area's venues to their events, so the cost does not grow with other cities.
  const rows = await selectRows<{ id: string; startsAt: string }>(
    ctx.db,
    sql`select soonest.id, ${isoInstant(sql`starts_at`)} as "startsAt"
      from (select id as venue, time_zone from venues where ${venuesInPlay}) near,
        lateral (select id, starts_at from events where venue_id = near.venue and ${matches}
          order by starts_at, id limit ${limit + 1}) soonest
      order by starts_at, soonest.id limit ${limit + 1}`,
  );
  const page = cutPage(rows, limit, {
    positionOf: (row) => [row.startsAt, row.id],
    toItem: (row) => row.id,
  });
  return withEvents(ctx, page);
}

export async function listSavedEvents(ctx: ViewerContext, query: Query<'listSavedEvents'>) {
  const saved = sql`id in (select event_id from saved_events where user_id = ${ctx.viewer.id})
    and ${eventVisible(ctx.viewer.id)}`;
  return withEvents(ctx, await agendaPage(ctx, saved, query));
}

export async function listManagedEvents(ctx: ViewerContext, query: Query<'listManagedEvents'>) {
  const teams = sql`array(select id from ${hostsOf(ctx.viewer.id)} mine)`;
  const managed = and(
    sql`(venue_id = any(${teams}) or promoter_id = any(${teams}))`,
    ofHosts(query),
  );
  return withEvents(ctx, await agendaPage(ctx, sql`${managed}`, query));
}
