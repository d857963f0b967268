import { and, eq, inArray, is, lte, sql } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { after, DAY } from '../../core/clock';
import { afterCommit, inTransaction, type Context } from '../../core/context';
import * as schema from '../../core/database/schema';
import { SOURCE, storageKey, type FileName } from './prepared';
import { removeAfterCommit } from './removals';

const { media } = schema;

export const UNATTACHED_LIFETIME = 7 * DAY;
/** Catches a use that went with a cascading delete, which tells nobody. */
const RECHECK_AFTER = 30 * DAY;
const PER_TRANSACTION = 200;

const FILES_OF_KIND: Record<'photo' | 'video', FileName[]> = {
  photo: ['photo.jpg', 'display.jpg', 'thumb.jpg'],
  video: ['video.mp4', SOURCE, 'display.jpg', 'thumb.jpg'],
};

/** Read from the schema, so that a new use of uploads cannot be forgotten here. */
export const columnsUsingMedia = Object.values<unknown>(schema)
  .filter((table) => is(table, PgTable))
  .flatMap((table) => getTableConfig(table).foreignKeys.map((key) => key.reference()))
  .filter(({ foreignTable }) => foreignTable === media)
  .flatMap(({ columns }) => columns);

const isUnused = and(
  ...columnsUsingMedia.map(
    (column) => sql`not exists (select from ${column.table} where ${column} = ${media.id})`,
  ),
);

/** Deletes those of these uploads that nothing uses, and then their files. */
export async function releaseUploads(ctx: Context, mediaIds: string[]): Promise<void> {
  if (!mediaIds.length) return;
  const isAmong = inArray(media.id, mediaIds);
  await inTransaction(ctx, async (tx) => {
    // Waits for whoever is attaching one, so that the next statement sees their row.
    await tx.db.select({ id: media.id }).from(media).where(isAmong).orderBy(media.id).for('update');
    const deleted = await tx.db.delete(media).where(and(isAmong, isUnused)).returning();
    await tx.db
      .update(media)
      .set({ useCheckAt: after(tx.now, RECHECK_AFTER) })
      .where(isAmong);
    const keys = deleted.flatMap(({ fileKey, kind }) =>
      FILES_OF_KIND[kind].map((name) => storageKey(fileKey, name)),
    );
    await removeAfterCommit(tx, keys);
  });
}

export async function sweepUnusedUploads(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ id: media.id })
    .from(media)
    .where(lte(media.useCheckAt, ctx.now))
    .limit(PER_TRANSACTION);
  await releaseUploads(
    ctx,
    due.map(({ id }) => id),
  );
  if (due.length === PER_TRANSACTION) await sweepUnusedUploads(ctx);
}

/** Looks only after the commit, when every row of the account is gone. Galleries keep theirs. */
export async function releaseUploadsOf(tx: Context, { userId }: { userId: string }) {
  await tx.db.update(media).set({ useCheckAt: tx.now }).where(eq(media.uploaderId, userId));
  afterCommit(tx, sweepUnusedUploads);
}
