import { and, eq, sql } from 'drizzle-orm';
import { inTransaction, type Context, type ViewerContext } from '../../core/context';
import { ratings } from '../../core/database/schema';
import { holds, lockKey } from '../../core/database/statement';
import { Refusal } from '../../core/refusal';
import { requireVenue } from '../../rules/visibility/venues';
import { settleRatingPrompt } from './ratingPrompt';
import { mayRate } from './visits';

/** Adds a person's ratings, or their rating of one venue, to the stored counts, or takes them out. */
export async function countRatingsOf(
  { db }: Context,
  userId: string,
  by: 1 | -1,
  venueId?: string,
) {
  await db.execute(sql`
    update venues v set rating_count = rating_count + ${by}::int,
      rating_sum = rating_sum + ${by}::int * r.stars,
      rating_spread[r.stars] = rating_spread[r.stars] + ${by}::int
    from ratings r
    where r.venue_id = v.id and r.user_id = ${userId} ${venueId ? sql`and v.id = ${venueId}` : sql``}`);
}

export function removeRating(ctx: ViewerContext, venueId: string) {
  const userId = ctx.viewer.id;
  return inTransaction(ctx, async (tx) => {
    await requireVenue(tx, venueId);
    await lockKey(tx.db, `rating ${userId} ${venueId}`);
    await countRatingsOf(tx, userId, -1, venueId);
    await tx.db
      .delete(ratings)
      .where(and(eq(ratings.userId, userId), eq(ratings.venueId, venueId)));
  });
}

export function rateVenue(ctx: ViewerContext, venueId: string, stars: number) {
  const userId = ctx.viewer.id;
  return inTransaction(ctx, async (tx) => {
    const eligible = await holds(
      tx.db,
      sql`select ${mayRate({ viewerId: userId, now: tx.now })} from venues v where v.id = ${venueId}`,
    );
    await removeRating(tx, venueId);
    if (!eligible) {
      const message = 'Rate a venue after a night there. Its own team cannot rate it.';
      throw new Refusal('not_eligible', message);
    }
    await tx.db.insert(ratings).values({ userId, venueId, stars, updatedAt: tx.now });
    await countRatingsOf(tx, userId, 1, venueId);
    await settleRatingPrompt(tx, venueId);
  });
}
