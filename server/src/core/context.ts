import { createHmac } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/database';
import { isDeadlock } from './database/faults';
import { statement, type Operand } from './database/statement';
import type { Happenings } from './happenings';
import type { Ports } from './ports';
import { notSignedIn } from './refusal';
import type { Settings } from './settings';

export interface Viewer {
  id: string;
  sessionId: string;
  isOrganiser: boolean;
}

export type Reactions = {
  [Name in keyof Happenings]?: (ctx: Context, happening: Happenings[Name]) => Promise<unknown>;
};

/** All that a feature's functions work with. */
export interface Context {
  db: Database;
  now: Date;
  /** What absolute links start with. */
  origin: string;
  viewer?: Viewer;
  ports: Ports;
  settings: Settings;
  log: FastifyBaseLogger;
  secret: string;
  reactions: Reactions[];
  /** Present only inside a transaction. */
  commitTasks?: CommitTask[];
}

export interface ViewerContext extends Context {
  viewer: Viewer;
}

type CommitTask = (ctx: Context) => Promise<unknown>;

/**
 * Selects the account if it is active, and holds off its deactivation (which locks the row for
 * update) until this write commits. Otherwise a late like could leave a count adrift.
 */
export const activeAccountLock = (userId: Operand<string>) =>
  sql`select id from users where id = ${userId} and status = 'active' for key share`;

const lockViewer = statement<{ id: string }, unknown>(({ id }) => activeAccountLock(id));

const DEADLOCK_RETRIES = 3;

/**
 * Runs `work` atomically, joining the open transaction if there is one. Use only the context that
 * it is given: the outer one would hang the embedded database. It may run again after a deadlock.
 */
export async function inTransaction<Ctx extends Context, Result>(
  ctx: Ctx,
  work: (tx: Ctx) => Promise<Result>,
  retriesLeft = DEADLOCK_RETRIES,
): Promise<Result> {
  if (ctx.commitTasks) return work(ctx);
  const commitTasks: CommitTask[] = [];
  let result: Result;
  try {
    result = await ctx.db.transaction(async (db) => {
      if (ctx.viewer && !(await lockViewer(db, ctx.viewer)).length) throw notSignedIn();
      return work({ ...ctx, db, commitTasks });
    });
  } catch (error) {
    if (retriesLeft > 0 && isDeadlock(error)) return inTransaction(ctx, work, retriesLeft - 1);
    throw error;
  }
  for (const task of commitTasks) {
    await task(ctx).catch((err: unknown) => ctx.log.error({ err }, 'A task after commit failed'));
  }
  return result;
}

/**
 * Defers a side effect until the open transaction has committed. A crash or fault can skip it, so
 * what must happen also needs a row and a sweep.
 */
export function afterCommit(tx: Context, task: CommitTask): void {
  if (!tx.commitTasks) throw new Error('afterCommit needs an open transaction');
  tx.commitTasks.push(task);
}

export function emit<Name extends keyof Happenings>(
  ctx: Context,
  name: Name,
  happening: Happenings[Name],
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    for (const reactions of tx.reactions) await reactions[name]?.(tx, happening);
  });
}

/** A keyed hash under the store's secret, the same on every server. */
export const sign = ({ secret }: Pick<Context, 'secret'>, purpose: string, text: string) =>
  createHmac('sha256', secret).update(`${purpose}\n${text}`).digest('base64url');
