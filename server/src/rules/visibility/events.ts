import { sql } from 'drizzle-orm';
import type { Operand } from '../../core/database/statement';
import { isOnEventTeam } from '../permissions';
import type { ViewerId } from './people';

// Each takes the name under which the query has the `events` table.

export const eventHosts = (event = 'events') => ({
  venueId: sql.raw(`${event}.venue_id`),
  promoterId: sql.raw(`${event}.promoter_id`),
});

/** Anyone may know of it. A draft is its team's alone, also once it has been cancelled. */
export const eventPublic = (event = 'events') =>
  sql`(${sql.raw(event)}.status <> 'draft' and ${sql.raw(event)}.published_at is not null)`;

/** Can be opened. */
export const eventVisible = (viewerId: ViewerId, event = 'events') =>
  sql`(${eventPublic(event)} or ${isOnEventTeam(viewerId, eventHosts(event))})`;

/** Published, and at or past its start. It may have ended. */
export const eventStarted = (now: Operand<Date>, event = 'events') =>
  sql`(${sql.raw(event)}.status = 'published' and ${sql.raw(event)}.starts_at <= ${now})`;

export const eventEnded = (now: Operand<Date>, event = 'events') =>
  sql`(${sql.raw(event)}.status = 'published' and ${sql.raw(event)}.ends_at <= ${now})`;

/** Published, and upcoming or on now. */
export const eventOpen = (now: Operand<Date>, event = 'events') =>
  sql`(${sql.raw(event)}.status = 'published' and ${sql.raw(event)}.ends_at > ${now})`;

/** Open, with somebody left to run both its venue and its promoter. */
export const eventSelling = (now: Operand<Date>, event = 'events') => {
  const { venueId, promoterId } = eventHosts(event);
  return sql`(${eventOpen(now, event)}
    and (select _v.listed from venues _v where _v.id = ${venueId})
    and coalesce((select _p.listed from promoters _p where _p.id = ${promoterId}), true))`;
};
