import { sql } from 'drizzle-orm';
import type { Operand } from '../../core/database/statement';
import { eventVisible } from './events';
import { notBlocked, personVisible } from './people';
import { commentVisible, postVisible } from './posts';

/** For a row of `announcements`: it shows only while its sender and its subject do. */
export const announcementVisible = (viewerId: Operand<string>, now: Date) => sql`(
  (announcements.from_type <> 'user' or ${personVisible(viewerId, sql`announcements.from_id`)})
  and (announcements.invitation_id is null or ${notBlocked(viewerId, sql`announcements.actor_id`)})
  and (announcements.event_id is null or (
    select ${eventVisible(viewerId)} from events where events.id = announcements.event_id))
  and (announcements.post_id is null or (
    select ${postVisible(viewerId, sql`${now.toISOString()}::timestamptz`)}
      and (comments.id is null or ${commentVisible(viewerId)})
    from posts left join comments on comments.id = announcements.comment_id
    where posts.id = announcements.post_id)))`;
