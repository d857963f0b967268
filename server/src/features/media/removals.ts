import { inArray, lte } from 'drizzle-orm';
import { afterCommit, type Context } from '../../core/context';
import { fileRemovals } from '../../core/database/schema';

const AT_ONCE = 16;
const PER_SWEEP = 4000;
const PER_INSERT = 5000;

function* batchesOf(keys: string[], size: number) {
  for (let start = 0; start < keys.length; start += size) yield keys.slice(start, start + size);
}

export async function scheduleRemoval({ db }: Context, keys: string[], dueAt: Date) {
  for (const batch of batchesOf(keys, PER_INSERT)) {
    await db
      .insert(fileRemovals)
      .values(batch.map((key) => ({ key, dueAt })))
      .onConflictDoUpdate({ target: fileRemovals.key, set: { dueAt } });
  }
}

/** False if a sweep got to any of them first. */
export async function cancelRemoval({ db }: Context, keys: string[]): Promise<boolean> {
  const cancelled = await db
    .delete(fileRemovals)
    .where(inArray(fileRemovals.key, keys))
    .returning();
  return cancelled.length === keys.length;
}

/** Removes files that are scheduled for it. While storage is down, they wait for a later sweep. */
export async function removeScheduled(ctx: Context, keys: string[]): Promise<void> {
  for (const batch of batchesOf(keys, AT_ONCE)) {
    const outcomes = await Promise.allSettled(batch.map((key) => ctx.ports.storage.remove(key)));
    const removed = batch.filter((_, index) => outcomes[index]?.status === 'fulfilled');
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) ctx.log.warn({ err: failure.reason }, 'Files could not be removed yet');
    if (!removed.length) return;
    await cancelRemoval(ctx, removed);
  }
}

export async function removeAfterCommit(tx: Context, keys: string[]): Promise<void> {
  await scheduleRemoval(tx, keys, tx.now);
  afterCommit(tx, (ctx) => removeScheduled(ctx, keys));
}

export async function sweepRemovals(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select()
    .from(fileRemovals)
    .where(lte(fileRemovals.dueAt, ctx.now))
    .orderBy(fileRemovals.dueAt)
    .limit(PER_SWEEP);
  await removeScheduled(
    ctx,
    due.map(({ key }) => key),
  );
}
