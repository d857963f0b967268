import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app';
import { OperatorError } from '../core/operatorError';
import type { Mode } from '../core/settings';
import { prepareDemo } from '../demo';
import { announcement } from './announce';
import { readEnvironment, requireSmsUnlessPrivate } from './environment';
import { dataDirOf, openInstallation } from './installation';
import { runOperatorCommand } from './operatorCommands';
import { listenForOperator } from './operatorSocket';
import { prepareToDrain, stopRequested } from './shutdown';
import { startSweeping } from './sweeper';

async function listen(app: FastifyInstance, host: string, port: number): Promise<AddressInfo> {
  // Enough for thousands of streams that reconnect at once.
  await app.listen({ host, port, backlog: 4096 }).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    const name = error.code === 'EADDRINUSE' || error.code === 'EACCES' ? 'PORT' : 'HOST';
    throw new OperatorError(`${name}: cannot listen on ${host}:${port} (${error.code}).`);
  });
  return app.server.address() as AddressInfo;
}

/** Runs until a signal asks it to stop, then undoes each step of its start in reverse. */
export async function runServer(mode: Mode, { lan = false } = {}): Promise<void> {
  const environment = readEnvironment(mode);
  requireSmsUnlessPrivate(environment);
  const undo: (() => Promise<unknown>)[] = [];
  try {
    const isThrowaway = mode === 'stand-in';
    const dataDir = isThrowaway
      ? await mkdtemp(join(tmpdir(), 'nightlife-stand-in-'))
      : dataDirOf(mode, environment);
    if (isThrowaway) undo.push(() => rm(dataDir, { recursive: true, force: true }));

    const dependencies = await openInstallation(mode, environment, dataDir);
    undo.push(() => dependencies.store.close());
    const { settings } = dependencies;
    if (mode === 'demo') settings.demo = await prepareDemo(dependencies, console.error);

    const runtime = await buildApp(dependencies);
    undo.push(prepareToDrain(runtime.app));
    if (!isThrowaway && !environment.DATABASE_URL) {
      undo.push(await listenForOperator(dataDir, (call) => runOperatorCommand(runtime, call)));
    }
    const host = lan ? '0.0.0.0' : (environment.HOST ?? '127.0.0.1');
    const address = await listen(runtime.app, host, environment.PORT);
    undo.push(startSweeping(runtime));
    const stopping = stopRequested();
    console.log(announcement(address, settings));
    await stopping;
  } finally {
    for (const step of undo.reverse()) await step();
  }
}
