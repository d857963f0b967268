import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addPhoto, itemsOf, outlineOf } from '../../../test/builders/galleries';
import { uploadPhoto } from '../../../test/builders/media';
import { createVenue } from '../../../test/builders/venues';
import { setGalleryScene } from '../../../test/galleryScene';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { galleryItems, hiddenMedia } from '../../core/database/schema';

const server = await startTestServer();
const { manager, guest, pastEvent } = await setGalleryScene(server);
const upload = await uploadPhoto(manager);

const shot = fc.record({
  // Few enough instants that many shots share one, some exactly on the hour.
  minute: fc.constantFrom(-61, 0, 0, 0, 20, 59, 60, 185),
  kind: fc.constantFrom('photo', 'photo', 'video'),
  hidden: fc.constantFrom(false, false, false, true),
});

async function galleryOf(shots) {
  const event = await pastEvent();
  const rows = shots.map(({ minute, kind }, index) => ({
    eventId: event.id,
    mediaId: upload.id,
    kind,
    contentHash: String(index),
    takenAt: new Date(Date.parse(event.startsAt) + minute * 60_000),
    createdAt: new Date(event.endsAt),
  }));
  const stored = await server.db.insert(galleryItems).values(rows).returning();
  const hides = stored.filter((_, index) => shots[index].hidden);
  if (hides.length) {
    await server.db
      .insert(hiddenMedia)
      .values(hides.map(({ id }) => ({ userId: guest.id, itemId: id })));
  }
  const shown = stored.filter((item) => !hides.includes(item));
  return { event, shown: shown.sort((a, b) => a.takenAt - b.takenAt) };
}

async function pagesOf(event, query) {
  const page = await guest.api.listGallery({ params: { id: event.id }, query });
  return page.nextCursor
    ? [...page.items, ...(await pagesOf(event, { ...query, cursor: page.nextCursor }))]
    : page.items;
}

const ids = (items) => items.map(({ id }) => id);

test('spans, like pages, join to the whole gallery in order, less what is hidden', async () => {
  const galleries = fc.array(shot, { minLength: 1, maxLength: 220, size: 'max' });
  const property = fc.asyncProperty(
    galleries,
    fc.constantFrom(undefined, 'photo', 'video'),
    async (shots, kind) => {
      const { event, shown } = await galleryOf(shots);
      const expected = ids(shown.filter((item) => item.kind === (kind ?? item.kind)));
      const outline = await outlineOf(guest, event);
      const joined = [];
      for (const { hour, cursor, until, ...counts } of outline.spans) {
        const items = await itemsOf(guest, event, { cursor: cursor ?? undefined, until, kind });
        expect(items).toHaveLength(
          kind ? counts[`${kind}Count`] : counts.photoCount + counts.videoCount,
        );
        for (const { takenAt } of items) expect(takenAt.slice(0, 13)).toBe(hour.slice(0, 13));
        joined.push(...items);
      }
      expect(ids(joined)).toEqual(expected);
      expect(ids(await pagesOf(event, { limit: 37, kind }))).toEqual(expected);
      expect(outline.mediaCount).toBe(shown.length);
      // The manager has hidden nothing, and has the same bounds.
      const bounds = ({ spans }) => spans.map(({ cursor, until }) => [cursor, until]);
      expect(bounds(await outlineOf(manager, event))).toEqual(
        expect.arrayContaining(bounds(outline)),
      );
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 15 });
});

test("hours are the venue's, also where they begin at half past in UTC", async () => {
  const mumbai = await createVenue(manager, { lat: 19.07, lng: 72.87 });
  const event = await pastEvent({ venueId: mumbai.id });
  for (const time of ['22:05', '22:55', '23:00']) {
    await addPhoto(manager, event, { takenAt: `2027-03-05T${time}:00` });
  }
  expect((await outlineOf(guest, event)).spans).toMatchObject([
    { hour: '2027-03-05T16:30:00.000Z', photoCount: 2 },
    { hour: '2027-03-05T17:30:00.000Z', photoCount: 1 },
  ]);
});

test('the hour that repeats when the clocks go back is two hours', async () => {
  const event = await pastEvent({ startsAt: '2026-10-31T22:00:00-07:00' });
  await addPhoto(manager, event, { takenAt: '2026-11-01T01:30:00-07:00' });
  await addPhoto(manager, event, { takenAt: '2026-11-01T01:10:00-08:00' });
  expect((await outlineOf(guest, event)).spans.map(({ hour }) => hour)).toEqual([
    '2026-11-01T08:00:00.000Z',
    '2026-11-01T09:00:00.000Z',
  ]);
});

test('an empty gallery has an outline, and a made-up bound is refused', async () => {
  const event = await pastEvent();
  expect(await outlineOf(guest, event)).toMatchObject({ mediaCount: 0, cover: null, spans: [] });
  const until = Buffer.from('["soon",1e99]').toString('base64url');
  expect(await refusalOf(itemsOf(guest, event, { until }))).toMatchObject({ status: 422 });
});
