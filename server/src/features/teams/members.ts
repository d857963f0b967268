import type { Team, TeamRole } from '@nightlife/contract';
import { and, eq, sql } from 'drizzle-orm';
import { inTransaction, type Context, type ViewerContext } from '../../core/context';
import { teamInvitations, teamMembers } from '../../core/database/schema';
import { onlyRow, selectRows } from '../../core/database/statement';
import { notAllowed } from '../../core/refusal';
import { ownsHost, requireManager, teamOf } from '../../rules/permissions';
import { authorView, storedAuthor, type StoredAuthor } from '../../views/author';
import { hostView, storedHost, type StoredHost } from './hosts';
import { listSentInvitations } from './invitations';

interface Member {
  person: StoredAuthor;
  role: TeamRole;
}

const membersOf = ({ db }: Context, hostId: string) =>
  selectRows<Member>(
    db,
    sql`select ${storedAuthor('user', sql`team.user_id`)} as person, role
      from ${teamOf(hostId)} team join users on users.id = team.user_id
      order by role <> 'owner', role, users.name`,
  );

/** Anyone but the owner may leave. Managers remove photographers, and only the owner a manager. */
function mayRemove(viewerId: string, members: Member[], { person, role }: Member): boolean {
  if (role === 'owner') return false;
  const viewerRole = members.find((each) => each.person.id === viewerId)?.role;
  if (person.id === viewerId || viewerRole === 'owner') return true;
  return viewerRole === 'manager' && role === 'photographer';
}

export async function readTeam(ctx: ViewerContext, hostId: string): Promise<Team> {
  const type = await requireManager(ctx, undefined, hostId);
  const { host } = onlyRow(
    await selectRows<{ host: StoredHost }>(ctx.db, sql`select ${storedHost(type, hostId)} as host`),
  );
  const members = await membersOf(ctx, hostId);
  return {
    host: hostView(ctx.origin, host),
    members: members.map((member) => ({
      person: authorView(ctx.origin, member.person),
      role: member.role,
      canRemove: mayRemove(ctx.viewer.id, members, member),
    })),
    invitations: await listSentInvitations(ctx, hostId),
  };
}

export const removeMember = (ctx: ViewerContext, hostId: string, userId: string) =>
  inTransaction(ctx, async (tx) => {
    if (userId !== tx.viewer.id) await requireManager(tx, undefined, hostId);
    const members = await membersOf(tx, hostId);
    const member = members.find(({ person }) => person.id === userId);
    if (!member) return;
    if (!mayRemove(tx.viewer.id, members, member)) {
      throw notAllowed('Only the owner removes a manager, and the owner stays.');
    }
    await tx.db
      .delete(teamMembers)
      .where(and(eq(teamMembers.hostId, hostId), eq(teamMembers.userId, userId)));
    // Otherwise someone who saw it coming could invite a second number of their own back in.
    await tx.db
      .delete(teamInvitations)
      .where(and(eq(teamInvitations.hostId, hostId), eq(teamInvitations.invitedBy, userId)));
  });

/** Managers who have just inherited a venue or promoter are now on its team as the owner. */
export const dropSuccessors = ({ db }: Context) =>
  db
    .delete(teamMembers)
    .where(and(eq(teamMembers.role, 'manager'), ownsHost(teamMembers.userId, teamMembers.hostId)));
