import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgresStore } from '../../src/adapters/database/postgres';
import { serverPath } from '../../src/core/paths';
import { createPost } from '../builders/feed';
import { uploadPhoto } from '../builders/media';
import { SAN_FRANCISCO } from '../builders/venues';
import {
  embeddedSettings,
  eventually,
  openStream,
  postgresSettings,
  register,
  serve,
  temporaryFolder,
} from '../installation';
import { onPostgres } from '../testStore';
import { expectNoCountAdrift, prepareTraffic } from './traffic';

async function listenLocally(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => new Promise((resolve) => server.close(resolve).closeAllConnections());
  return { port: server.address().port, close };
}

/** A PostgreSQL of the test's own, which it may stop. */
async function startCluster() {
  const folder = await temporaryFolder();
  const { port, close } = await listenLocally();
  await close();
  const control = (...args) => promisify(execFile)(serverPath('../.ci/postgres'), args);
  const start = () => control('start', folder, port);
  const stop = (how) => control('stop', folder, how);
  await start();
  onTestFinished(() => stop('immediate').then(() => {}));
  return { url: `postgres://nightlife@127.0.0.1:${port}/postgres`, start, stop };
}

test.runIf(onPostgres)(
  'PostgreSQL restarts and crashes under load',
  { timeout: 300_000 },
  async () => {
    const cluster = await startCluster();
    const settings = { ...(await embeddedSettings()), DATABASE_URL: cluster.url };
    const server = await serve(settings);
    const traffic = await prepareTraffic(() => server, settings);
    const { organiser, guests } = traffic;

    let isRunning = true;
    const failures = new Set();
    const load = traffic.kinds.map(async (kind) => {
      while (isRunning) {
        await kind().catch((error) => failures.add(error.status ?? error) && pause(50));
        await pause(20);
      }
    });
    async function expectProgress() {
      const before = traffic.rounds();
      await eventually(() => expect(traffic.rounds()).toBeGreaterThan(before + 3));
    }

    for (const how of ['fast', 'immediate', 'immediate']) {
      await expectProgress();
      await cluster.stop(how);
      await expect(organiser.api.getHealth()).rejects.toMatchObject({ status: 503 });
      await expect(organiser.api.getMe()).rejects.toMatchObject({ code: 'unavailable' });
      await cluster.start();
    }
    await expectProgress();
    isRunning = false;
    await Promise.all(load);
    expect([...failures]).toEqual([503]);

    // The server listens again. If it has only just begun to, it ends the stream, as it should.
    await eventually(async () => {
      const stream = await openStream(server, guests[0], SAN_FRANCISCO);
      const post = await createPost(organiser, { ...SAN_FRANCISCO, text: crypto.randomUUID() });
      await eventually(() => expect(stream.ended || stream.text.includes(post.id)).toBe(true));
      expect(stream.text).toContain(post.id);
    });

    await traffic.expectNothingLost();
    expect(await server.stop()).toBe(0);
    await expectNoCountAdrift(await openPostgresStore(cluster.url));
  },
);

test.runIf(onPostgres)(
  'a connection that dies as a transaction begins returns to the pool',
  async () => {
    const { db, close } = await openPostgresStore((await postgresSettings()).DATABASE_URL, 2);
    const cut = (client) => process.nextTick(() => client.connection.stream.destroy());
    for (let deaths = 0; deaths < 3; deaths += 1) {
      db.$client.once('acquire', cut);
      await expect(db.transaction(async () => {})).rejects.toThrow('begin');
    }
    expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
    await close();
  },
);

test.runIf(onPostgres)(
  'a bucket that is full or down refuses uploads, and nothing else',
  async () => {
    const bucket = await listenLocally((request, response) =>
      request.resume().on('end', () => response.writeHead(507).end()),
    );
    const server = await serve({
      ...(await postgresSettings()),
      S3_URL: `http://127.0.0.1:${bucket.port}/bucket`,
      S3_ACCESS_KEY_ID: 'key',
      S3_SECRET_ACCESS_KEY: 'secret',
    });
    const sam = await register(() => server);
    const refusal = { status: 503, code: 'storage_unavailable' };
    await expect(uploadPhoto(sam)).rejects.toMatchObject(refusal);
    await bucket.close();
    await expect(uploadPhoto(sam)).rejects.toMatchObject(refusal);
    expect(await createPost(sam, { text: 'Still here' })).toMatchObject({ text: 'Still here' });
  },
);

test.runIf(process.platform === 'linux')(
  'an embedded store that cannot write its log exits, and comes back whole',
  async () => {
    const settings = await embeddedSettings();
    let server = await serve(settings);
    const sam = await register(() => server);
    const { id } = await createPost(sam);

    await promisify(execFile)('prlimit', [`--pid=${server.pid}`, '--fsize=1']);
    await expect(createPost(sam)).rejects.toThrow();
    await eventually(() =>
      expect(server.logged.at(-1)).toMatch(/^The embedded database has stopped/),
    );
    await server.stop();

    server = await serve(settings);
    const { items } = await sam.api.listUserPosts({ params: { id: sam.id } });
    expect(items.map((post) => post.id)).toEqual([id]);
  },
);
