import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openEmbeddedStore } from '../../src/adapters/database/embedded';
import { openPostgresStore } from '../../src/adapters/database/postgres';
import { embeddedSettings, eventually, postgresSettings, serve } from '../installation';
import { onPostgres } from '../testStore';
import { expectNoCountAdrift, prepareTraffic } from './traffic';

/** For each kill, how long after every kind of traffic has had an answer it comes. */
const DELAYS_MS = fc.sample(fc.noBias(fc.nat(40)), { seed: 9, numRuns: 50 });

async function surviveKills(settings, openStore) {
  let server = await serve(settings);
  const traffic = await prepareTraffic(() => server, settings);

  for (const delay of DELAYS_MS) {
    const answered = new Set();
    const endings = traffic.kinds.map(async (kind) => {
      try {
        for (;;) answered.add(await kind().then(() => kind));
      } catch (error) {
        answered.add(kind);
        return error;
      }
    });
    await eventually(() => expect(answered.size).toBe(traffic.kinds.length));
    await pause(delay);
    await server.stop('SIGKILL');
    // Only the kill, and no refusal, may have ended each kind.
    for (const error of await Promise.all(endings))
      expect(String(error)).toMatch(/^TypeError: (fetch failed|terminated)/);
    server = await serve(settings);
  }

  expect(traffic.rounds()).toBeGreaterThanOrEqual(DELAYS_MS.length);
  await traffic.expectNothingLost();
  await server.stop();
  await expectNoCountAdrift(await openStore());
}

const options = { timeout: 1_800_000 };

test('50 kills on the embedded store lose nothing acknowledged', options, async () => {
  const settings = await embeddedSettings();
  await surviveKills(settings, () => openEmbeddedStore(join(settings.DATA_DIR, 'database')));
});

test.runIf(onPostgres)('50 kills on PostgreSQL lose nothing acknowledged', options, async () => {
  const settings = await postgresSettings();
  await surviveKills(settings, () => openPostgresStore(settings.DATABASE_URL));
});
