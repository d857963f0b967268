import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../../../test/installation';
import { createServer } from './createServer';
import { loggerOptions } from './logging';

async function serverWith(settings = {}) {
  const lines = [];
  const logger = loggerOptions('info', { write: (line) => lines.push(line) });
  return { app: await createServer({ mode: 'serve', scratchDir: '', ...settings }, logger), lines };
}

test('the web app is served at /app, compressed, and cached only where names are hashed', async () => {
  const folder = await temporaryFolder();
  const webRoot = join(folder, 'web');
  const script = `entry-${'0a'.repeat(16)}.js`;
  await mkdir(webRoot);
  await writeFile(join(folder, 'secret.txt'), 'secret');
  await writeFile(join(webRoot, 'index.html'), '<p>Nightlife');
  await writeFile(join(webRoot, script), 'run();'.repeat(1000));
  const { app } = await serverWith({ webRoot, crashReportOrigin: 'https://crash.example.com' });

  expect((await app.inject('/')).headers.location).toBe('/app/');
  expect((await app.inject('/app?x=1')).headers.location).toBe('/app/?x=1');
  for (const url of ['/app/', '/app/venue/7', '/app/venues?lat=1.5']) {
    const { body, headers } = await app.inject(url);
    expect([body, headers['cache-control']]).toEqual(['<p>Nightlife', 'no-cache']);
    expect(headers['content-security-policy']).toMatch(/connect-src[^;]*crash\.example\.com/);
  }

  const hashed = await app.inject({
    url: `/app/${script}`,
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(hashed.headers['cache-control']).toContain('immutable');
  expect(gunzipSync(hashed.rawPayload)).toHaveLength(6000);

  const gone = await app.inject(`/app/gone-${'0a'.repeat(16)}.js`);
  expect(gone.statusCode).toBe(404);
  expect(gone.headers['cache-control']).not.toContain('immutable');
  for (const url of ['/app/..%2fsecret.txt', '/app/%00.txt', '/app/%ff.txt']) {
    expect([404, 422]).toContain((await app.inject(url)).statusCode);
  }
});

test('HTTPS is insisted on only where the public address has it', async () => {
  const headersAt = async (publicUrl) =>
    (await (await serverWith({ publicUrl })).app.inject('/x')).headers;
  expect(await headersAt('https://example.com')).toMatchObject({
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
  expect(await headersAt(undefined)).not.toHaveProperty('strict-transport-security');
});

test.each([
  [undefined, '127.0.0.1'],
  [['127.0.0.2'], '127.0.0.1'],
  [['127.0.0.1'], '127.0.0.9'],
])('trusting %j, a forwarded caller is %s', async (trustedProxies, address) => {
  const { app } = await serverWith({ trustedProxies });
  app.get('/who', (request) => request.ip);
  const headers = { 'x-forwarded-for': '127.0.0.9' };
  expect((await app.inject({ url: '/who', headers })).body).toBe(address);
});

test('a fault is logged without what the request or the query held', async () => {
  const { app, lines } = await serverWith();
  const cause = Object.assign(
    new Error('invalid input "Sam Rivers" for sam@example.com at +1 415 555 0134'),
    {
      code: '22P02',
      detail: 'Key (mobile)=(+14155550134)',
    },
  );
  app.get('/files/:key', (request) => {
    const error = new DrizzleQueryError('select $1', ['Sam Rivers\n    at home', '012345'], cause);
    request.log.warn({ err: error });
    throw new AggregateError([error], 'Both failed');
  });
  expect((await app.inject('/files/unguessable?lat=37.7749')).statusCode).toBe(500);
  await app.inject('/unguessable?lat=37.7749');

  const log = lines.join('').replace(/"(time|pid)":\d+/g, '');
  expect(log).toMatch(/select \$1.*22P02.*\/files\/:key/s);
  expect(log).not.toMatch(/Sam|home|example\.com|555.?0134|012345|unguessable|37\.77/);
});

test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
  'a request labelled %s needs no body, and any body must be JSON',
  async (type) => {
    const { app } = await serverWith();
    app.put('/state', () => 'set');
    const statusOf = async (payload?, headers = {}) => {
      const request = { url: '/state', payload, headers: { 'content-type': type, ...headers } };
      return (await app.inject({ method: 'PUT', ...request })).statusCode;
    };
    expect(await statusOf()).toBe(200);
    expect(await statusOf('', { 'content-length': '0' })).toBe(200);
    expect(await statusOf('{}')).toBe(type === 'application/json' ? 200 : 415);
  },
);
