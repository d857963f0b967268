import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { limits } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { deactivate, signUp } from '../../../test/builders/accounts';
import { cancelEvent } from '../../../test/builders/events';
import {
  addPhoto,
  addToGallery,
  addVideo,
  itemsOf,
  outlineOf,
} from '../../../test/builders/galleries';
import { makePhoto, uploadFile, uploadPhoto } from '../../../test/builders/media';
import { addTeamMember } from '../../../test/builders/teams';
import { setGalleryScene } from '../../../test/galleryScene';
import { requestFile } from '../../../test/mediaFiles';
import { refusalOf, START, startTestServer } from '../../../test/testServer';
import { onPostgres } from '../../../test/testStore';
import { emit } from '../../core/context';

const server = await startTestServer();
const { manager, venue, photographer, guest, pastEvent } = await setGalleryScene(server);

const statusOf = async (url) => (await requestFile(server, url)).statusCode;
const idsIn = async (event) => (await itemsOf(guest, event)).map(({ id }) => id);

describe('who may add, and when', () => {
  test('managers and photographers may, and guests may not', async () => {
    const event = await pastEvent();
    const items = [await addPhoto(manager, event), await addPhoto(photographer, event)];
    expect(await refusalOf(addPhoto(guest, event))).toMatchObject({ status: 403 });
    expect(await idsIn(event)).toEqual(items.map(({ id }) => id));
    const mayUpload = async (account) => (await outlineOf(account, event)).viewer.canUpload;
    expect([await mayUpload(photographer), await mayUpload(guest)]).toEqual([true, false]);
  });

  test('from the very start of the event, and not a moment before', async () => {
    const early = await pastEvent({ startsAt: START.getTime() + 1 });
    expect(await refusalOf(addPhoto(manager, early))).toMatchObject({ code: 'gallery_not_open' });
    expect((await outlineOf(manager, early)).viewer.canUpload).toBe(false);
    expect(await addPhoto(manager, await pastEvent({ hoursAgo: 0 }))).toMatchObject({
      kind: 'photo',
    });
  });

  test('never to a cancelled event or a draft', async () => {
    const event = await pastEvent({ hoursAgo: 1 });
    await cancelEvent(manager, event);
    expect(await refusalOf(addPhoto(manager, event))).toMatchObject({ code: 'gallery_cancelled' });
    const draft = await pastEvent({ status: 'draft' });
    expect(await refusalOf(addPhoto(manager, draft))).toMatchObject({ status: 404 });
    expect(await refusalOf(itemsOf(guest, draft))).toMatchObject({ status: 404 });
  });

  test('only their own uploads', async () => {
    const adding = addToGallery(manager, await pastEvent(), await uploadPhoto(guest));
    expect(await refusalOf(adding)).toMatchObject({ status: 422 });
  });

  test('a full gallery names its limit, and still recognises a duplicate', async () => {
    const event = await pastEvent();
    const bytes = await makePhoto();
    const first = await addToGallery(manager, event, await uploadFile(manager, bytes));
    await server.db.execute(sql`
      insert into gallery_items (event_id, media_id, kind, content_hash, taken_at, created_at)
      select event_id, media_id, kind, n::text, taken_at, created_at
      from gallery_items, generate_series(3, ${limits.galleryItems}::int) n where id = ${first.id}`);
    await addPhoto(manager, event);
    expect(await refusalOf(addPhoto(manager, event))).toEqual({
      status: 409,
      code: 'gallery_full',
      details: { limit: 5000 },
    });
    const again = await addToGallery(manager, event, await uploadFile(manager, bytes));
    expect(again).toMatchObject({ id: first.id, duplicate: true });
  });
});

describe('capture time', () => {
  test('orders the items: venue time without an offset, upload time without a time', async () => {
    const event = await pastEvent();
    await addPhoto(manager, event);
    await addPhoto(manager, event, { takenAt: '2027-03-04T23:10:00' });
    await addPhoto(manager, event, { takenAt: '2027-03-05T06:00:00+01:00' });
    await addPhoto(manager, event, { takenAt: '0000-00-00T00:00:00' });
    expect((await itemsOf(guest, event)).map(({ takenAt }) => takenAt)).toEqual([
      '2027-03-05T05:00:00.000Z',
      '2027-03-05T07:10:00.000Z',
      START.toISOString(),
      START.toISOString(),
    ]);
  });
});

describe('duplicates', () => {
  test('the same file from two people is one item, and the second copy is deleted', async () => {
    const event = await pastEvent();
    const bytes = await makePhoto();
    const first = await addToGallery(manager, event, await uploadFile(manager, bytes));
    const copy = await uploadFile(photographer, bytes);
    expect(await addToGallery(photographer, event, copy)).toMatchObject({
      id: first.id,
      duplicate: true,
    });
    expect(await idsIn(event)).toEqual([first.id]);
    expect([await statusOf(first.url), await statusOf(copy.url)]).toEqual([200, 404]);
  });

  test('a retry after a lost reply gives the same item and keeps its files', async () => {
    const event = await pastEvent();
    const upload = await uploadPhoto(manager);
    const first = await addToGallery(manager, event, upload);
    expect(await addToGallery(manager, event, upload)).toEqual(first);
    expect(await statusOf(first.url)).toBe(200);
  });

  test('a lookup by hash tells what one gallery already has', async () => {
    const [event, other] = [await pastEvent(), await pastEvent()];
    const bytes = await makePhoto();
    await addToGallery(manager, event, await uploadFile(manager, bytes));
    const hash = createHash('sha256').update(bytes).digest('hex');
    const lookUp = ({ id }) =>
      photographer.api.findGalleryFiles({ params: { id }, body: { hashes: [hash.toUpperCase()] } });
    expect(await lookUp(event)).toEqual({ present: [hash], removed: [] });
    expect(await lookUp(other)).toEqual({ present: [], removed: [] });
  });

  test.runIf(onPostgres)('five copies at once are one item', async () => {
    const event = await pastEvent();
    const bytes = await makePhoto();
    const uploads = await Promise.all([1, 2, 3, 4, 5].map(() => uploadFile(manager, bytes)));
    const added = await Promise.all(uploads.map((upload) => addToGallery(manager, event, upload)));
    expect(added.filter(({ duplicate }) => !duplicate)).toHaveLength(1);
    expect(await idsIn(event)).toHaveLength(1);
  });
});

describe('cover, credit and deleting', () => {
  test('a photographer changes only their own items, and a manager any', async () => {
    const event = await pastEvent();
    const [managers, own] = [await addPhoto(manager, event), await addPhoto(photographer, event)];
    const changes = ({ api }, { id }) => [
      () => api.updateGallery({ params: { id: event.id }, body: { coverItemId: id } }),
      () => api.updateGalleryItem({ params: { id }, body: { credit: 'Someone' } }),
      () => api.deleteGalleryItem({ params: { id } }),
    ];
    for (const change of [...changes(photographer, managers), ...changes(guest, own)]) {
      expect(await refusalOf(change())).toMatchObject({ status: 403 });
    }
    const flags = (await itemsOf(photographer, event)).map(({ viewer }) => viewer.canEdit);
    expect(flags).toEqual([false, true]);
    for (const change of changes(photographer, own)) await change();
    for (const change of changes(manager, await addPhoto(photographer, event))) await change();
    expect(await idsIn(event)).toEqual([managers.id]);
  });

  test('the cover is the chosen item, or else the first photo', async () => {
    const event = await pastEvent();
    await addVideo(manager, event);
    const [first, second] = [await addPhoto(manager, event), await addPhoto(manager, event)];
    const choose = (coverItemId) =>
      manager.api.updateGallery({ params: { id: event.id }, body: { coverItemId } });
    expect((await outlineOf(guest, event)).cover.id).toBe(first.id);
    expect((await choose(second.id)).cover.id).toBe(second.id);
    const stranger = await addPhoto(manager, await pastEvent());
    expect(await refusalOf(choose(stranger.id))).toMatchObject({ status: 422 });
    await manager.api.deleteGalleryItem({ params: { id: second.id } });
    expect((await outlineOf(guest, event)).cover.id).toBe(first.id);
  });

  test("the credit is the uploader's name until they set one, and leaves with them", async () => {
    const event = await pastEvent();
    const leaver = await signUp(server, { name: 'Lee Ver' });
    await addTeamMember(manager, venue.id, leaver, 'photographer');
    await addPhoto(leaver, event);
    await addToGallery(manager, event, await uploadPhoto(manager), { credit: ' Studio\n Nine ' });
    const credits = async () => (await itemsOf(guest, event)).map(({ credit }) => credit);
    expect(await credits()).toEqual(['Lee Ver', 'Studio Nine']);
    await leaver.api.updateGallery({ params: { id: event.id }, body: { credit: '@lee' } });
    expect(await credits()).toEqual(['@lee', 'Studio Nine']);
    await deactivate(leaver);
    expect(await credits()).toEqual([null, 'Studio Nine']);
  });

  test('a deleted item answers 404 by link and by file, and may be added again', async () => {
    const event = await pastEvent();
    const bytes = await makePhoto();
    const item = await addToGallery(manager, event, await uploadFile(manager, bytes));
    await manager.api.deleteGalleryItem({ params: { id: item.id } });
    for (const url of [item.url, item.displayUrl, item.thumbUrl, item.shareUrl]) {
      expect(await statusOf(url)).toBe(404);
    }
    expect(await addToGallery(manager, event, await uploadFile(manager, bytes))).toMatchObject({
      duplicate: false,
    });
  });

  test('a video whose conversion fails leaves the gallery', async () => {
    const event = await pastEvent();
    const upload = await uploadPhoto(manager);
    await addToGallery(manager, event, upload);
    await emit(server.context(), 'mediaFailed', { mediaId: upload.id });
    expect(await idsIn(event)).toEqual([]);
  });
});

test('a gallery is announced once, even if it is emptied and filled again', async () => {
  const event = await pastEvent();
  const first = await addPhoto(photographer, event);
  await manager.api.deleteGalleryItem({ params: { id: first.id } });
  await addPhoto(photographer, event);
  await addPhoto(manager, event);
  const posts = await guest.api.listVenuePosts({ params: { id: venue.id }, query: { limit: 100 } });
  expect(posts.items.filter((post) => post.event?.id === event.id)).toHaveLength(1);
});

const samples = process.env.MEDIA_SAMPLES;

test.runIf(samples)('every camera sample joins a gallery', { timeout: 120_000 }, async () => {
  const event = await pastEvent();
  const names = (await readdir(samples)).filter((name) => /\.(?!md$)\w+$/.test(name));
  const added = new Map();
  for (const name of names) {
    const upload = await uploadFile(photographer, await readFile(join(samples, name)), name);
    added.set(name, await addToGallery(photographer, event, upload));
  }
  expect(await outlineOf(guest, event)).toMatchObject({
    mediaCount: names.length,
    videoCount: names.filter((name) => /\.(mp4|mov)$/.test(name)).length,
  });
  expect(added.get('Portrait_6.jpg')).toMatchObject({ width: 1200, height: 1800 });
  expect(added.get('HMD_Nokia_8.3_5G.jpg').takenAt).toMatch(/^2022-08-14T11:12:31/);
});
