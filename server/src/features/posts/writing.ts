import type { NewPost, Post, PostChanges } from '@nightlife/contract';
import { and, eq } from 'drizzle-orm';
import { emit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import { posts } from '../../core/database/schema';
import { holds, onlyRow } from '../../core/database/statement';
import { broadcast } from '../../core/live';
import { found, invalidField, notAllowed } from '../../core/refusal';
import { managesHost } from '../../rules/permissions';
import { postReachable } from '../../rules/visibility/posts';
import { attach } from './attachments';
import { keepPace } from './pace';
import { place, UNPLACED } from './placement';
import { readPost } from './reading';
import { removePosts } from './removal';
import { requireVoice, type Voice } from './voice';

function specialTerms(
  { now }: Context,
  voice: Voice,
  asked: PostChanges,
  current: { isPromotion: boolean; promoEndsAt: Date | null },
) {
  const { isPromotion = current.isPromotion } = asked;
  if (!isPromotion) {
    if (asked.promoEndsAt) throw invalidField('promoEndsAt', 'invalid', 'Only a Special ends.');
    return { isPromotion, promoEndsAt: null };
  }
  if (voice.authorType === 'user') throw notAllowed('Only a venue or promoter posts a Special.');
  const endsAt = asked.promoEndsAt === undefined ? current.promoEndsAt : asked.promoEndsAt;
  if (!endsAt) throw invalidField('promoEndsAt', 'required', 'A Special needs an end time.');
  const promoEndsAt = new Date(endsAt);
  if (promoEndsAt <= now) throw invalidField('promoEndsAt', 'in_the_past', 'End it in the future.');
  return { isPromotion, promoEndsAt };
}

const emptyPost = () => invalidField('text', 'required', 'A post needs text or media.');

/** Stores a post and tells the open streams. */
export async function publish(tx: Context, values: Omit<typeof posts.$inferInsert, 'createdAt'>) {
  const { id, seq, authorId, cell } = onlyRow(
    await tx.db
      .insert(posts)
      .values({ ...values, createdAt: tx.now })
      .returning(),
  );
  await broadcast(tx, { type: 'post', id, seq, authorId, cell });
  return id;
}

export const createPost = (ctx: ViewerContext, asked: NewPost): Promise<Post> =>
  inTransaction(ctx, async (tx) => {
    const { text = '', mediaIds = [] } = asked;
    if (!text && !mediaIds.length) throw emptyPost();
    const voice = await requireVoice(tx, asked);
    const terms = specialTerms(tx, voice, asked, { isPromotion: false, promoEndsAt: null });
    const placement = await place(tx, voice, UNPLACED, asked);
    await keepPace(tx, 'post');
    const postId = await publish(tx, { text, ...voice, ...terms, ...placement });
    if (mediaIds.length) await attach(tx, postId, asked);
    await emit(tx, 'postCreated', { postId });
    return readPost(tx, postId);
  });

/** Locks a post that the viewer may change. That includes their Specials that have ended. */
async function lockOwnPost({ db, viewer }: ViewerContext, id: string) {
  const [row] = await db
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), postReachable(viewer.id)))
    .for('no key update');
  const post = found(row, 'post');
  if (post.authorId === viewer.id || (await holds(db, managesHost(viewer.id, post.authorId)))) {
    return post;
  }
  throw notAllowed('Only its author changes a post.');
}

export const updatePost = (ctx: ViewerContext, id: string, asked: PostChanges): Promise<Post> =>
  inTransaction(ctx, async (tx) => {
    const post = await lockOwnPost(tx, id);
    if (post.announcesGallery) throw notAllowed("A gallery's announcement can only be deleted.");
    const { text = post.text } = asked;
    const terms = specialTerms(tx, post, asked, post);
    const placement = await place(tx, post, post, asked);
    if (!(await attach(tx, id, asked)) && !text) throw emptyPost();
    await tx.db
      .update(posts)
      .set({ text, ...terms, ...placement, editedAt: tx.now })
      .where(eq(posts.id, id));
    return readPost(tx, id);
  });

export const deletePost = (ctx: ViewerContext, id: string): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    await lockOwnPost(tx, id);
    await removePosts(tx, eq(posts.id, id));
  });
