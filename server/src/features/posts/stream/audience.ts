import type { FeedFilter } from '@nightlife/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../../core/context';
import { statement } from '../../../core/database/statement';
import type { LiveMessage } from '../../../core/live';
import { notBlocked, notReported } from '../../../rules/visibility/people';
import { postVisible } from '../../../rules/visibility/posts';
import type { FeedEvent, Listener, Listeners } from './listeners';

export type PostMessage = Extract<LiveMessage, { seq: number }>;

interface Bearing {
  follows: boolean;
  near: boolean;
  /** True also of a removal, which concerns every filter. */
  special: boolean;
}

function belongsIn(filter: FeedFilter, { follows, near, special }: Bearing): boolean {
  if (filter === 'following') return follows;
  if (filter === 'nearby') return near;
  return (follows || near) && (filter === 'all' || special);
}

/** Those who could not see a post are not told that it has gone. */
const couldSee = (viewerId: SQL, postId: SQL, authorId: SQL) => sql`
  ${notBlocked(viewerId, authorId)} and ${notReported(viewerId, authorId)}
  and ${notReported(viewerId, postId)}`;

interface AudienceParams extends PostMessage {
  now: Date;
  connected: string[];
  nearby: string[];
}

const selectAudience = statement<AudienceParams, Omit<Bearing, 'near'> & { viewerId: string }>(
  ({ type, id, authorId, now, connected, nearby }) => sql`
    select v.id as "viewerId", v.follows, coalesce(p.is_promotion, true) as special
    from (
      select id, bool_or(follows) as follows from (
        select unnest(${nearby}::uuid[]) as id, false as follows
        union all
        select id, true from (
          select user_id as id from follows where target_id = ${authorId}
          intersect select unnest(${connected}::uuid[])) followers) candidates
      group by id) v
    left join posts p on p.id = ${id} and ${type} = 'post'
    where case when ${type} = 'post' then p.id is not null and ${postVisible(sql`v.id`, now, 'p')}
      else ${couldSee(sql`v.id`, sql`${id}`, sql`${authorId}`)} end`,
);

/** Who must hear a message: one query, however many listen, and nothing cached to go stale. */
export async function audienceOf({ db, now }: Context, listeners: Listeners, message: PostMessage) {
  const open = listeners.all();
  if (!open.length) return [];
  const isNear = ({ cells }: Listener) => message.cell !== null && cells.includes(message.cell);
  const rows = await selectAudience(db, {
    ...message,
    now,
    connected: open.map(({ viewerId }) => viewerId),
    nearby: open.filter(isNear).map(({ viewerId }) => viewerId),
  });
  return rows.flatMap((row) =>
    listeners.of(row.viewerId).filter((it) => belongsIn(it.filter, { ...row, near: isNear(it) })),
  );
}

/** Bound the work for a stream that has been away for long. */
const LOOK_BACK = sql.raw('20000');
const MOST_MISSED = 200;

const selectMissed = statement<
  Pick<Listener, 'viewerId' | 'cells'> & { now: Date; since: number; take: number },
  FeedEvent & Bearing
>(({ viewerId, cells, now, since, take }) => {
  const follows = sql`p.author_id in (select target_id from follows where user_id = ${viewerId})`;
  const near = sql`coalesce(p.cell = any(${cells}::int[]), false)`;
  const bearing = sql`p.seq::float8 as seq, ${follows} as follows, ${near} as near`;
  const missed = sql`(${follows} or ${near})
    and p.seq between (select greatest(${since}::bigint, max(seq) - ${LOOK_BACK}) + 1 from posts)
      and (select last_value from posts_seq_seq)`;
  return sql`
    select 'post' as type, p.id, p.is_promotion as special, ${bearing}
    from posts p where ${missed} and ${postVisible(viewerId, now, 'p')}
    union all
    select 'removed', p.post_id, true, ${bearing}
    from post_removals p
    where ${missed} and ${couldSee(sql`${viewerId}`, sql`p.post_id`, sql`p.author_id`)}
      and not exists (
        select from posts where posts.id = p.post_id and ${postVisible(viewerId, now)})
    order by seq desc limit ${take}`;
});

/** What a listener would have heard after `since`, oldest first. */
export async function missedBy({ db, now }: Context, listener: Listener, since: number) {
  const { viewerId, cells, filter } = listener;
  const rows = await selectMissed(db, { viewerId, cells, now, since, take: MOST_MISSED });
  return rows.filter((row) => belongsIn(filter, row)).reverse();
}
