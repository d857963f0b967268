import type { HostType } from '@nightlife/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { ViewerContext } from '../core/context';
import { selectRows, type Operand } from '../core/database/statement';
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

export const isApproved = ({ venueId, promoterId }: EventHosts) => sql<boolean>`exists (
  select from promoter_approvals _p where _p.venue_id = ${venueId} and _p.promoter_id = ${promoterId})`;

/** Rows of `type`, `id` and `role` for every host whose team the user is on. */
export const hostsOf = (userId: Id) => sql`(
  select 'venue' as type, _h.id, 'owner' as role from venues _h where _h.owner_id = ${userId}
  union all select 'promoter', _h.id, 'owner' from promoters _h where _h.owner_id = ${userId}
  union all select _t.host_type, _t.host_id, _t.role from team_members _t where _t.user_id = ${userId})`;

/** Rows of `user_id` and `role` for everyone on a host's team. */
export const teamOf = (hostId: Id) => sql`(
  select _h.owner_id as user_id, 'owner' as role from venues _h where _h.id = ${hostId}
  union all select _h.owner_id, 'owner' from promoters _h where _h.id = ${hostId}
  union all select _t.user_id, _t.role from team_members _t where _t.host_id = ${hostId})`;

export const isOnAnyTeam = (userId: Id) => sql<boolean>`exists ${hostsOf(userId)}`;

/** Those who run something are organisers for as long as they do, with no grant from the operator. */
export const managesAnyHost = (userId: Id) =>
  sql<boolean>`exists (select from ${hostsOf(userId)} _o where _o.role <> 'photographer')`;

/** Who takes over when the owner is erased: the longest-serving manager, an active one first. */
export const successorOf = (hostId: Id) => sql<string | null>`(
  select _t.user_id from team_members _t join users _u on _u.id = _t.user_id
  where _t.host_id = ${hostId} and _t.role = 'manager'
  order by _u.status <> 'active', _t.joined_at, _t.user_id limit 1)`;

export function requireOrganiser({ viewer }: ViewerContext): void {
  if (!viewer.isOrganiser) throw notAllowed('Only an organiser can do this.');
}

/** Gives the host's type, which a caller that has only an id leaves undefined. */
export async function requireManager(
  ctx: ViewerContext,
  type: HostType | undefined,
  hostId: string,
): Promise<HostType> {
  const [host] = await selectRows<{ type: HostType; manages: boolean }>(
    ctx.db,
    sql`select type, ${managesHost(ctx.viewer.id, hostId)} as manages from (
      select 'venue' as type from venues where id = ${hostId}
      union all select 'promoter' from promoters where id = ${hostId}) host`,
  );
  if (!host || (type && host.type !== type)) throw notFound(type ?? 'team');
  if (!host.manages) throw notAllowed(`Only this ${host.type}'s managers can do this.`);
  return host.type;
}
