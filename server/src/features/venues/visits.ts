import { sql } from 'drizzle-orm';
import { isOnTeam } from '../../rules/permissions';
import { venueNight, type Asking } from '../../views/venue';

/**
 * The events that count as a visit, as `(venue_id, starts_at)`. An RSVP or free ticket taken after
 * the start costs nothing and shows nothing, unless the ticket was scanned.
 */
export const eventsVisited = ({ viewerId, now }: Asking) => sql`(
  select e.venue_id, e.starts_at from events e join (
    select r.event_id, r.created_at, false as proven from rsvps r where r.user_id = ${viewerId}
    union all
    select t.event_id, o.created_at, o.total_minor > 0 or t.status = 'used'
    from tickets t join orders o on o.id = t.order_id
    where t.holder_id = ${viewerId} and t.status <> 'void'
  ) claim on claim.event_id = e.id
  where e.status = 'published' and e.starts_at <= ${now}
    and (claim.proven or claim.created_at < e.starts_at))`;

/** Whether the viewer may rate the venue `v`. Whoever has rated it can always change their mind. */
export const mayRate = ({ viewerId, now }: Asking) => sql`(
  not ${isOnTeam(viewerId, sql`v.id`)} and (
    exists (select from ratings r where r.user_id = ${viewerId} and r.venue_id = v.id)
    or exists (select from attendances a
      where a.user_id = ${viewerId} and a.venue_id = v.id and a.night < ${venueNight(now)})
    or exists (select from ${eventsVisited({ viewerId, now })} visit where visit.venue_id = v.id)))`;
