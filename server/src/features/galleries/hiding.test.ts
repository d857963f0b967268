import { describe, expect, test } from 'vitest';
import { signIn, signUp } from '../../../test/builders/accounts';
import {
  addPhoto,
  addToGallery,
  askToRemove,
  hide,
  itemsOf,
  outlineOf,
} from '../../../test/builders/galleries';
import { makePhoto, uploadFile } from '../../../test/builders/media';
import { setGalleryScene } from '../../../test/galleryScene';
import { requestFile } from '../../../test/mediaFiles';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { HOUR } from '../../core/clock';
import { emit } from '../../core/context';
import { keepMediaCommand } from './removalRequests';

const server = await startTestServer();
const { manager, venue, photographer, guest, pastEvent } = await setGalleryScene(server);

const report = ({ api }, { id }) =>
  api.createReport({ body: { targetType: 'media', targetId: id, reason: 'other' } });

/** Every reply that can hold an event's items. */
async function waysIn(account, event) {
  const { api } = account;
  const ofVenue = { params: { id: venue.id }, query: { limit: 100 } };
  const past = ({ items }) => items.find(({ id }) => id === event.id);
  return {
    grid: await itemsOf(account, event),
    outline: await outlineOf(account, event),
    pastEvents: past(await api.listPastEvents({ query: { limit: 100 } })),
    venuePage: past(await api.listVenuePastEvents(ofVenue)),
    announcement: await api.listVenuePosts(ofVenue),
  };
}

describe.each([
  ['hides', hide],
  ['reports', report],
])('someone who %s the cover photo', (_, putAway) => {
  test('never sees it again by any way in or on any device, and everyone else does', async () => {
    const event = await pastEvent();
    const [cover, other] = [await addPhoto(manager, event), await addPhoto(manager, event)];
    await manager.api.updateGallery({ params: { id: event.id }, body: { coverItemId: cover.id } });
    const person = await signUp(server);
    for (const { api } of [person, guest]) await api.followVenue({ params: { id: venue.id } });
    await putAway(person, cover);
    await putAway(person, cover);

    const secondPhone = await signIn(server, person.mobile);
    const seen = await waysIn(secondPhone, event);
    for (const [way, reply] of Object.entries(seen)) {
      expect(JSON.stringify(reply), way).not.toContain(cover.thumbUrl);
      expect(JSON.stringify(reply), way).toContain(other.thumbUrl);
    }
    expect([seen.outline, seen.pastEvents, seen.venuePage].map((it) => it.mediaCount)).toEqual([
      1, 1, 1,
    ]);
    const link = { params: { id: cover.id } };
    expect(await refusalOf(secondPhone.api.getGalleryItem(link))).toMatchObject({ status: 404 });

    for (const [way, reply] of Object.entries(await waysIn(guest, event))) {
      expect(JSON.stringify(reply), way).toContain(cover.thumbUrl);
    }
    expect(await guest.api.getGalleryItem(link)).toMatchObject({ id: cover.id });
  });
});

test('a hidden file stays hidden when it is uploaded again', async () => {
  const event = await pastEvent();
  const bytes = await makePhoto();
  await hide(guest, await addToGallery(manager, event, await uploadFile(manager, bytes)));
  await addToGallery(photographer, event, await uploadFile(photographer, bytes));
  expect(await itemsOf(guest, event)).toEqual([]);
});

test('a block takes the name off the photos, which belong to the event', async () => {
  const event = await pastEvent();
  await addPhoto(photographer, event);
  const blocker = await signUp(server);
  await blocker.api.blockUser({ params: { id: photographer.id } });
  expect(await itemsOf(blocker, event)).toMatchObject([{ credit: null, uploaderId: null }]);
  expect(await itemsOf(guest, event)).toMatchObject([
    { credit: 'Pia Lens', uploaderId: photographer.id },
  ]);
});

describe('removal requests', () => {
  async function requested() {
    const event = await pastEvent();
    const bytes = await makePhoto();
    const addFile = async () =>
      addToGallery(photographer, event, await uploadFile(photographer, bytes));
    const item = await addFile();
    await askToRemove(guest, item, 'Second from the left');
    return { event, item, addFile, params: { id: item.id } };
  }
  async function requestFor({ api }, item) {
    const { items } = await api.listRemovalRequests({ query: { limit: 100 } });
    return items.find((request) => request.item.id === item.id);
  }

  test('reach the managers alone, gathered by item and without names', async () => {
    const { event, item, params } = await requested();
    await askToRemove(guest, item, 'Again');
    await askToRemove(await signUp(server), item);
    const request = await requestFor(manager, item);
    expect(request).toMatchObject({ requestCount: 2, notes: ['Second from the left'] });
    expect(Date.parse(request.answerBy) - Date.parse(request.requestedAt)).toBe(48 * HOUR);
    expect(JSON.stringify(request)).not.toContain(guest.id);
    expect((await outlineOf(manager, event)).viewer.removalRequestCount).toBe(1);
    for (const account of [guest, photographer]) {
      expect(await requestFor(account, item)).toBeUndefined();
      expect((await outlineOf(account, event)).viewer.removalRequestCount).toBe(0);
      expect(await refusalOf(account.api.keepGalleryItem({ params }))).toMatchObject({
        status: 403,
      });
    }
    expect((await guest.api.getGalleryItem({ params })).viewer.removalRequested).toBe(true);
  });

  test('removing deletes the files, and the same file cannot come back', async () => {
    const { event, item, addFile, params } = await requested();
    await manager.api.deleteGalleryItem({ params });
    expect((await requestFile(server, item.url)).statusCode).toBe(404);
    expect(await requestFor(manager, item)).toBeUndefined();
    expect(await refusalOf(addFile())).toMatchObject({ status: 409, code: 'removed_on_request' });
    expect(await itemsOf(manager, event)).toEqual([]);
  });

  test('keeping closes the request until someone else asks', async () => {
    const { item, params } = await requested();
    await manager.api.keepGalleryItem({ params });
    await askToRemove(guest, item);
    expect(await requestFor(manager, item)).toBeUndefined();
    await askToRemove(await signUp(server), item);
    expect(await requestFor(manager, item)).toMatchObject({ requestCount: 1, notes: [] });
  });

  test('the operator can keep an item, or take it down for good', async () => {
    const { item, addFile } = await requested();
    expect(await keepMediaCommand.run(server.context(), [item.id])).toContain('declined: 1');
    expect(await requestFor(manager, item)).toBeUndefined();
    expect(await refusalOf(keepMediaCommand.run(server.context(), ['nonsense']))).toMatchObject({
      status: 404,
    });
    await emit(server.context(), 'contentTakenDown', { targetType: 'media', targetId: item.id });
    expect((await requestFile(server, item.thumbUrl)).statusCode).toBe(404);
    expect(await refusalOf(addFile())).toMatchObject({ code: 'removed_on_request' });
  });

  test('pages of requests join to the whole', async () => {
    for (let made = 0; made < 3; made++) await requested();
    const pageFrom = (cursor, limit) =>
      manager.api.listRemovalRequests({ query: { cursor, limit } });
    const first = await pageFrom(undefined, 2);
    const rest = await pageFrom(first.nextCursor, 100);
    expect([...first.items, ...rest.items]).toEqual((await pageFrom(undefined, 100)).items);
  });
});
