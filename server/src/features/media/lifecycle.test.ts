import { readdir, mkdir, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { getTableName, sql } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { deactivate, signUp } from '../../../test/builders/accounts';
import { makePhoto, uploadPhoto } from '../../../test/builders/media';
import { filesOnDisk, requestFile } from '../../../test/mediaFiles';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { DAY, MINUTE } from '../../core/clock';
import { emit } from '../../core/context';
import { fileRemovals, media } from '../../core/database/schema';
import { selectRows } from '../../core/database/statement';
import { columnsUsingMedia } from './release';

const server = await startTestServer();
const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
const { storage } = server.context().ports;
server.app.log.level = 'silent';
afterEach(() => vi.restoreAllMocks());

const statusOf = async ({ url }) => (await requestFile(server, url)).statusCode;
const isOnDisk = async ({ url }) => (await filesOnDisk(server)).includes(url.split('/').at(-2));
const setAvatar = (account, avatarId) => account.api.updateMe({ body: { avatarId } });
const scratchFolders = () => readdir(server.scratchDir).catch(() => []);

async function accountWithAvatar() {
  const account = await signUp(server);
  const avatar = await uploadPhoto(account);
  await setAvatar(account, avatar.id);
  return { account, avatar };
}

describe('an upload', () => {
  test('is swept after 7 days unless it was attached', async () => {
    const { account, avatar } = await accountWithAvatar();
    const loose = await uploadPhoto(account);
    await server.advanceClock(7 * DAY - MINUTE);
    expect(await statusOf(loose)).toBe(200);
    await server.advanceClock(MINUTE);
    expect([await statusOf(loose), await isOnDisk(loose)]).toEqual([404, false]);
    expect([await statusOf(avatar), await isOnDisk(avatar)]).toEqual([200, true]);
  });

  test('goes with its last use, and not before', async () => {
    const { account, avatar } = await accountWithAvatar();
    await emit(server.context(), 'mediaReleased', { mediaIds: [avatar.id] });
    expect(await statusOf(avatar)).toBe(200);
    await setAvatar(account, null);
    expect([await statusOf(avatar), await isOnDisk(avatar)]).toEqual([404, false]);
  });

  test('goes when its account is erased', async () => {
    const { account, avatar } = await accountWithAvatar();
    await deactivate(account);
    await server.advanceClock(29 * DAY);
    expect(await statusOf(avatar)).toBe(200);
    await server.advanceClock(DAY);
    expect([await statusOf(avatar), await isOnDisk(avatar)]).toEqual([404, false]);
  });

  test('counts as used by every foreign key that the database has to it', async () => {
    const keys = await selectRows(
      server.db,
      sql`select conrelid::regclass::text as "table",
            exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]) as indexed
          from pg_constraint where contype = 'f' and confrelid = 'media'::regclass`,
    );
    const tables = columnsUsingMedia.map((column) => getTableName(column.table));
    expect(tables.sort()).toEqual(keys.map(({ table }) => table).sort());
    // Without an index, each deletion would read that whole table.
    expect(keys.filter(({ indexed }) => !indexed)).toEqual([]);
  });
});

describe('when storage fails', () => {
  const outage = new Error('The store is down');

  test('an upload is a 503 that leaves nothing, even if some sizes were written', async () => {
    const account = await signUp(server);
    const state = () =>
      Promise.all([filesOnDisk(server), server.db.$count(media), server.db.$count(fileRemovals)]);
    const before = await state();
    vi.spyOn(storage, 'write').mockRejectedValueOnce(outage);
    expect(await refusalOf(uploadPhoto(account))).toMatchObject({
      status: 503,
      code: 'storage_unavailable',
    });
    expect(await state()).toEqual(before);
  });

  test('a read is a 503 that no cache keeps', async () => {
    const { url } = await uploadPhoto(await signUp(server));
    vi.spyOn(storage, 'read').mockRejectedValue(outage);
    const { statusCode, headers } = await requestFile(server, url);
    expect(statusCode).toBe(503);
    expect(headers['cache-control'] ?? '').not.toContain('max-age');
  });

  test('a deleted photo is a 404 at once, and its files go when storage is back', async () => {
    const { account, avatar } = await accountWithAvatar();
    const remove = vi.spyOn(storage, 'remove').mockRejectedValue(outage);
    await setAvatar(account, null);
    expect([await statusOf(avatar), await isOnDisk(avatar)]).toEqual([404, true]);
    remove.mockRestore();
    await server.runSweeps();
    expect(await isOnDisk(avatar)).toBe(false);
  });
});

describe('over a real connection', () => {
  async function beginUpload(account, claimedBytes) {
    const upload = request(`${origin}/media`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${account.token}`,
        'content-type': 'multipart/form-data; boundary=b',
        'content-length': claimedBytes,
      },
    });
    upload.on('error', () => {});
    upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    upload.write(Buffer.concat([await makePhoto()], 100_000));
    return upload;
  }

  test('abandoned uploads leave nothing, and give up their places in line', async () => {
    const account = await signUp(server);
    const uploads = await Promise.all(Array.from({ length: 10 }, () => beginUpload(account, 1e6)));
    await expect.poll(scratchFolders, { timeout: 30_000 }).toHaveLength(8);
    for (const upload of uploads) upload.destroy();
    await expect.poll(scratchFolders, { timeout: 30_000 }).toEqual([]);
    expect((await uploadPhoto(account)).status).toBe('ready');
  });

  test('a photo that will be too large is refused before the rest is sent', async () => {
    const upload = await beginUpload(await signUp(server), 70e6);
    const response = await new Promise((resolve) => upload.on('response', resolve));
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('a client that sends everything before it reads still gets its refusal', async () => {
    const body = new FormData();
    body.append('file', new Blob([Buffer.alloc(20e6, 'text')]), 'notes.jpg');
    const headers = { authorization: `Bearer ${(await signUp(server)).token}` };
    const response = await fetch(`${origin}/media`, { method: 'POST', headers, body });
    expect((await response.json()).code).toBe('unsupported_file');
  });
});

test('what a killed server left in scratch is cleared, and work under way is not', async () => {
  for (const name of ['media-killed', 'media-busy']) {
    await mkdir(join(server.scratchDir, name), { recursive: true });
  }
  await utimes(join(server.scratchDir, 'media-killed'), 1, 1);
  await server.runSweeps();
  expect(await scratchFolders()).toEqual(['media-busy']);
});
