import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { AwsClient } from 'aws4fetch';
import { afterAll, describe, expect, test } from 'vitest';
import { diskStorage } from './disk';
import { s3Storage } from './s3';

const folder = await mkdtemp(join(tmpdir(), 'nightlife-storage-'));
afterAll(() => rm(folder, { recursive: true }));
const content = randomBytes(300_000);
const localPath = join(folder, 'local');
await writeFile(localPath, content);

/** `http://KEY:SECRET@HOST:PORT` */
const s3Url = process.env.TEST_S3_URL;

async function createBucket() {
  const { origin, username: accessKeyId, password: secretAccessKey } = new URL(s3Url);
  const settings = { url: `${origin}/test-${randomUUID()}`, accessKeyId, secretAccessKey };
  const client = new AwsClient({ ...settings, service: 's3', region: 'us-east-1' });
  expect((await client.fetch(settings.url, { method: 'PUT' })).status).toBe(200);
  return settings;
}

async function keysOf(storage) {
  const keys = [];
  for await (const key of storage.list()) keys.push(key);
  return keys.sort();
}

const adapters = [
  ['disk', () => diskStorage(join(folder, randomUUID()))],
  ...(s3Url ? [['S3', async () => s3Storage(await createBucket())]] : []),
];

test.each(adapters)('%s storage writes, reads, lists and removes', async (_, open) => {
  const storage = await open();
  const [key, other] = ['a/photo.jpg', 'a/R&B night.jpg'];
  expect([await storage.read(key), await storage.sizeOf(key)]).toEqual([null, null]);
  expect(await keysOf(storage)).toEqual([]);
  await storage.remove(key);

  await Promise.all([key, key, other].map((each) => storage.write(each, localPath)));
  expect(await keysOf(storage)).toEqual([other, key]);
  expect(await storage.sizeOf(key)).toBe(content.length);
  const whole = await storage.read(key);
  expect([whole.length, content.equals(await buffer(whole.body))]).toEqual([content.length, true]);
  const part = await storage.read(other, { start: 10, end: 19 });
  expect([part.length, await buffer(part.body)]).toEqual([10, content.subarray(10, 20)]);

  await storage.remove(key);
  await expect(storage.write('a/failed.jpg', join(folder, 'absent'))).rejects.toThrow();
  expect([await storage.read(key), await keysOf(storage)]).toEqual([null, [other]]);
});

test('disk storage refuses a key that leads out of its folder', async () => {
  await expect(diskStorage(join(folder, 'files')).read('../local')).rejects.toThrow('outside');
});

describe.runIf(s3Url)('S3 storage', () => {
  test('lists past the first page', async () => {
    const storage = s3Storage(await createBucket());
    const small = join(folder, 'small');
    await writeFile(small, 'x');
    for (let batch = 0; batch < 21; batch++) {
      const keys = Array.from({ length: 50 }, (_, index) => `${batch}/${index}`);
      await Promise.all(keys.map((key) => storage.write(key, small)));
    }
    expect(new Set(await keysOf(storage)).size).toBe(1050);
  });

  test('takes a wrong secret for a fault, not for an absent file', async () => {
    const storage = s3Storage({ ...(await createBucket()), secretAccessKey: 'wrong' });
    await expect(storage.read('a/photo.jpg')).rejects.toThrow('403');
  });
});
