import { idField, isStorable, type endpoints, type Received } from '@nightlife/contract';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { emit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import { cutPage, decodeCursor } from '../../core/cursor';
import { promoters } from '../../core/database/schema';
import { onlyRow } from '../../core/database/statement';
import type { Happenings } from '../../core/happenings';
import { found } from '../../core/refusal';
import { requireManager, requireOrganiser, successorOf } from '../../rules/permissions';
import { requireOwnUploads } from '../../rules/uploads';
import { promoterColumns, promoterView } from '../../views/promoter';

type NewPromoter = Received<typeof endpoints.createPromoter>['body'];
type Search = Received<typeof endpoints.listPromoters>['query'];

const selectPromoters = ({ db, viewer }: ViewerContext) =>
  db.select(promoterColumns(viewer.id)).from(promoters);

export async function readPromoter(ctx: ViewerContext, id: string) {
  const [stored] = await selectPromoters(ctx).where(and(eq(promoters.id, id), promoters.listed));
  return promoterView(ctx.origin, found(stored, 'promoter'));
}

const positionShape = z.tuple([z.string().refine(isStorable), idField]);

export async function listPromoters(ctx: ViewerContext, { q, cursor, limit }: Search) {
  const last = decodeCursor(cursor, positionShape);
  const rows = await selectPromoters(ctx)
    .where(
      and(
        promoters.listed,
        q ? sql`strpos(lower(unaccent(${promoters.name})), lower(unaccent(${q}))) > 0` : undefined,
        last && sql`(${promoters.name}, ${promoters.id}) > (${last[0]}, ${last[1]}::uuid)`,
      ),
    )
    .orderBy(promoters.name, promoters.id)
    .limit(limit + 1);
  return cutPage(rows, limit, {
    positionOf: ({ name, id }) => [name, id],
    toItem: (row) => promoterView(ctx.origin, row),
  });
}

const requireOwnPhoto = (tx: ViewerContext, avatarId?: string | null) =>
  requireOwnUploads(tx, 'avatarId', avatarId ? [avatarId] : [], { photosOnly: true });

export function createPromoter(ctx: ViewerContext, { name, bio = '', avatarId }: NewPromoter) {
  requireOrganiser(ctx);
  return inTransaction(ctx, async (tx) => {
    await requireOwnPhoto(tx, avatarId);
    const values = { name, bio, avatarId, ownerId: tx.viewer.id, createdAt: tx.now };
    const { id } = onlyRow(await tx.db.insert(promoters).values(values).returning());
    return readPromoter(tx, id);
  });
}

export const updatePromoter = (ctx: ViewerContext, id: string, changes: Partial<NewPromoter>) =>
  inTransaction(ctx, async (tx) => {
    await requireManager(tx, 'promoter', id);
    const isThis = eq(promoters.id, id);
    const stored = onlyRow(await tx.db.select().from(promoters).where(isThis).for('no key update'));
    const { name = stored.name, bio = stored.bio, avatarId = stored.avatarId } = changes;
    const isNewAvatar = avatarId !== stored.avatarId;
    if (isNewAvatar) await requireOwnPhoto(tx, avatarId);
    await tx.db.update(promoters).set({ name, bio, avatarId }).where(isThis);
    if (isNewAvatar && stored.avatarId) {
      await emit(tx, 'mediaReleased', { mediaIds: [stored.avatarId] });
    }
    return readPromoter(tx, id);
  });

export const countFollowers = (
  { db }: Context,
  { promoterId, by }: Happenings['followersChanged'],
) =>
  db
    .update(promoters)
    .set({ followerCount: sql`${promoters.followerCount} + ${by}` })
    .where(eq(promoters.id, promoterId));

export function passOnPromoters({ db }: Context, { userId }: Happenings['accountErased']) {
  const successor = successorOf(sql`promoters.id`);
  return db
    .update(promoters)
    .set({ ownerId: successor, listed: sql`${successor} is not null` })
    .where(eq(promoters.ownerId, userId));
}
