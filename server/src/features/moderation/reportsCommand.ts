import { idField } from '@nightlife/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { emit, inTransaction, type Context } from '../../core/context';
import { reports } from '../../core/database/schema';
import type { OperatorCommand } from '../../core/feature';
import { OperatorError } from '../../core/operatorError';
import { findTarget, type Target } from './cases';
import { listCases, quoted } from './listing';

const closeReports = ({ db, now }: Context, targetId: string) =>
  db
    .update(reports)
    .set({ closedAt: now })
    .where(and(eq(reports.targetId, targetId), isNull(reports.closedAt)))
    .returning({ id: reports.id });

async function setSuspension(tx: Context, { type, id, author }: Target, suspended: boolean) {
  if (type !== 'user') throw new OperatorError(`${id} is a ${type}. Give the id of an account.`);
  await emit(tx, 'suspensionSet', { userId: id, suspended });
  if (suspended) await closeReports(tx, id);
  return `${quoted(author?.name ?? id)} is ${suspended ? 'suspended' : 'no longer suspended'}.`;
}

const actions = new Map<string, (tx: Context, target: Target) => Promise<string>>([
  [
    'remove',
    async (tx, { type, id }) => {
      if (type === 'user') throw new OperatorError(`${id} is an account: suspend it instead.`);
      await emit(tx, 'contentTakenDown', { targetType: type, targetId: id });
      await closeReports(tx, id);
      return `Removed ${type} ${id}.`;
    },
  ],
  [
    'dismiss',
    async (tx, { type, id }) => {
      const closed = await closeReports(tx, id);
      if (!closed.length) throw new OperatorError(`No report on ${id} is open.`);
      return `Kept ${type} ${id}. Reports dismissed: ${closed.length}.`;
    },
  ],
  ['suspend', (tx, target) => setSuspension(tx, target, true)],
  ['lift', (tx, target) => setSuspension(tx, target, false)],
]);

export const reportsCommand: OperatorCommand = {
  usage: 'reports [action] [id]',
  summary: 'list what awaits you; or remove or dismiss content, or suspend or lift an account',
  async run(ctx, [name = 'list', typedId = '']) {
    if (name === 'list') return listCases(ctx);
    const act = actions.get(name);
    if (!act) throw new OperatorError(`The actions are list, ${[...actions.keys()].join(', ')}.`);
    const id = idField.safeParse(typedId.trim()).data;
    if (!id) throw new OperatorError(`Give an id from the list: nightlife reports ${name} ID`);
    return inTransaction(ctx, async (tx) => {
      const target = await findTarget(tx, id);
      if (!target) throw new OperatorError(`No post, comment, gallery item or account is ${id}.`);
      return act(tx, target);
    });
  },
};
