import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect } from 'vitest';
import { localPorts } from '../src/adapters/localPorts';
import { buildApp } from '../src/app';
import { after, createClock } from '../src/core/clock';
import { inProcessClient } from '../src/core/http/inProcessClient';
import { openTestStore } from './testStore';

/** A Friday, 20:00 in San Francisco. */
export const START = new Date('2027-03-06T04:00:00Z');

/** Parsing drops undeclared fields, so a reply that leaks one differs from its parse. */
function holdToContract(endpoint, reply) {
  expect(reply).toStrictEqual(endpoint.reply?.parse(reply));
}

/** The real app on a database of its own, with a stopped clock. Await it at the top of a file. */
export async function startTestServer({ settings = {}, ports = {} } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'nightlife-test-'));
  const store = await openTestStore();
  const clock = createClock();
  clock.stopAt(START);
  const sent = [];
  const filesDir = join(folder, 'files');
  const scratchDir = join(folder, 'scratch');
  const runtime = await buildApp({
    store,
    clock,
    ports: { ...localPorts(store.db, filesDir, (message) => sent.push(message)), ...ports },
    settings: { mode: 'stand-in', scratchDir, callsPerMinute: 1e6, ...settings },
    logger: { level: 'error' },
  });
  afterAll(async () => {
    await runtime.app.close();
    await store.close();
    await rm(folder, { recursive: true, force: true });
  });

  let callers = 0;
  async function setClock(instant) {
    clock.stopAt(new Date(instant));
    await runtime.runSweeps();
  }
  return {
    ...runtime,
    db: store.db,
    filesDir,
    scratchDir,
    /** Every text, e-mail and push so far. */
    sent,
    /** Each client has a network address of its own, as phones do. */
    connect(token?) {
      callers += 1;
      const remoteAddress = `127.1.${callers >> 8}.${callers & 255}`;
      return inProcessClient(runtime.app, { token, remoteAddress, onReply: holdToContract });
    },
    setClock,
    advanceClock: (milliseconds) => setClock(after(clock.now(), milliseconds)),
  };
}

/** The refusal that a call ends in: `{ status, code, details }`. */
export async function refusalOf(call) {
  const outcome = await call.then(
    () => null,
    (error) => error,
  );
  if (!outcome) throw new Error('The call succeeded');
  if (!outcome.status) throw outcome;
  return { status: outcome.status, code: outcome.code, details: outcome.details };
}
