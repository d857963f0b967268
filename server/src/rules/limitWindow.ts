import { and, gt, lt, type Column } from 'drizzle-orm';
import { after, before } from '../core/clock';

/**
 * Whether something done at `doneAt` counts against a limit. A later instant does, since a request
 * can be overtaken while it waits for a lock; one from before the stand-in's clock went far back
 * does not.
 */
export const withinWindow = (doneAt: Column, now: Date, window: number) =>
  and(gt(doneAt, before(now, window)), lt(doneAt, after(now, window)));
