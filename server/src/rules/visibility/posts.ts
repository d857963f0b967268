import { sql, type SQL } from 'drizzle-orm';
import type { Operand } from '../../core/database/statement';
import { managesHost } from '../permissions';
import { galleryItemVisible } from './gallery';
import { isActive, notBlocked, notReported, personVisible, type ViewerId } from './people';

// Each rule takes the name under which its query holds the `posts` or `comments` table.

const column = (table: string, name: string) => sql.raw(`${table}.${name}`);

/** Keeps a test to index probes. Left bare, the planner may hash a whole table to answer it. */
const perRow = (condition: SQL) => sql`(select ${condition})`;

/** A `from` clause for the items, as `_g`, that the viewer may see of an announced gallery. */
export function announcedItems(viewerId: ViewerId, post = 'posts') {
  const item = { id: sql`_g.id`, eventId: column(post, 'event_id') };
  return sql`from gallery_items _g
    where _g.event_id = ${item.eventId} and ${galleryItemVisible(viewerId, item)}`;
}

/** The viewer wrote the post, or manages the venue or promoter that did. */
export const managesPost = (viewerId: ViewerId, post = 'posts') => {
  const authorId = column(post, 'author_id');
  return sql<boolean>`(${authorId} = ${viewerId} or ${managesHost(viewerId, authorId)})`;
};

/** True also of a post that is no Special. */
export const specialRunning = (now: Operand<Date>, post = 'posts') =>
  sql<boolean>`coalesce(${column(post, 'promo_ends_at')} > ${now}, true)`;

const contentShows = (viewerId: ViewerId, post: string) => sql`
  ${notReported(viewerId, column(post, 'id'))}
  and (not ${column(post, 'announces_gallery')}
    or ${perRow(sql`exists (select ${announcedItems(viewerId, post)})`)})`;

/** As `postVisible`, but true of an ended Special, whose link must say that it has ended. */
export const postReachable = (viewerId: ViewerId, post = 'posts') => sql<boolean>`(
  ${contentShows(viewerId, post)}
  and (${column(post, 'author_type')} <> 'user'
    or ${perRow(personVisible(viewerId, column(post, 'author_id')))}))`;

export const postVisible = (viewerId: ViewerId, now: Operand<Date>, post = 'posts') =>
  sql<boolean>`(${specialRunning(now, post)} and ${postReachable(viewerId, post)})`;

/** The cheaper `postVisible`, where the author is known to be a venue or promoter. */
export const hostPostVisible = (viewerId: ViewerId, now: Operand<Date>, post = 'posts') =>
  sql<boolean>`(${specialRunning(now, post)} and ${contentShows(viewerId, post)})`;

/** For a comment on a visible post. A block hides no comment from that post's author. */
export function commentVisible(viewerId: ViewerId, comment = 'comments', post = 'posts') {
  const authorId = column(comment, 'author_id');
  const personShows = sql`${isActive(authorId)} and ${notReported(viewerId, authorId)}
    and (${notBlocked(viewerId, authorId)} or ${managesPost(viewerId, post)})`;
  return sql<boolean>`(${notReported(viewerId, column(comment, 'id'))}
    and (${column(comment, 'author_type')} <> 'user' or ${perRow(personShows)}))`;
}
