import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { activeAccountLock, type ViewerContext } from '../../core/context';
import { statement } from '../../core/database/statement';
import { found } from '../../core/refusal';
import { postVisible } from '../../rules/visibility/posts';
import { readerOf, type Reader } from './reading';

/** The account lock, the visibility test, the row and the count, in one round trip. */
const likeStatement = (change: (viewerId: Placeholder) => SQL, step: '+ 1' | '- 1') =>
  statement<Reader & { postId: string }, { likeCount: number }>(
    ({ viewerId, now, postId }) => sql`
      with account as (${activeAccountLock(viewerId)}),
      post as materialized (
        select p.id, p.like_count from posts p
        where p.id = ${postId} and exists (select from account)
          and ${postVisible(viewerId, now, 'p')}
        for key share of p),
      changed as (${change(viewerId)} returning post_id),
      counted as (
        update posts set like_count = like_count ${sql.raw(step)}
        where id = (select post_id from changed) returning like_count)
      select coalesce((select like_count from counted), like_count) as "likeCount" from post`,
  );

const like = likeStatement(
  (viewerId) => sql`
    insert into likes (user_id, post_id) select ${viewerId}, id from post on conflict do nothing`,
  '+ 1',
);

const unlike = likeStatement(
  (viewerId) => sql`
    delete from likes where user_id = ${viewerId} and post_id = (select id from post)`,
  '- 1',
);

export async function setLiked(ctx: ViewerContext, postId: string, liked: boolean) {
  const [row] = await (liked ? like : unlike)(ctx.db, { ...readerOf(ctx), postId });
  return { liked, likeCount: found(row, 'post').likeCount };
}
