import { limits, type FeedSection } from '@nightlife/contract';
import { sql, type SQL } from 'drizzle-orm';
import { statement } from '../../core/database/statement';
import { hostPostVisible, postVisible } from '../../rules/visibility/posts';
import { postColumns, type StoredPost } from '../../views/post';
import { comesAfter, newestFirst, seqColumn, type Place } from './order';

interface SectionParams extends Place {
  viewerId: string;
  now: Date;
  take: number;
  /** The last follow change that this pass has seen; null on its first page. */
  followMark: number | null;
  cells: number[];
  /** Whether Nearby also holds the posts of followed venues and promoters. */
  takesFollowed: boolean;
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
    where ${key} = source and p.is_promotion and p.promo_ends_at > (select ${sql.placeholder('now')}::timestamptz)
      and ${filter}
    offset 0) p
  ${newestFirst} limit ${size}`;

/**
 * One section's page: ids first, then their details. Planning costs more than running, so the
 * size is written into the SQL and parameters hide in `(select …)`: one plan then suits every call.
 */
function sectionStatement(section: FeedSection, pick: Picker, pageSize: number) {
  const size = sql.raw(String(pageSize + 1));
  return statement<SectionParams, Row>((given) => {
    const { followMark } = given;
    const viewerId = sql`(select ${given.viewerId}::uuid)`;
    const now = sql`(select ${given.now}::timestamptz)`;
    const unread = comesAfter(given.at, given.seq);
    const followed = sql`(
      with undone as materialized (
        select distinct on (host_id) host_id, following from follow_changes
        where user_id = ${viewerId} and seq > (select ${followMark}::bigint) order by host_id, seq)
      select target_id from follows
      where user_id = ${viewerId} and target_id not in (select host_id from undone)
      union all select host_id from undone where not following)`;
    const followedFilter = sql`${unread} and ${hostPostVisible(viewerId, now, 'p')}`;
    const nearbyFilter = sql`${unread} and ${postVisible(viewerId, now, 'p')}
      and ((select ${given.takesFollowed}::boolean) or p.author_id not in (table followed))`;
    const picked =
      section === 'following'
        ? pick(sql`p.author_id`, sql`followed`, followedFilter, size)
        : pick(sql`p.cell`, sql`unnest((select ${given.cells}::int[]))`, nearbyFilter, size);
    return sql`
      with followed as ${followed}
      select marks.*, ${sql.raw(`'${section}'`)} as section, page.* from (
        select coalesce((select max(seq) from posts), 0)::float8 as "asOf",
          coalesce(${followMark}::bigint,
            (select max(seq) from follow_changes where user_id = ${viewerId}), 0
          )::float8 as "followMark") marks
      left join (
        select p.* from (select id from (${picked}) p limit (select ${given.take}::int)) picked
        cross join lateral (
          select ${seqColumn}, ${postColumns(viewerId, 'p')} from posts p
          where p.id = picked.id offset 0) p) page on true
      order by page."createdAt" collate "C" desc, page.seq desc`;
  });
}

// A statement for each section, since starting up a part that is never read is not free.
const statements = new Map<string, ReturnType<typeof sectionStatement>>();

export function sectionQuery(section: FeedSection, specialsOnly: boolean, limit: number) {
  const pageSize = limit <= limits.defaultPage ? limits.defaultPage : limits.maxPage;
  const name = `${section} ${specialsOnly} ${pageSize}`;
  const query =
    statements.get(name) ??
    sectionStatement(section, specialsOnly ? pickSpecials : pickFromHeads, pageSize);
  statements.set(name, query);
  return query;
}
