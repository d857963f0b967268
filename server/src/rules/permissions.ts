import type { HostType } from '@nightlife/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { ViewerContext } from '../core/context';
import { holds, type Operand } from '../core/database/statement';
import { notAllowed, notFound } from '../core/refusal';

type Id = Operand<string | null>;

// A host is a venue or a promoter. Their ids are UUIDs, so an id alone says which one.

export const ownsHost = (userId: Id, hostId: Id) => sql<boolean>`(
  exists (select from venues _h where _h.id = ${hostId} and _h.owner_id = ${userId})
  or exists (select from promoters _h where _h.id = ${hostId} and _h.owner_id = ${userId}))`;

const isMember = (userId: Id, hostId: Id, inRole: SQL) => sql`exists (
  select from team_members _t where _t.host_id = ${hostId} and _t.user_id = ${userId} and ${inRole})`;

/** The owner or a manager. */
export const managesHost = (userId: Id, hostId: Id) =>
  sql<boolean>`(${ownsHost(userId, hostId)} or ${isMember(userId, hostId, sql`_t.role = 'manager'`)})`;

/** The owner, a manager or a photographer. */
export const isOnTeam = (userId: Id, hostId: Id) =>
  sql<boolean>`(${ownsHost(userId, hostId)} or ${isMember(userId, hostId, sql`true`)})`;

export interface EventHosts {
  venueId: string | SQLWrapper;
  promoterId: Id;
}

export const managesEvent = (userId: Id, { venueId, promoterId }: EventHosts) =>
  sql<boolean>`(${managesHost(userId, venueId)} or ${managesHost(userId, promoterId)})`;

export const isOnEventTeam = (userId: Id, { venueId, promoterId }: EventHosts) =>
  sql<boolean>`(${isOnTeam(userId, venueId)} or ${isOnTeam(userId, promoterId)})`;

export function requireOrganiser({ viewer }: ViewerContext): void {
  if (!viewer.isOrganiser) throw notAllowed('Only an organiser can do this.');
}

export async function requireManager(ctx: ViewerContext, type: HostType, hostId: string) {
  const table = sql.raw(type === 'venue' ? 'venues' : 'promoters');
  if (!(await holds(ctx.db, sql`exists (select from ${table} where id = ${hostId})`))) {
    throw notFound(type);
  }
  if (!(await holds(ctx.db, managesHost(ctx.viewer.id, hostId)))) {
    throw notAllowed(`Only this ${type}'s managers can do this.`);
  }
}
