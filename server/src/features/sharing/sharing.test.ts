import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { describe, expect, test } from 'vitest';
import { deactivate, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import { cancelEvent, createEvent } from '../../../test/builders/events';
import { asVenue, createPost } from '../../../test/builders/feed';
import { uploadPhoto } from '../../../test/builders/media';
import { createPromoter } from '../../../test/builders/teams';
import { createVenue } from '../../../test/builders/venues';
import { startTestServer } from '../../../test/testServer';
import { after, HOUR } from '../../core/clock';

const ORIGIN = 'https://nightlife.example';
const androidApp = { packageName: 'example.nightlife', fingerprints: ['AB:CD'] };
const server = await startTestServer({
  settings: { publicUrl: ORIGIN, webRoot: tmpdir(), appleAppIds: ['TEAM.example'], androidApp },
});

const RISKY = `"><script>alert('x')</script>&`;
const organiser = await signUpOrganiser(server);
const photo = await uploadPhoto(organiser);
const venue = await createVenue(organiser, {
  name: `Bar ${RISKY}`,
  address: RISKY,
  description: RISKY,
  photoIds: [photo.id],
});
const promoter = await createPromoter(organiser, { name: `Crew ${RISKY}`, avatarId: photo.id });
const event = await createEvent(organiser, { venueId: venue.id, title: `Disco ${RISKY}` });
await server.advanceClock(3 * HOUR);

const at = ({ id }) => ({ params: { id } });
const addItem = async () =>
  organiser.api.addGalleryItem({
    ...at(event),
    body: { mediaId: (await uploadPhoto(organiser)).id },
  });
const item = await addItem();
const post = await createPost(organiser, {
  ...asVenue(venue),
  text: RISKY,
  mediaIds: [photo.id],
  altTexts: { [photo.id]: RISKY },
});

async function open(kind, { id }) {
  const { statusCode: status, headers, body } = await server.app.inject(`/s/${kind}/${id}`);
  const tags = [...body.matchAll(/property="og:(\w+)" content="([^"]*)"/g)].map(
    ([, name, value]) => [name, value.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))],
  );
  return { status, headers, body, og: Object.fromEntries(tags) };
}

test.each([
  ['post', post, `${venue.name} on Nightlife`, photo],
  ['venue', venue, venue.name, photo],
  ['promoter', promoter, promoter.name, photo],
  ['event', event, event.title, photo],
  ['gallery', event, `Photos from ${event.title}`, item],
  ['media', item, `A photo from ${event.title}`, item],
])(
  "a %s's page previews it, leads into the app, and keeps text as text",
  async (kind, thing, title, picture) => {
    const { status, headers, body, og } = await open(kind, thing);
    expect(status).toBe(200);
    expect(og).toMatchObject({
      title,
      image: picture.displayUrl,
      url: `${ORIGIN}/s/${kind}/${thing.id}`,
    });
    expect(body).toContain(`href="nightlife://${kind}/${thing.id}"`);
    expect(body).toContain(`href="/app/${kind}/${thing.id}"`);
    expect(body).not.toContain('<script');
    expect(headers['content-security-policy']).toContain(`default-src 'none'`);
    expect(headers['cache-control']).toBe('private, no-cache');
  },
);

test("an event's page gives the time at the venue", async () => {
  expect((await open('event', event)).og.description).toContain('Fri 5 Mar 2027, 10:00 PM');
});

test('only places and events are offered to search engines', async () => {
  expect((await open('venue', venue)).body).not.toContain('noindex');
  expect((await open('media', item)).body).toContain('noindex');
});

test("one person's hiding or report changes nothing for a page's readers", async () => {
  const { api } = await signUp(server);
  await api.hideGalleryItem(at(item));
  await api.createReport({ body: { targetType: 'post', targetId: post.id, reason: 'spam' } });
  expect([(await open('media', item)).status, (await open('post', post)).status]).toEqual([
    200, 200,
  ]);
});

describe('a page says that it is gone, and shows nothing, for', () => {
  async function secretPost(vanish) {
    const author = await signUp(server, { name: 'Secret' });
    const made = await createPost(author, { text: 'Secret' });
    await vanish(author, made);
    return made;
  }
  async function deletedItem() {
    const made = await addItem();
    await organiser.api.deleteGalleryItem(at(made));
    return made;
  }
  const draft = () =>
    createEvent(organiser, { venueId: venue.id, title: 'Secret', status: 'draft' });

  test.each([
    ['a deleted post', 'post', () => secretPost((author, made) => author.api.deletePost(at(made)))],
    ["a deactivated person's post", 'post', () => secretPost((author) => deactivate(author))],
    ['a deleted gallery item', 'media', deletedItem],
    ['a draft', 'event', draft],
    ["a draft's gallery", 'gallery', draft],
    ['an unknown id', 'venue', () => ({ id: randomUUID() })],
    ['a mangled id', 'promoter', () => ({ id: '%3Cscript%3E' })],
    ['an unknown kind', 'constructor', () => post],
  ])('%s', async (_, kind, make) => {
    const { status, headers, body, og } = await open(kind, await make());
    expect([status, headers['content-type']]).toEqual([404, 'text/html; charset=utf-8']);
    expect(og.title).toMatch(/is no longer available$/);
    expect(body).not.toMatch(/Secret|\/files\/|<script/);
  });
});

test('a page says when its Special or event is over', async () => {
  const promoEndsAt = after(server.clock.now(), HOUR).toISOString();
  const special = await createPost(organiser, {
    ...asVenue(venue),
    text: 'Two for one',
    isPromotion: true,
    promoEndsAt,
  });
  const calledOff = await createEvent(organiser, { venueId: venue.id, inHours: 48 });
  expect((await open('post', special)).og.description).toBe('Special · Two for one');

  await cancelEvent(organiser, calledOff);
  await server.advanceClock(6 * HOUR);
  const ended = await open('post', special);
  expect(ended.og.title).toBe('This Special has ended');
  expect(ended.body).not.toContain('Two for one');
  expect(ended.body).toContain(`href="nightlife://venue/${venue.id}"`);
  expect((await open('event', event)).og.description).toMatch(/^This event has ended/);
  expect((await open('event', calledOff)).og.description).toMatch(/^This event was cancelled/);
});

test('the universal-link files claim shared links for the configured apps', async () => {
  const visitor = server.connect();
  expect(await visitor.getAppleAppLinks()).toEqual({
    applinks: { details: [{ appIDs: ['TEAM.example'], components: [{ '/': '/s/*' }] }] },
  });
  expect(await visitor.getAndroidAppLinks()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'example.nightlife',
        sha256_cert_fingerprints: ['AB:CD'],
      },
    },
  ]);
});
