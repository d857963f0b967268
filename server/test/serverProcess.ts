import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createClient, type Transport } from '../../contract/src';

const MAIN = fileURLToPath(new URL('../nightlife.cjs', import.meta.url));

type Variables = Record<string, string | undefined>;

/** Nothing but the path is inherited, so a developer's own settings never reach a test. */
const variablesWith = (given: Variables) => ({ PATH: process.env.PATH, PORT: '0', ...given });

/** A refusal rejects with its `status`, `code` and `details`. */
export const httpTransport =
  (origin: string, token?: string): Transport =>
  async ({ endpoint, method, url, body, headers, signal }) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(origin + url, {
      method,
      signal,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...headers,
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    const text = await response.text();
    if (response.ok) return endpoint.produces ? text : text ? JSON.parse(text) : undefined;
    throw Object.assign(new Error(), JSON.parse(text), {
      status: response.status,
      message: `${method} ${url}: ${text}`,
    });
  };

/** Starts a program that prints "listening on URL", and waits for that. */
export async function startListener(args: string[], variables: Variables, log?: number) {
  const child = spawn(process.execPath, args, {
    env: variablesWith(variables),
    stdio: ['ignore', 'pipe', log ?? 'pipe'],
  });
  const printed: string[] = [];
  const logged: string[] = [];
  const exited = once(child, 'close');
  const output = createInterface(child.stdout!).on('line', (line) => printed.push(line));
  if (child.stderr) createInterface(child.stderr).on('line', (line) => logged.push(line));
  const killWithParent = () => child.kill('SIGKILL');
  process.once('exit', killWithParent);
  child.once('exit', () => process.off('exit', killWithParent));

  const url = await new Promise<string | undefined>((resolve) => {
    output.on('line', (line) => /listening on/.test(line) && resolve(line.split(' ').at(-1)));
    output.on('close', () => void exited.then(() => resolve(undefined)));
  });
  if (!url) throw new Error(`${args.join(' ')} did not start:\n${logged.join('\n')}`);
  return {
    url,
    pid: child.pid!,
    /** Standard output and standard error so far, by line. */
    printed,
    logged,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** The built server in a process of its own, on a free port. It is a `world` for the builders. */
export async function startServerProcess(mode: string, variables: Variables = {}, log?: number) {
  const server = await startListener([MAIN, mode], variables, log);
  return { ...server, connect: (token?: string) => createClient(httpTransport(server.url, token)) };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs `nightlife ARGS` to its end. */
export const runCommand = (args: string[], variables: Variables = {}) =>
  new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
    const options = { env: variablesWith(variables) };
    const child = execFile(process.execPath, [MAIN, ...args], options, (_, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
