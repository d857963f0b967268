import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createPost } from '../../test/builders/feed';
import { createVenue, SAN_FRANCISCO } from '../../test/builders/venues';
import {
  embeddedSettings,
  eventually,
  openStream,
  operate,
  register,
  serve,
} from '../../test/installation';
import { runCommand } from '../../test/serverProcess';

const refusalOf = async (args, settings) => {
  const { exitCode, stderr } = await runCommand(args, settings);
  expect(exitCode).toBe(1);
  return stderr;
};

/** A post whose body is held back until `finish` is called. */
async function beginPost(server, { token }) {
  const call = request(`${server.url}/posts`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(call, 'continue');
  return async () => json((await once(call.end('{"text":"Last orders"}'), 'response'))[0]);
}

test('the life of a server on the embedded store', async () => {
  // Too long for a socket's path.
  const settings = await embeddedSettings();
  settings.DATA_DIR = join(settings.DATA_DIR, 'deep'.repeat(30));
  let server = await serve(settings);
  const sam = await register(() => server);

  // It has nothing of the stand-in's or the demo's.
  const clock = server.connect().setClock({ body: { now: '2030-01-01T00:00:00Z' } });
  await expect(clock).rejects.toMatchObject({ status: 404 });
  expect((await sam.api.getHealth()).demo).toBeNull();

  // A second process is kept out, but the operator's commands get through.
  expect(await refusalOf(['serve'], settings)).toMatch(/^Another Nightlife process is using/);
  expect(await refusalOf(['grant-organiser', 'nobody'], settings)).toMatch(/^Give a mobile number/);
  await operate(settings, 'grant-organiser', sam.mobile);
  await createVenue(sam);

  const post = await createPost(sam, SAN_FRANCISCO);
  await sam.api.getFeed({ query: SAN_FRANCISCO });
  await server.stop('SIGKILL');

  const log = server.logged.filter((line) => line.startsWith('{')).map((line) => JSON.parse(line));
  expect(log).toContainEqual(expect.objectContaining({ route: '/posts', status: 201 }));
  const personal = [
    sam.mobile.slice(2),
    sam.token,
    `"${sam.code}`,
    'example.com',
    SAN_FRANCISCO.lat,
  ];
  expect(personal.filter((it) => server.logged.join().includes(it))).toEqual([]);

  // The lock went with the killed process, and the write stayed.
  server = await serve(settings);
  expect((await sam.api.getPost({ params: { id: post.id } })).text).toBe(post.text);

  // A shutdown ends streams, drops idle connections first, and answers the request under way.
  const { hostname, port } = new URL(server.url);
  const [silent, keptAlive] = [1, 2].map(() => connect(Number(port), hostname).resume());
  keptAlive.write('GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await once(keptAlive, 'data');
  const stream = await openStream(server, sam, SAN_FRANCISCO);
  const finish = await beginPost(server, sam);
  const exitCode = server.stop();
  await eventually(() => expect(stream.ended).toBe(true));
  await eventually(() => expect([silent.closed, keptAlive.closed]).toEqual([true, true]));
  expect(await finish()).toMatchObject({ text: 'Last orders' });
  expect(await exitCode).toBe(0);

  expect(await refusalOf(['demo'], settings)).toMatch(/^This store was made by "nightlife serve"/);
});
