import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { localPorts } from '../../src/adapters/localPorts';
import { buildApp } from '../../src/app';
import { createClock } from '../../src/core/clock';
import { inProcessClient } from '../../src/core/http/inProcessClient';

/** The app on an installation's store and files, with its clock stopped. */
export async function openApp(store, dataDir, now) {
  const clock = createClock();
  clock.stopAt(new Date(now));
  const { app } = await buildApp({
    store,
    clock,
    ports: localPorts(store.db, join(dataDir, 'files'), () => {}),
    settings: { mode: 'stand-in', scratchDir: join(dataDir, 'scratch') },
  });
  return {
    connect: (token?) => inProcessClient(app, { token }),
    close: () => app.close().finally(() => store.close()),
  };
}

/** What each read answers now. A file's bytes stand as their hash. */
export async function replay(world, reads) {
  const answered = [];
  for (const { name, token, request } of reads) {
    const reply = await world.connect(token)[name](request);
    const hashed = typeof reply === 'string' && createHash('sha1').update(reply).digest('hex');
    answered.push({ name, token, request, reply: hashed || reply });
  }
  return answered;
}
