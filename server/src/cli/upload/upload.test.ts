import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { limits } from '@nightlife/contract';
import { afterAll, expect, test } from 'vitest';
import { askToRemove, itemsOf } from '../../../test/builders/galleries';
import { makePhoto } from '../../../test/builders/media';
import { setGalleryScene } from '../../../test/galleryScene';
import { startTestServer } from '../../../test/testServer';
import { serverPath } from '../../core/paths';
import { Refusal } from '../../core/refusal';
import { deliver } from './deliver';
import { readFolder } from './folder';

const server = await startTestServer();
const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
const { manager, photographer, guest, pastEvent } = await setGalleryScene(server);
const root = await mkdtemp(join(tmpdir(), 'nightlife-shoot-'));
afterAll(() => rm(root, { recursive: true }));

async function folderOf(files) {
  const folder = await mkdtemp(join(root, 'card '));
  for (const [name, bytes] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), await bytes);
  }
  return folder;
}

const upload = (args, typed) =>
  new Promise((resolve) => {
    const command = [serverPath('dist/main.js'), 'upload', ...args, '--server', `${origin}/app/`];
    const child = execFile(process.execPath, command, (_, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin.end(typed);
  });

test('signs in by code, adds a folder, lists the rest, and is safe to run again', async () => {
  const event = await pastEvent();
  const folder = await folderOf({
    'IMG_1.JPG': makePhoto({ takenAt: '2027-03-04T21:00:00' }),
    'зал/IMG 2.jpeg': makePhoto({ takenAt: '2027-03-04T22:00:00' }),
    '._IMG_1.JPG': 'a note by macOS',
    'IMG_1.CR3': 'raw',
    'renamed.jpg': 'only text',
    'huge.jpg': '',
  });
  await truncate(join(folder, 'huge.jpg'), limits.photoBytes + 1);

  const typed = `${photographer.mobile}\n000000\n123 456\n`;
  const first = await upload([event.shareUrl, folder, '--credit', 'Lens & Co'], typed);
  expect(first.stderr).toContain('That is not the code.');
  expect(first.stdout).toContain(
    'Skipped, not a photo or video (2):\n  ._IMG_1.JPG\n  IMG_1.CR3\n',
  );
  expect(first.stdout).toMatch(/Failed \(2\):\n {2}huge.jpg: .*60 MB.*\n {2}renamed.jpg: /);
  expect(first.stdout).toContain('2 added, 0 already there, 2 failed.');
  expect(first.exitCode).toBe(1);
  const items = await itemsOf(guest, event);
  expect(items).toMatchObject([{ credit: 'Lens & Co' }, { credit: 'Lens & Co' }]);

  await askToRemove(guest, items[0]);
  await manager.api.deleteGalleryItem({ params: { id: items[0].id } });
  for (const name of ['huge.jpg', 'renamed.jpg']) await rm(join(folder, name));
  const second = await upload([event.id, folder, '--mobile', photographer.mobile], '123456\n');
  expect(second.stdout).toContain(
    'Left out, removed on request (1):\n  IMG_1.JPG\n0 added, 1 already there, 0 failed.',
  );
  expect(second.exitCode).toBe(0);
  expect(await itemsOf(guest, event)).toEqual([items[1]]);
});

test('someone who is not on the team is told so before any file is sent', async () => {
  const [event, folder] = [await pastEvent(), await folderOf({ 'a.jpg': makePhoto() })];
  const run = await upload([event.id, folder, '--mobile', guest.mobile], '123456\n');
  expect(run).toMatchObject({ exitCode: 1, stdout: '' });
  expect(run.stderr).toMatch(/managers and photographers can do this\.\n$/);
});

test('dropped calls and lost replies are tried again, and add nothing twice', async () => {
  const event = await pastEvent();
  const { shots } = await readFolder(
    await folderOf({ 'a.jpg': makePhoto(), 'b.jpg': makePhoto() }),
  );
  const everyOther = (call, fail) => {
    let calls = 0;
    return (request) => (calls++ % 2 ? call(request) : fail(request));
  };
  const { api } = photographer;
  const lost = () => Promise.reject(new TypeError('fetch failed'));
  const flaky = {
    ...api,
    findGalleryFiles: everyOther(api.findGalleryFiles, () =>
      Promise.reject(new Refusal('unavailable', '')),
    ),
    uploadMedia: everyOther(api.uploadMedia, lost),
    addGalleryItem: everyOther(api.addGalleryItem, (request) =>
      api.addGalleryItem(request).then(lost),
    ),
  };
  expect(await deliver({ api: flaky, eventId: event.id, parallel: 1, retryMs: 0 }, shots)).toEqual([
    { name: 'a.jpg', result: 'added' },
    { name: 'b.jpg', result: 'added' },
  ]);
  expect(await itemsOf(guest, event)).toHaveLength(2);
});
