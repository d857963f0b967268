import { limits } from '@nightlife/contract';
import { eq, lte } from 'drizzle-orm';
import { after, before, DAY } from '../../core/clock';
import { emit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import { sessions, users } from '../../core/database/schema';
import type { Happenings } from '../../core/happenings';
import { found } from '../../core/refusal';
import { endSessions } from './sessions';

const GRACE = limits.reactivationDays * DAY;

export const erasureTime = (deactivatedAt: Date) => after(deactivatedAt, GRACE);

/** Waits for the account's writes in flight, and holds off new ones. */
async function lockAccount({ db }: Context, userId: string) {
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for('update');
  return user;
}

interface Standing {
  deactivatedAt: Date | null;
  suspended: boolean;
}

/** Either reason hides an account, and counts change only when it appears or disappears. */
const changeStanding = (ctx: Context, userId: string, change: Partial<Standing>) =>
  inTransaction(ctx, async (tx) => {
    const user = found(await lockAccount(tx, userId), 'account');
    const { deactivatedAt = user.deactivatedAt, suspended = user.status === 'suspended' } = change;
    const status = suspended ? 'suspended' : deactivatedAt ? 'deactivated' : 'active';
    await tx.db.update(users).set({ status, deactivatedAt }).where(eq(users.id, userId));
    const [wasShown, isShown] = [user.status === 'active', status === 'active'];
    if (wasShown === isShown) return;
    if (!isShown) await endSessions(tx, eq(sessions.userId, userId));
    await emit(tx, isShown ? 'accountRestored' : 'accountHidden', { userId });
  });

// With no viewer the row is not first locked for sharing, where two requests would deadlock.
export const deactivate = ({ viewer, ...ctx }: ViewerContext) =>
  changeStanding(ctx, viewer.id, { deactivatedAt: ctx.now });

export const reactivate = (tx: Context, userId: string) =>
  changeStanding(tx, userId, { deactivatedAt: null });

export const setSuspension = (tx: Context, { userId, suspended }: Happenings['suspensionSet']) =>
  changeStanding(tx, userId, { suspended });

/** Says whether the account is gone. */
export const eraseIfDue = (ctx: Context, userId: string) =>
  inTransaction(ctx, async (tx) => {
    const user = await lockAccount(tx, userId);
    if (!user) return true;
    if (!user.deactivatedAt || tx.now < erasureTime(user.deactivatedAt)) return false;
    await emit(tx, 'accountErased', { userId });
    await tx.db.delete(users).where(eq(users.id, userId));
    if (user.avatarId) await emit(tx, 'mediaReleased', { mediaIds: [user.avatarId] });
    return true;
  });

export async function sweepAccounts(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deactivatedAt, before(ctx.now, GRACE)));
  const faults: unknown[] = [];
  for (const { id } of due) await eraseIfDue(ctx, id).catch((fault: unknown) => faults.push(fault));
  if (faults.length) throw new AggregateError(faults, 'An account could not be erased');
}
