import type { NewComment, Page, PostComment } from '@nightlife/contract';
import { eq, or, sql, type Placeholder } from 'drizzle-orm';
import * as z from 'zod';
import { emit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import { cutPage, decodeCursor, type PageRequest } from '../../core/cursor';
import { comments, posts } from '../../core/database/schema';
import { isoInstant, onlyRow, statement } from '../../core/database/statement';
import { found, notAllowed, Refusal } from '../../core/refusal';
import { commentVisible, managesPost, postVisible } from '../../rules/visibility/posts';
import { authorView, storedAuthor, type StoredAuthor } from '../../views/author';
import { keepPace } from './pace';
import { readerOf, readPost, type Reader } from './reading';
import { requireVoice } from './voice';

type StoredComment = Omit<PostComment, 'author' | 'userId' | 'viewer'> &
  PostComment['viewer'] & { author: StoredAuthor; threadSeq: number; seq: number };

const threadSeq = sql`coalesce(c.parent_seq, c.seq)`;

// A comment has an author as a post does, so `managesPost` also tells who speaks for it.
const commentColumns = (viewerId: Placeholder) => sql`
  c.id, c.post_id as "postId", c.parent_id as "parentId", c.text,
  c.seq::float8 as seq, ${threadSeq}::float8 as "threadSeq",
  ${isoInstant(sql`c.created_at`)} as "createdAt",
  ${storedAuthor(sql`c.author_type`, sql`c.author_id`)} as author,
  ${managesPost(viewerId, 'c')} or ${managesPost(viewerId, 'p')} as "canDelete",
  p.author_type <> 'user' and c.author_type = 'user' and c.author_id <> ${viewerId}
    and ${managesPost(viewerId, 'p')} as "canBar"`;

function commentView(origin: string, stored: StoredComment): PostComment {
  const { id, postId, parentId, author, text, createdAt, canDelete, canBar } = stored;
  return {
    id,
    postId,
    parentId,
    userId: author.type === 'user' ? author.id : null,
    author: authorView(origin, author),
    text,
    createdAt,
    viewer: { canDelete, canBar },
  };
}

const cursorSchema = z.object({ threadSeq: z.int().min(0), seq: z.int().min(0) });

const selectPage = statement<
  Reader & z.infer<typeof cursorSchema> & { postId: string; take: number },
  StoredComment
>(
  (given) => sql`
    select ${commentColumns(given.viewerId)} from posts p cross join lateral (
      select c.* from comments c
      where c.post_id = p.id
        and (${threadSeq}, c.seq) > (${given.threadSeq}::bigint, ${given.seq}::bigint)
        and ${commentVisible(given.viewerId, 'c', 'p')}
      order by ${threadSeq}, c.seq limit ${given.take}) c
    where p.id = ${given.postId} and ${postVisible(given.viewerId, given.now, 'p')}
    order by ${threadSeq}, c.seq`,
);

export async function listComments(
  ctx: ViewerContext,
  postId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<PostComment>> {
  const from = decodeCursor(cursor, cursorSchema) ?? { threadSeq: 0, seq: 0 };
  const rows = await selectPage(ctx.db, { ...readerOf(ctx), ...from, postId, take: limit + 1 });
  // No comments, or a post that cannot be seen? Reading it refuses in the second case.
  if (!rows.length) await readPost(ctx, postId);
  return cutPage(rows, limit, {
    positionOf: (row) => ({ threadSeq: row.threadSeq, seq: row.seq }),
    toItem: (row) => commentView(ctx.origin, row),
  });
}

const selectComment = statement<Reader & { id: string }, StoredComment & { visible: boolean }>(
  ({ viewerId, now, id }) => sql`
    select ${commentColumns(viewerId)},
      ${commentVisible(viewerId, 'c', 'p')} and ${postVisible(viewerId, now, 'p')} as visible
    from comments c join posts p on p.id = c.post_id where c.id = ${id}`,
);

const findComment = async (ctx: ViewerContext, id: string) =>
  (await selectComment(ctx.db, { ...readerOf(ctx), id }))[0];

/** Also locks the post, so that writes to its comments take turns. */
const changeCount = ({ db }: Context, postId: string, by: number) =>
  db
    .update(posts)
    .set({ commentCount: sql`comment_count + ${by}` })
    .where(eq(posts.id, postId));

async function threadOf(tx: ViewerContext, postId: string, answeredId: string) {
  const row = await findComment(tx, answeredId);
  const answered = found(row?.visible && row.postId === postId ? row : null, 'comment');
  return { parentId: answered.parentId ?? answered.id, parentSeq: answered.threadSeq };
}

export const addComment = (ctx: ViewerContext, postId: string, asked: NewComment) =>
  inTransaction(ctx, async (tx): Promise<PostComment> => {
    const post = await readPost(tx, postId);
    if (!post.viewer.canComment) {
      throw new Refusal('barred_from_commenting', `This ${post.authorType} has barred you.`);
    }
    const voice = await requireVoice(tx, asked);
    await keepPace(tx, 'comment');
    await changeCount(tx, postId, 1);
    const thread = asked.parentId ? await threadOf(tx, postId, asked.parentId) : {};
    const row = { postId, userId: tx.viewer.id, text: asked.text, createdAt: tx.now };
    const { id } = onlyRow(
      await tx.db
        .insert(comments)
        .values({ ...row, ...voice, ...thread })
        .returning(),
    );
    await emit(tx, 'commentAdded', { commentId: id });
    return commentView(tx.origin, found(await findComment(tx, id), 'comment'));
  });

/** Deletes a comment and the replies to it. */
export async function removeComment(tx: Context, id: string): Promise<void> {
  const [comment] = await tx.db.select().from(comments).where(eq(comments.id, id));
  if (!comment) return;
  await tx.db.select().from(posts).where(eq(posts.id, comment.postId)).for('no key update');
  const removed = await tx.db
    .delete(comments)
    .where(or(eq(comments.id, id), eq(comments.parentId, id)))
    .returning({ counted: comments.counted });
  await changeCount(tx, comment.postId, -removed.filter(({ counted }) => counted).length);
}

export const deleteComment = (ctx: ViewerContext, id: string): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const row = await findComment(tx, id);
    const comment = found(row?.visible || row?.canDelete ? row : null, 'comment');
    if (!comment.canDelete) throw notAllowed("Only its writer or the post's author deletes it.");
    await removeComment(tx, id);
  });
