// Real `nightlife serve` processes, set up as an operator would. All of it ends with its test.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { createBucket } from './bucket';
import { nextMobile } from './builders/accounts';
import { runCommand, startServerProcess } from './serverProcess';
import { createTestDatabase } from './testStore';

export const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 25 });

export async function temporaryFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'nightlife-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export const embeddedSettings = async () => ({
  DATA_DIR: await temporaryFolder(),
  PAYMENTS: 'local',
});

export async function postgresSettings() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return { ...(await embeddedSettings()), DATABASE_URL: url };
}

export async function bucketSettings() {
  const { url, accessKeyId, secretAccessKey } = await createBucket();
  return { S3_URL: url, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey };
}

export async function serve(settings) {
  const server = await startServerProcess('serve', settings);
  onTestFinished(() => server.stop('SIGKILL').then(() => {}));
  return server;
}

export async function operate(settings, ...args) {
  const { exitCode, stdout, stderr } = await runCommand(args, settings);
  expect(exitCode, stderr).toBe(0);
  return stdout.trim();
}

/** A private server with no sender prints its codes. */
export async function obtainCode(server, mobile) {
  const seen = server.printed.length;
  await server.connect().requestCode({ body: { mobile } });
  return eventually(() => /\b\d{6}\b/.exec(server.printed.slice(seen).join('\n'))[0]);
}

export const profileFor = (mobile) => ({
  name: 'Sam Rivers',
  email: `sam${mobile.slice(1)}@example.com`,
  dob: '1995-05-17',
});

/** An account whose calls go to whichever server `currentServer` gives at the time. */
export async function register(currentServer, mobile = nextMobile()) {
  const code = await obtainCode(currentServer(), mobile);
  const body = { mobile, code, profile: profileFor(mobile) };
  const { token, user } = await currentServer().connect().verifyCode({ body });
  return {
    id: user.id,
    mobile,
    token,
    code,
    get api() {
      return currentServer().connect(token);
    },
  };
}

export async function registerOrganiser(currentServer, settings) {
  const organiser = await register(currentServer);
  await operate(settings, 'grant-organiser', organiser.mobile);
  return organiser;
}

/** What a stream has said so far, and whether it has ended. It resolves once the stream is live. */
export async function openStream(server, { token }, query) {
  const response = await fetch(`${server.url}/feed/stream?${new URLSearchParams(query)}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const stream = { text: '', ended: false };
  const collect = new WritableStream({ write: (text) => void (stream.text += text) });
  response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(collect)
    .catch(() => {})
    .finally(() => (stream.ended = true));
  await eventually(() => expect(stream.text).toContain('ping'));
  return stream;
}

/** A stored file as this server gives it, whichever server's address is in the link. */
export async function fileFrom(server, link) {
  const response = await fetch(server.url + new URL(link).pathname);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}
