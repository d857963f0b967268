import type { AuthorType, Page, Person, Post } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { ViewerContext } from '../../core/context';
import { cutPage, decodeCursor, type PageRequest } from '../../core/cursor';
import { holds, isoInstant, statement } from '../../core/database/statement';
import { found, notFound, Refusal } from '../../core/refusal';
import { personVisible } from '../../rules/visibility/people';
import { postReachable, postVisible, specialRunning } from '../../rules/visibility/posts';
import { authorView, storedAuthor, type StoredAuthor } from '../../views/author';
import { postColumns, postView, type StoredPost } from '../../views/post';
import {
  comesAfter,
  LIST_START,
  newestFirst,
  placeOf,
  placeSchema,
  seqColumn,
  type Place,
} from './order';

export interface Reader {
  viewerId: string;
  now: Date;
}

export const readerOf = ({ viewer, now }: ViewerContext): Reader => ({ viewerId: viewer.id, now });

const selectPost = statement<Reader & { id: string }, StoredPost & { running: boolean }>(
  ({ viewerId, now, id }) => sql`
    select ${postColumns(viewerId, 'p')}, ${specialRunning(now, 'p')} as running
    from posts p where p.id = ${id} and ${postReachable(viewerId, 'p')}`,
);

export async function readPost(ctx: ViewerContext, id: string): Promise<Post> {
  const [row] = await selectPost(ctx.db, { ...readerOf(ctx), id });
  if (row && !row.running) throw new Refusal('special_ended', 'This Special has ended.');
  return postView(ctx.origin, found(row, 'post'));
}

const selectPosts = statement<Reader & { ids: string[] }, StoredPost>(
  ({ viewerId, now, ids }) => sql`
    select ${postColumns(viewerId, 'p')} from posts p
    where p.id = any(${ids}::uuid[]) and ${postVisible(viewerId, now, 'p')} ${newestFirst}`,
);

export async function readPosts(ctx: ViewerContext, ids: string[]): Promise<Page<Post>> {
  const rows = await selectPosts(ctx.db, { ...readerOf(ctx), ids });
  return { items: rows.map((row) => postView(ctx.origin, row)), nextCursor: null };
}

const selectByAuthor = statement<
  Reader & Place & { authorId: string; take: number },
  StoredPost & { seq: number }
>(
  ({ viewerId, now, authorId, at, seq, take }) => sql`
    select ${seqColumn}, ${postColumns(viewerId, 'p')} from (
      select p.* from posts p
      where p.author_id = ${authorId} and ${comesAfter(at, seq)}
        and ${postVisible(viewerId, now, 'p')}
      ${newestFirst} limit ${take}) p
    ${newestFirst}`,
);

export async function listPostsBy(
  ctx: ViewerContext,
  type: AuthorType,
  authorId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Post>> {
  const from = decodeCursor(cursor, placeSchema) ?? LIST_START;
  const rows = await selectByAuthor(ctx.db, {
    ...readerOf(ctx),
    ...from,
    authorId,
    take: limit + 1,
  });
  // Any visible post of the right kind of author proves that the author can be seen.
  if (rows[0]?.author.type !== type) await requireAuthor(ctx, type, authorId);
  return cutPage(rows, limit, { positionOf: placeOf, toItem: (row) => postView(ctx.origin, row) });
}

async function requireAuthor({ db, viewer }: ViewerContext, type: AuthorType, id: string) {
  const shown =
    type === 'user' ? personVisible(viewer.id, id) : sql`${storedAuthor(type, id)} is not null`;
  if (!(await holds(db, shown))) throw notFound(type);
}

const selectPerson = statement<Reader & { id: string }, { author: StoredAuthor; joinedAt: string }>(
  ({ viewerId, id }) => sql`
    select ${storedAuthor('user', sql`u.id`)} as author,
      ${isoInstant(sql`date_trunc('month', u.created_at, 'UTC')`)} as "joinedAt"
    from users u where u.id = ${id} and ${personVisible(viewerId, sql`u.id`)}`,
);

export async function readPerson(ctx: ViewerContext, id: string): Promise<Person> {
  const [row] = await selectPerson(ctx.db, { ...readerOf(ctx), id });
  const { author, joinedAt } = found(row, 'user');
  return { ...authorView(ctx.origin, author), joinedAt };
}
