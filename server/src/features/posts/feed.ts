import {
  feedSections,
  type endpoints,
  type FeedPage,
  type FeedSection,
  type Received,
} from '@nightlife/contract';
import { lt } from 'drizzle-orm';
import * as z from 'zod';
import { before, DAY } from '../../core/clock';
import type { Context, ViewerContext } from '../../core/context';
import { cutPage, decodeCursor } from '../../core/cursor';
import { followChanges } from '../../core/database/schema';
import { lockKey, onlyRow } from '../../core/database/statement';
import { areaOf } from '../../core/geo';
import type { Happenings } from '../../core/happenings';
import { postView } from '../../views/post';
import { cellsOf } from './cells';
import { sectionQuery, type FeedRow } from './feedQuery';
import { LIST_START, placeOf, placeSchema } from './order';
import { readerOf } from './reading';

const cursorSchema = placeSchema.extend({
  section: z.enum(feedSections),
  followMark: z.int().min(0),
});

type FeedQuery = Received<typeof endpoints.getFeed>['query'];

function sectionsOf({ filter }: FeedQuery, reached: FeedSection | undefined): FeedSection[] {
  if (filter === 'following' || filter === 'nearby') return [filter];
  return reached === 'nearby' ? ['nearby'] : ['following', 'nearby'];
}

export async function readFeed(ctx: ViewerContext, query: FeedQuery): Promise<FeedPage> {
  const { filter, limit } = query;
  const area = areaOf(query);
  const cursor = decodeCursor(query.cursor, cursorSchema);
  const posts: FeedRow[] = [];
  let followMark = cursor?.followMark ?? null;
  let asOf = Infinity;
  for (const section of sectionsOf(query, cursor?.section)) {
    if (posts.length > limit) break;
    const { at, seq } = cursor?.section === section ? cursor : LIST_START;
    const rows = await sectionQuery(
      section,
      filter === 'specials',
      limit,
    )(ctx.db, {
      ...readerOf(ctx),
      at,
      seq,
      followMark,
      take: limit + 1 - posts.length,
      cells: section === 'nearby' ? cellsOf(area) : [],
      takesFollowed: filter === 'nearby',
    });
    const marks = onlyRow(rows);
    followMark = marks.followMark;
    asOf = Math.min(asOf, marks.asOf);
    posts.push(...rows.filter((row): row is FeedRow => row.id !== null));
  }
  const page = cutPage(posts, limit, {
    positionOf: (row) => ({ ...placeOf(row), section: row.section, followMark }),
    toItem: (row) => Object.assign(postView(ctx.origin, row), { section: row.section }),
  });
  return { ...page, asOf };
}

export async function recordFollowChange(tx: Context, change: Happenings['followChanged']) {
  // One person's changes must commit in the order of their numbers.
  await lockKey(tx.db, `follow-changes:${change.userId}`);
  await tx.db.insert(followChanges).values({ ...change, changedAt: tx.now });
}

const LONGEST_PASS = 30 * DAY;

export const sweepFollowChanges = ({ db, now }: Context) =>
  db.delete(followChanges).where(lt(followChanges.changedAt, before(now, LONGEST_PASS)));
