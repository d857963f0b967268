import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createClient } from '../../contract/src';

const MAIN = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));

/** A contract client over HTTP. A refusal rejects with its `status`, `code` and `details`. */
export function httpClient(url, token?) {
  return createClient(async ({ endpoint, method, url: path, body, headers }) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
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
      message: `${method} ${path}: ${text}`,
    });
  });
}

/** The built server as an empty stand-in on a free port. */
export async function startStandIn(env = {}) {
  const server = spawn(process.execPath, [MAIN, 'stand-in'], {
    env: { ...process.env, PORT: '0', LOG_LEVEL: 'error', CALLS_PER_MINUTE: '100000', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), exited]);
  const url = /http:\/\/\S+/.exec(String(line))?.[0];
  if (!url) throw new Error('The stand-in did not start. Run "npm run build" first.');
  return {
    url,
    connect: (token?) => httpClient(url, token),
    async stop() {
      server.kill();
      await exited;
    },
  };
}
