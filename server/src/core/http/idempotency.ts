import { createHash } from 'node:crypto';
import { eq, lt } from 'drizzle-orm';
import { before, DAY } from '../clock';
import { inTransaction, type Context, type ViewerContext } from '../context';
import { idempotencyKeys } from '../database/schema';
import { onlyRow } from '../database/statement';

const KEY_LIFETIME = 30 * DAY;

/**
 * Runs `work` once per account and scope. The key is claimed in the work's own transaction, so a
 * twin in flight waits on the unique index and then reads the first answer, and a refusal or crash
 * leaves the key free.
 */
export function answerOnce(
  ctx: ViewerContext,
  scope: unknown[],
  work: (tx: ViewerContext) => Promise<unknown>,
): Promise<unknown> {
  const userId = ctx.viewer.id;
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([userId, ...scope]))
    .digest('base64url');
  const thisKey = eq(idempotencyKeys.fingerprint, fingerprint);
  return inTransaction(ctx, async (tx) => {
    const claimed = await tx.db
      .insert(idempotencyKeys)
      .values({ fingerprint, userId, createdAt: tx.now })
      .onConflictDoNothing()
      .returning();
    if (!claimed.length) {
      return onlyRow(await tx.db.select().from(idempotencyKeys).where(thisKey)).reply;
    }
    const reply = await work(tx);
    await tx.db.update(idempotencyKeys).set({ reply }).where(thisKey);
    return reply;
  });
}

export const sweepIdempotencyKeys = ({ db, now }: Context) =>
  db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, before(now, KEY_LIFETIME)));
