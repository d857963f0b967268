import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { after, MINUTE } from '../../../core/clock';
import { emit, inTransaction, type Context } from '../../../core/context';
import { media } from '../../../core/database/schema';
import { SOURCE, storageKey } from '../prepared';
import { removeAfterCommit } from '../removals';

export const LEASE = MINUTE;

/** The count of tries doubles as the lease's token: a takeover raises it. */
export type Claim = Pick<typeof media.$inferSelect, 'id' | 'fileKey' | 'conversionTries'>;

const isWaiting = sql`${media.status} = 'processing'`;

const isHeld = ({ id, conversionTries }: Claim) =>
  and(eq(media.id, id), isWaiting, eq(media.conversionTries, conversionTries));

export async function claimConversion({ db, now }: Context): Promise<Claim | undefined> {
  const oldestFree = db
    .select({ id: media.id })
    .from(media)
    .where(and(isWaiting, or(isNull(media.leasedUntil), lte(media.leasedUntil, now))))
    .orderBy(media.createdAt)
    .limit(1)
    .for('no key update', { skipLocked: true });
  const [claim] = await db
    .update(media)
    .set({ leasedUntil: after(now, LEASE), conversionTries: sql`${media.conversionTries} + 1` })
    .where(eq(media.id, oldestFree))
    .returning();
  return claim;
}

/** False once the video is deleted, or another server has taken it over. */
export async function renewLease({ db, now }: Context, claim: Claim): Promise<boolean> {
  const renewed = await db
    .update(media)
    .set({ leasedUntil: after(now, LEASE) })
    .where(isHeld(claim))
    .returning({ id: media.id });
  return renewed.length > 0;
}

/** For a stop that was not the video's fault, so the try is not counted. */
export async function handBack({ db, now }: Context, claim: Claim, waitMs: number): Promise<void> {
  await db
    .update(media)
    .set({ leasedUntil: after(now, waitMs), conversionTries: claim.conversionTries - 1 })
    .where(isHeld(claim));
}

export function endConversion(ctx: Context, claim: Claim, status: 'ready' | 'failed') {
  const { id, fileKey } = claim;
  return inTransaction(ctx, async (tx) => {
    const ended = await tx.db
      .update(media)
      .set({ status, leasedUntil: null })
      .where(isHeld(claim))
      .returning({ id: media.id });
    if (ended.length) {
      await removeAfterCommit(tx, [storageKey(fileKey, SOURCE)]);
      if (status === 'failed') await emit(tx, 'mediaFailed', { mediaId: id });
    } else if (!(await tx.db.$count(media, eq(media.id, id)))) {
      // It was deleted meanwhile, maybe before the result was written.
      await removeAfterCommit(tx, [storageKey(fileKey, 'video.mp4')]);
    }
  });
}
