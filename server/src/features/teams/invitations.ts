import {
  maskMobile,
  MAX_PENDING_INVITATIONS,
  type InvitedRole,
  type SentInvitation,
} from '@nightlife/contract';
import { and, desc, eq, isNull, ne, or, sql } from 'drizzle-orm';
import { emit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import { teamInvitations, teamMembers } from '../../core/database/schema';
import { holds, lockKey, onlyRow } from '../../core/database/statement';
import type { Happenings } from '../../core/happenings';
import { found, Refusal } from '../../core/refusal';
import { managesHost, ownsHost, requireManager } from '../../rules/permissions';
import { notBlocked } from '../../rules/visibility/people';
import { hostView, storedHost, wholeList } from './hosts';

type Invitation = typeof teamInvitations.$inferSelect;

const sentView = ({ id, mobile, role, createdAt }: Invitation): SentInvitation => ({
  id,
  maskedMobile: maskMobile(mobile),
  role,
  createdAt: createdAt.toISOString(),
});

const isFor = (userId: string) =>
  and(eq(teamInvitations.userId, userId), notBlocked(userId, teamInvitations.invitedBy));

export async function listSentInvitations({ db }: Context, hostId: string) {
  const rows = await db
    .select()
    .from(teamInvitations)
    .where(eq(teamInvitations.hostId, hostId))
    .orderBy(teamInvitations.createdAt, teamInvitations.id);
  return rows.map(sentView);
}

/** Answers alike for a stranger, a member and a number with no account. */
export const invite = (
  ctx: ViewerContext,
  hostId: string,
  { mobile, role }: { mobile: string; role: InvitedRole },
) =>
  inTransaction(ctx, async (tx) => {
    const hostType = await requireManager(tx, undefined, hostId);
    await lockKey(tx.db, `invitations ${hostId}`);
    const others = and(eq(teamInvitations.hostId, hostId), ne(teamInvitations.mobile, mobile));
    const limit = MAX_PENDING_INVITATIONS;
    if ((await tx.db.$count(teamInvitations, others)) >= limit) {
      const message = `At most ${limit} invitations can wait for an answer.`;
      throw new Refusal('too_many_invitations', message, { limit });
    }
    const terms = {
      role,
      userId: sql`(select id from users where mobile = ${mobile})`,
      invitedBy: tx.viewer.id,
    };
    const invitation = onlyRow(
      await tx.db
        .insert(teamInvitations)
        .values({ hostType, hostId, mobile, createdAt: tx.now, ...terms })
        .onConflictDoUpdate({
          target: [teamInvitations.mobile, teamInvitations.hostId],
          set: terms,
        })
        .returning(),
    );
    await emit(tx, 'teamInvited', { invitationId: invitation.id });
    return sentView(invitation);
  });

export async function claimInvitations(
  tx: Context,
  { userId, mobile }: Happenings['mobileClaimed'],
) {
  const claimed = await tx.db
    .update(teamInvitations)
    .set({ userId })
    .where(and(eq(teamInvitations.mobile, mobile), isNull(teamInvitations.userId)))
    .returning();
  for (const { id } of claimed) await emit(tx, 'teamInvited', { invitationId: id });
}

export async function listMyInvitations({ db, origin, viewer }: ViewerContext) {
  const rows = await db
    .select({
      invitation: teamInvitations,
      host: storedHost(sql`team_invitations.host_type`, sql`team_invitations.host_id`),
    })
    .from(teamInvitations)
    .where(isFor(viewer.id))
    .orderBy(desc(teamInvitations.createdAt), teamInvitations.id);
  return wholeList(
    rows.map(({ invitation: { id, role, createdAt }, host }) => ({
      id,
      host: hostView(origin, host),
      role,
      createdAt: createdAt.toISOString(),
    })),
  );
}

export const acceptInvitation = (ctx: ViewerContext, id: string) =>
  inTransaction(ctx, async ({ db, now, viewer }) => {
    const [taken] = await db
      .delete(teamInvitations)
      .where(and(eq(teamInvitations.id, id), isFor(viewer.id)))
      .returning();
    const { hostType, hostId, role } = found(taken, 'invitation');
    if (await holds(db, ownsHost(viewer.id, hostId))) return;
    await db
      .insert(teamMembers)
      .values({ hostType, hostId, userId: viewer.id, role, joinedAt: now })
      .onConflictDoUpdate({ target: [teamMembers.hostId, teamMembers.userId], set: { role } });
  });

export const deleteInvitation = (ctx: ViewerContext, id: string) =>
  inTransaction(ctx, async ({ db, viewer }) => {
    const mayDelete = or(isFor(viewer.id), managesHost(viewer.id, teamInvitations.hostId));
    const [deleted] = await db
      .delete(teamInvitations)
      .where(and(eq(teamInvitations.id, id), mayDelete))
      .returning();
    found(deleted, 'invitation');
  });
