import { endpoints } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { sampleRequests } from '../samples/requests';
import { buildScene } from '../samples/scene';
import { startTestServer } from '../testServer';
import { BAD_VALUES, fitting, TEXTS, toJson, withOnePartSwapped } from './badValues';

const SEED = Number(process.env.SEED ?? 9);

const server = await startTestServer();
const scene = await buildScene(server);
const samples = sampleRequests(scene);

/** The id of one thing is bad input where another is wanted. */
const ids = Object.values(scene).flatMap((thing) => thing.id ?? []);

// The clock is not for callers to keep, and moving it would end the scene.
const routes = Object.entries(endpoints).filter(([name]) => name !== 'setClock');

// Twice over, so that lists have a second page and give a real cursor to forge from.
for (const [name, { method }] of [...routes, ...routes]) {
  if (method === 'GET' || method === 'DELETE') continue;
  const [account, request] = await samples[name]();
  await (account?.api ?? server.connect())[name](request);
}

/** A lone surrogate has no proper encoding, so it goes as the bytes that a careless client sends. */
const encode = (value) =>
  (typeof value === 'string' ? value : toJson(value))
    .split(/(\p{Surrogate})/u)
    .map((part, index) => (index % 2 ? '%ED%A0%80' : encodeURIComponent(part)))
    .join('');

async function send(endpoint, account, { params, query = {}, body, payload, headers }) {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) => encode(params[name]));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((each) => `${name}=${encode(each)}`),
  );
  const response = await server.app.inject({
    method: endpoint.method,
    url: `${path}?${pairs.join('&')}`,
    payload: payload ?? toJson(body),
    payloadAsStream: endpoint.produces === 'text/event-stream',
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${account?.token}`,
      ...headers,
    },
  });
  if (endpoint.produces === 'text/event-stream') response.raw.res.destroy();
  return response;
}

async function* forgedCursors(endpoint, account, request) {
  const firstPage = await send(endpoint, account, {
    ...request,
    query: { ...request.query, limit: 1 },
  });
  const { nextCursor } = firstPage.json();
  const real = nextCursor && JSON.parse(Buffer.from(nextCursor, 'base64url').toString());
  const positions = [...withOnePartSwapped(real, BAD_VALUES)];
  for (const bad of BAD_VALUES) positions.push([bad, ids[0]], [bad, bad]);
  for (const position of positions) yield Buffer.from(toJson(position)).toString('base64url');
}

const BAD_BODIES = [
  '{',
  '{"__proto__":{"a":1}}',
  Buffer.from([0xff, 0xfe, 0]),
  `"${'x'.repeat(300_000)}"`,
];
const BAD_TYPES = ['text/plain', 'multipart/form-data', 'multipart/form-data; boundary=x', ';'];
const BAD_FORMS = [
  '--x--',
  '--x\r\n\r\n',
  '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nab',
];
const HEADERS = [
  'authorization',
  'idempotency-key',
  'last-event-id',
  'range',
  'accept-encoding',
  'host',
];

/** Each is a change to make to a request that would succeed. */
async function* spoilings(endpoint, account, request) {
  for (const part of ['params', 'query', 'body']) {
    if (!endpoint[part]) continue;
    const schema = z.toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' });
    for (const { properties = {} } of schema.anyOf ?? schema.oneOf ?? [schema]) {
      for (const [field, shape] of Object.entries(properties)) {
        const values = [
          ...withOnePartSwapped(request[part]?.[field], BAD_VALUES),
          ...fc.sample(fitting(shape, ids), { seed: SEED, numRuns: 12 }),
        ];
        if (field === 'cursor')
          for await (const it of forgedCursors(endpoint, account, request)) values.push(it);
        for (const value of values)
          yield (good) => ({ ...good, [part]: { ...good[part], [field]: value } });
      }
    }
  }
  const changes = HEADERS.flatMap((name) =>
    ['\u00ff%', '9'.repeat(3000)].map((bad) => ({ headers: { [name]: bad } })),
  );
  if (endpoint.method !== 'GET') {
    changes.push(
      ...[null, [], 1, '<deep>', TEXTS[2]].map((body) => ({ body })),
      ...BAD_BODIES.map((payload) => ({ payload })),
      ...BAD_TYPES.flatMap((type) =>
        BAD_FORMS.map((payload) => ({ payload, headers: { 'content-type': type } })),
      ),
    );
  }
  for (const change of changes) yield (good) => ({ ...good, ...change });
}

/** A limit that had been reached would refuse what follows before it got anywhere. */
async function forgetLimits() {
  await server.db.execute(sql`delete from recent_writes`);
  await server.db.execute(sql`delete from one_time_codes`);
}

test.each(routes)('%s never fails on bad input', async (name, endpoint) => {
  await forgetLimits();
  let [account, request] = await samples[name]();
  const faults = [];
  for await (const spoil of spoilings(endpoint, account, request)) {
    const spoiled = spoil(request);
    const { statusCode } = await send(endpoint, account, spoiled);
    if (statusCode >= 500) faults.push(`${statusCode} ${JSON.stringify(spoiled).slice(0, 400)}`);
    if (endpoint.method !== 'GET' && (statusCode < 300 || statusCode === 429)) {
      await forgetLimits();
      [account, request] = await samples[name]();
    }
  }
  expect(faults.slice(0, 5)).toEqual([]);
});
