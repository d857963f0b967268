import { limits, type FeedSection } from '@nightlife/contract';
import { sql, type SQL } from 'drizzle-orm';
import { statement } from '../../core/database/statement';
import { postVisible } from '../../rules/visibility/posts';
import { postColumns, type StoredPost } from '../../views/post';
import { comesAfter, newestFirst, seqColumn } from './order';

export interface FeedParams {
  viewerId: string;
  now: Date;
  take: number;
  /** The last follow change that this pass has seen; null on its first page. */
  followMark: number | null;
  readFollowed: boolean;
  followedAt: string;
  followedSeq: number;
  cells: number[];
  nearbyAt: string;
  nearbySeq: number;
  nearbyTakesFollowed: boolean;
}

type Marks = { asOf: number; followMark: number };
export type FeedRow = Marks & StoredPost & { section: FeedSection; seq: number };

/** An empty page is one row that holds only the marks. */
type Row = FeedRow | (Marks & { id: null });

/** The newest `size` posts that pass `filter` and whose `key` is among `sources`. */
type Picker = (key: SQL, sources: SQL, filter: SQL, size: SQL) => SQL;

const SAMPLE_DEPTH = sql.raw('3');

/**
 * Costs the same however many posts there are. A few posts from the head of each source show
 * which sources can reach the page and how old its last post can be; only those are read further.
 */
const pickFromHeads: Picker = (key, sources, filter, size) => sql`
  with sample as materialized (
    select source, p.created_at from ${sources} as sources (source) cross join lateral (
      select p.created_at, p.seq from posts p where ${key} = source and ${filter}
      ${newestFirst} limit ${SAMPLE_DEPTH}) p
    ${newestFirst} limit ${size})
  select p.* from (select distinct source from sample) sources cross join lateral (
    select p.id, p.created_at, p.seq from posts p
    where ${key} = source and ${filter} and p.created_at >= (
      select case when count(*) = ${size} then min(created_at) else '-infinity' end from sample)
    ${newestFirst} limit ${size}) p
  ${newestFirst} limit ${size}`;

/** Running Specials are few, so all are read, by their end time. `offset 0` keeps that plan. */
const pickSpecials: Picker = (key, sources, filter, size) => sql`
  select p.* from ${sources} as sources (source) cross join lateral (
    select p.id, p.created_at, p.seq from posts p
    where ${key} = source and p.is_promotion and p.promo_ends_at > ${sql.placeholder('now')}
      and ${filter}
    offset 0) p
  ${newestFirst} limit ${size}`;

/** `rows` is written into the SQL: with a limit it cannot see, PostgreSQL plans each call anew. */
function feedStatement(pick: Picker, rows: number) {
  const size = sql.raw(String(rows));
  return statement<FeedParams, Row>((given) => {
    const { viewerId, followMark } = given;
    const visible = postVisible(viewerId, given.now, 'p');
    const followedFilter = sql`${comesAfter(given.followedAt, given.followedSeq)} and ${visible}`;
    const nearbyFilter = sql`${comesAfter(given.nearbyAt, given.nearbySeq)} and ${visible}
      and (${given.nearbyTakesFollowed}::boolean or p.author_id not in (select id from followed))`;
    const followedHosts = sql`(select id from followed where ${given.readFollowed}::boolean)`;
    const cells = sql`unnest(${given.cells}::int[])`;
    return sql`
      with undone as materialized (
        select distinct on (host_id) host_id, following from follow_changes
        where user_id = ${viewerId} and seq > ${followMark}::bigint order by host_id, seq),
      followed as materialized (
        select target_id as id from follows
        where user_id = ${viewerId} and target_id not in (select host_id from undone)
        union all select host_id from undone where not following),
      picked as materialized (
        select 'following' as section, id
        from (${pick(sql`p.author_id`, followedHosts, followedFilter, size)}) p
        union all
        select 'nearby', id from (${pick(sql`p.cell`, cells, nearbyFilter, size)}) p
        limit ${given.take})
      select marks.*, page.* from (
        select coalesce((select max(seq) from posts), 0)::float8 as "asOf",
          coalesce(${followMark}::bigint,
            (select max(seq) from follow_changes where user_id = ${viewerId}), 0
          )::float8 as "followMark") marks
      left join (
        select picked.section, p.* from picked cross join lateral (
          select ${seqColumn}, ${postColumns(viewerId, 'p')} from posts p
          where p.id = picked.id offset 0) p) page on true
      order by page.section, page."createdAt" collate "C" desc, page.seq desc`;
  });
}

const inTwoSizes = (pick: Picker) => {
  const usual = feedStatement(pick, limits.defaultPage + 1);
  const largest = feedStatement(pick, limits.maxPage + 1);
  return (limit: number) => (limit <= limits.defaultPage ? usual : largest);
};

export const postsQueryFor = inTwoSizes(pickFromHeads);
export const specialsQueryFor = inTwoSizes(pickSpecials);
