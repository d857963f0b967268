import { randomBytes } from 'node:crypto';
import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Clock } from './core/clock';
import type { Context } from './core/context';
import type { Store } from './core/database/database';
import { fixStoreFact } from './core/database/storeFacts';
import type { Runtime } from './core/feature';
import { createServer } from './core/http/createServer';
import { mountRoutes } from './core/http/mountRoutes';
import { describeApi } from './core/http/openApi';
import type { Ports } from './core/ports';
import type { Settings } from './core/settings';
import { features } from './features';
import { authenticate } from './features/accounts/sessions';

export interface Dependencies {
  store: Store;
  clock: Clock;
  ports: Ports;
  settings: Settings;
  logger?: FastifyServerOptions['logger'];
}

export async function buildApp(dependencies: Dependencies): Promise<Runtime> {
  const { store, clock, ports, settings, logger = false } = dependencies;
  const app = await createServer(settings, logger);
  const secret = await fixStoreFact(store.db, 'secret', randomBytes(32).toString('base64url'));
  const reactions = features.flatMap((feature) => feature.reactions ?? []);

  const context = (request?: FastifyRequest): Context => ({
    db: store.db,
    now: clock.now(),
    origin: settings.publicUrl ?? (request ? `${request.protocol}://${request.host}` : ''),
    viewer: request?.viewer,
    log: request?.log ?? app.log,
    ports,
    settings,
    secret,
    reactions,
  });

  async function runSweeps() {
    const faults: unknown[] = [];
    for (const sweep of features.flatMap((feature) => feature.sweeps ?? [])) {
      await sweep(context()).catch((fault: unknown) => faults.push(fault));
    }
    if (faults.length) throw new AggregateError(faults, 'Due work failed');
  }

  const runtime: Runtime = { app, clock, store, context, runSweeps };
  const routes = features.flatMap((feature) => feature.routes ?? []);
  for (const feature of features) routes.push(...((await feature.start?.(runtime)) ?? []));

  mountRoutes(app, routes, { context, authenticate, callsPerMinute: settings.callsPerMinute });
  let description: object | undefined;
  app.get('/openapi.json', () => (description ??= describeApi(routes.map((it) => it.endpoint))));
  return runtime;
}
