import { sql } from 'drizzle-orm';
import type { Operand } from '../../core/database/statement';

/** Null on a public share page, where only what holds for everyone applies. */
export type ViewerId = Operand<string | null>;

export const isActive = (userId: Operand<string>) =>
  sql`exists (select from users _u where _u.id = ${userId} and _u.status = 'active')`;

/** Neither has blocked the other. */
export const notBlocked = (viewerId: ViewerId, userId: Operand<string>) => sql`(
  not exists (select from blocks _b where _b.blocker_id = ${viewerId} and _b.blocked_id = ${userId})
  and not exists (
    select from blocks _b where _b.blocked_id = ${viewerId} and _b.blocker_id = ${userId}))`;

/** The viewer has not reported this post, comment, gallery item or person. */
export const notReported = (viewerId: ViewerId, targetId: Operand<string>) => sql`not exists (
  select from reports _r where _r.reporter_id = ${viewerId} and _r.target_id = ${targetId})`;

export const personVisible = (viewerId: ViewerId, userId: Operand<string>) =>
  sql`(${isActive(userId)} and ${notBlocked(viewerId, userId)} and ${notReported(viewerId, userId)})`;
