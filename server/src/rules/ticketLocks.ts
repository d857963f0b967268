import { sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { statement } from '../core/database/statement';

const lockRowIn = (table: string) => {
  const lock = statement<{ id: string }, unknown>(
    ({ id }) => sql`select from ${sql.raw(table)} where id = ${id} for no key update`,
  );
  return async (tx: Context, id: string): Promise<void> => void (await lock(tx.db, { id }));
};

/**
 * Whatever changes an event, its stock or the status of its orders takes turns on this one lock.
 * Read only after taking it.
 */
export const lockEvent = lockRowIn('events');

/** The door locks one ticket, so that scanners never queue behind buyers or each other. */
export const lockTicket = lockRowIn('tickets');
