import { endpoints } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Feature, Runtime } from '../../core/feature';
import { sweepIdempotencyKeys } from '../../core/http/idempotency';
import { route } from '../../core/http/route';
import { Refusal } from '../../core/refusal';

async function health({ db, now, settings }: Context) {
  await db.execute(sql`select 1`).catch(() => {
    throw new Refusal('unavailable', 'The database does not answer.');
  });
  return {
    status: 'ok' as const,
    now: now.toISOString(),
    contactEmail: settings.contactEmail ?? null,
    demo: settings.demo ?? null,
  };
}

const clockRoute = (runtime: Runtime) =>
  route(endpoints.setClock, async (_, { body }) => {
    runtime.clock.stopAt(new Date(body.now));
    await runtime.runSweeps();
    return { now: runtime.clock.now().toISOString() };
  });

export const systemFeature: Feature = {
  routes: [route(endpoints.getHealth, health)],
  sweeps: [sweepIdempotencyKeys],
  start: (runtime) => (runtime.context().settings.mode === 'stand-in' ? [clockRoute(runtime)] : []),
};
