import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { OperatorError } from '../core/operatorError';

export interface OperatorCall {
  name: string;
  args: (string | undefined)[];
}

type Answer = { output: string } | { problem: string };

/** Systems allow a socket's path about this many bytes. */
const LONGEST_PATH = 100;

/** Holds the socket's address, which cannot always be in the data folder. */
const addressFile = (dataDir: string) => join(dataDir, 'operator-address');

async function chooseAddress(dataDir: string): Promise<string> {
  if (process.platform === 'win32') return `\\\\.\\pipe\\nightlife-${randomUUID()}`;
  const beside = join(dataDir, 'operator.sock');
  if (Buffer.byteLength(beside) > LONGEST_PATH) {
    return join(await mkdtemp(join(tmpdir(), 'nightlife-')), 'operator.sock');
  }
  // The store's lock is held by now, so a socket here is a killed server's.
  await rm(beside, { force: true });
  return beside;
}

async function readMessage<Message>(input: Readable): Promise<Message> {
  for await (const line of createInterface({ input })) return JSON.parse(line) as Message;
  throw new OperatorError('The server stopped before it answered.');
}

/** Lets the operator's commands reach an embedded store that this process holds. */
export async function listenForOperator(
  dataDir: string,
  run: (call: OperatorCall) => Promise<string>,
): Promise<() => Promise<unknown>> {
  const server = createServer(async (socket) => {
    socket.on('error', () => socket.destroy());
    const answer: Answer = await readMessage<OperatorCall>(socket)
      .then(run)
      .then(
        (output) => ({ output }),
        (error: Error) => ({ problem: error.message }),
      );
    socket.end(`${JSON.stringify(answer)}\n`);
  });
  const address = await chooseAddress(dataDir);
  await once(server.listen(address), 'listening');
  if (process.platform !== 'win32') await chmod(address, 0o600);
  await writeFile(addressFile(dataDir), address, { mode: 0o600 });
  return async () => {
    await rm(addressFile(dataDir), { force: true });
    await once(server.close(), 'close');
  };
}

/** What the server that holds this folder answers, or nothing if none is running. */
export async function askRunningServer(dataDir: string, call: OperatorCall) {
  const socket = await readFile(addressFile(dataDir), 'utf8')
    .then(async (address) => {
      const connecting = connect(address);
      await once(connecting, 'connect');
      return connecting;
    })
    .catch(() => undefined);
  if (!socket) return undefined;
  socket.write(`${JSON.stringify(call)}\n`);
  const answer = await readMessage<Answer>(socket).finally(() => socket.destroy());
  if ('problem' in answer) throw new OperatorError(answer.problem);
  return answer.output;
}
