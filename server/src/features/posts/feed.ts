import { feedSections, type endpoints, type FeedPage, type Received } from '@nightlife/contract';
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
import { postsQueryFor, specialsQueryFor, type FeedRow } from './feedQuery';
import { LIST_START, placeOf, placeSchema } from './order';

const cursorSchema = placeSchema.extend({
  section: z.enum(feedSections),
  followMark: z.int().min(0),
});

type FeedQuery = Received<typeof endpoints.getFeed>['query'];

export async function readFeed(ctx: ViewerContext, query: FeedQuery): Promise<FeedPage> {
  const { filter, limit } = query;
  const area = areaOf(query);
  const cursor = decodeCursor(query.cursor, cursorSchema);
  const followedFrom = cursor?.section === 'following' ? cursor : LIST_START;
  const nearbyFrom = cursor?.section === 'nearby' ? cursor : LIST_START;
  const readPage = filter === 'specials' ? specialsQueryFor(limit) : postsQueryFor(limit);
  const rows = await readPage(ctx.db, {
    viewerId: ctx.viewer.id,
    now: ctx.now,
    take: limit + 1,
    followMark: cursor?.followMark ?? null,
    readFollowed: filter !== 'nearby' && cursor?.section !== 'nearby',
    followedAt: followedFrom.at,
    followedSeq: followedFrom.seq,
    cells: filter === 'following' ? [] : cellsOf(area),
    nearbyAt: nearbyFrom.at,
    nearbySeq: nearbyFrom.seq,
    nearbyTakesFollowed: filter === 'nearby',
  });
  const { asOf, followMark } = onlyRow(rows);
  const posts = rows.filter((row): row is FeedRow => row.id !== null);
  const page = cutPage(posts, limit, {
    positionOf: (row) => ({ ...placeOf(row), section: row.section, followMark }),
    toItem: (row) => ({ ...postView(ctx.origin, row), section: row.section }),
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
