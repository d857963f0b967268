import { expect, test } from 'vitest';
import { signUp, signUpOrganiser } from '../../../test/builders/accounts';
import { cancelEvent, createEvent, editEvent } from '../../../test/builders/events';
import {
  addComment,
  asVenue,
  commentsOn,
  createPost,
  deletePost,
  feedOf,
  freshPlace,
  like,
  seePost,
} from '../../../test/builders/feed';
import { addPhoto, createPastEvent, hide } from '../../../test/builders/galleries';
import { uploadPhoto, uploadVideo } from '../../../test/builders/media';
import { addTeamMember } from '../../../test/builders/teams';
import { createVenue } from '../../../test/builders/venues';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { after, HOUR, MINUTE } from '../../core/clock';
import { emit } from '../../core/context';

const server = await startTestServer();

const FAMILY = '👨‍👩‍👧‍👦';
const texts = (items) => items.map(({ text }) => text);
const problemsOf = async (call) => (await refusalOf(call)).details?.fields;
const inHours = (hours) => after(server.clock.now(), hours * HOUR).toISOString();
const statusOf = async (url) => (await server.app.inject(new URL(url).pathname)).statusCode;

async function aTown() {
  const here = freshPlace();
  const [owner, ann] = [await signUpOrganiser(server), await signUp(server)];
  return { here, owner, ann, venue: await createVenue(owner, here) };
}

test('followed posts come first, then nearby ones, and each chip narrows them', async () => {
  const { here, owner, ann, venue } = await aTown();
  const far = await createVenue(owner, freshPlace());
  await ann.api.followVenue({ params: { id: far.id } });
  const special = { isPromotion: true, promoEndsAt: inHours(1) };
  await createPost(owner, { ...asVenue(far), text: 'far' });
  await createPost(owner, { ...asVenue(far), ...special, text: 'far special' });
  await createPost(owner, { ...asVenue(venue), ...special, text: 'near special' });
  await createPost(ann, { ...here, text: 'near' });
  await createPost(ann, { ...freshPlace(), venueId: venue.id, text: 'tagged' });
  await createPost(ann, { ...freshPlace(), text: 'elsewhere' });

  const seen = async (query) => texts(await feedOf(ann, query));
  expect(await seen(here)).toEqual(['far special', 'far', 'tagged', 'near', 'near special']);
  expect(await seen({})).toEqual(['far special', 'far']);
  expect(await seen({ ...here, filter: 'following' })).toEqual(['far special', 'far']);
  expect(await seen({ ...here, filter: 'nearby' })).toEqual(['tagged', 'near', 'near special']);
  expect(await seen({ ...here, filter: 'specials' })).toEqual(['far special', 'near special']);
  expect(await problemsOf(feedOf(ann, { cursor: 'e30' }))).toEqual({ cursor: 'invalid' });

  const moved = freshPlace();
  await owner.api.updateVenue({ params: { id: venue.id }, body: moved });
  expect(await seen({ ...moved, filter: 'nearby' })).toEqual(['tagged', 'near special']);
});

test('a post needs content, a permitted voice, and for a Special an end', async () => {
  const { owner, ann, venue } = await aTown();
  const special = { ...asVenue(venue), isPromotion: true };
  expect(await problemsOf(createPost(ann, { text: ' \u200b\n' }))).toEqual({ text: 'required' });
  expect(await problemsOf(createPost(ann, { text: FAMILY.repeat(1001) }))).toEqual({
    text: 'too_long:1000',
  });
  expect(await problemsOf(createPost(ann, { lat: 1 }))).toEqual({ lng: 'required' });
  expect(await problemsOf(createPost(owner, special))).toEqual({ promoEndsAt: 'required' });
  expect(await problemsOf(createPost(owner, { ...special, promoEndsAt: inHours(0) }))).toEqual({
    promoEndsAt: 'in_the_past',
  });
  const draft = await createEvent(owner, { venueId: venue.id, status: 'draft' });
  expect(await problemsOf(createPost(ann, { eventId: draft.id }))).toEqual({ eventId: 'invalid' });
  for (const body of [
    asVenue(venue),
    { authorId: owner.id },
    { isPromotion: true, promoEndsAt: inHours(1) },
  ]) {
    expect((await refusalOf(createPost(ann, body))).status).toBe(403);
  }
});

test('media is four photos or one minute of video, and only your own', async () => {
  const { owner, ann } = await aTown();
  const [photo, minute, longer] = [
    await uploadPhoto(ann),
    await uploadVideo(ann, { seconds: 60 }),
    await uploadVideo(ann, { seconds: 61 }),
  ];
  const problem = async (account, ...uploads) =>
    (await problemsOf(createPost(account, { mediaIds: uploads.map(({ id }) => id) }))).mediaIds;
  expect(await problem(ann, longer)).toBe('video_too_long');
  expect(await problem(ann, photo, minute)).toBe('video_not_alone');
  expect(await problem(owner, photo)).toBe('unknown_upload');

  const bare = await createPost(ann, { text: '', mediaIds: [minute.id] });
  const worded = await createPost(ann, { mediaIds: [minute.id] });
  await emit(server.context(), 'mediaFailed', { mediaId: minute.id });
  expect((await refusalOf(seePost(ann, bare))).status).toBe(404);
  expect((await seePost(ann, worded)).media).toEqual([]);
});

test("any manager edits a venue's post, and files that leave it are deleted", async () => {
  const { owner, ann, venue } = await aTown();
  const manager = await signUp(server);
  await addTeamMember(owner, venue.id, manager);
  const [kept, dropped] = [await uploadPhoto(owner), await uploadPhoto(owner)];
  const post = await createPost(owner, {
    ...asVenue(venue),
    mediaIds: [dropped.id, kept.id],
    altTexts: { [kept.id]: 'The bar' },
  });
  const edit = { params: { id: post.id }, body: { text: 'New', mediaIds: [kept.id] } };
  expect((await refusalOf(ann.api.updatePost(edit))).status).toBe(403);
  expect((await refusalOf(deletePost(ann, post))).status).toBe(403);
  expect(await manager.api.updatePost(edit)).toMatchObject({
    text: 'New',
    editedAt: server.clock.now().toISOString(),
    media: [{ id: kept.id, altText: 'The bar' }],
  });
  expect([await statusOf(kept.url), await statusOf(dropped.url)]).toEqual([200, 404]);
  await deletePost(manager, post);
  expect(await statusOf(kept.url)).toBe(404);
});

test('a retry after a lost reply makes one post, and ten likes make one', async () => {
  const { here, ann } = await aTown();
  const send = () => ann.api.createPost({ body: { text: 'Once', ...here }, idempotencyKey: 'k' });
  const [post, twin] = await Promise.all([send(), send()]);
  expect(twin).toEqual(post);
  await Promise.all(Array.from({ length: 10 }, () => like(ann, post)));
  expect(await feedOf(ann, here)).toMatchObject([{ likeCount: 1, viewer: { liked: true } }]);
});

test('comments run oldest first in threads one level deep, across pages', async () => {
  const { owner, ann, venue } = await aTown();
  const post = await createPost(owner, asVenue(venue));
  const first = await addComment(ann, post, { text: 'first' });
  const second = await addComment(owner, post, { text: FAMILY.repeat(500) });
  const answer = await addComment(owner, post, {
    ...asVenue(venue),
    parentId: first.id,
    text: 'answer',
  });
  const thanks = await addComment(ann, post, { parentId: answer.id, text: 'thanks' });
  expect(answer).toMatchObject({ userId: null, author: { type: 'venue', id: venue.id } });
  expect(thanks.parentId).toBe(first.id);
  expect(await problemsOf(addComment(ann, post, { text: FAMILY.repeat(501) }))).toEqual({
    text: 'too_long:500',
  });
  const other = await createPost(ann);
  expect((await refusalOf(addComment(ann, other, { parentId: first.id }))).status).toBe(404);

  const page = (cursor?) =>
    ann.api.listComments({ params: { id: post.id }, query: { limit: 2, cursor } });
  const top = await page();
  const rest = await page(top.nextCursor);
  expect(texts([...top.items, ...rest.items])).toEqual(['first', 'answer', 'thanks', second.text]);
  expect(rest.nextCursor).toBeNull();

  expect((await refusalOf(ann.api.deleteComment({ params: { id: second.id } }))).status).toBe(403);
  await owner.api.deleteComment({ params: { id: first.id } });
  expect(await commentsOn(ann, post)).toMatchObject([{ id: second.id }]);
  expect((await seePost(ann, post)).commentCount).toBe(1);
});

test('a venue bars someone from commenting, and lifts the bar', async () => {
  const { owner, ann, venue } = await aTown();
  const post = await createPost(owner, asVenue(venue));
  const params = { hostId: venue.id, userId: ann.id };
  await owner.api.barFromCommenting({ params });
  expect((await refusalOf(ann.api.liftCommentBar({ params }))).status).toBe(403);
  expect((await refusalOf(addComment(ann, post))).code).toBe('barred_from_commenting');
  expect((await seePost(ann, post)).viewer.canComment).toBe(false);
  expect((await owner.api.listBarredPeople({ params })).items).toMatchObject([{ id: ann.id }]);
  await owner.api.liftCommentBar({ params });
  expect(await addComment(ann, post)).toMatchObject({ userId: ann.id });
});

test('the 61st post in an hour and the 31st comment in a minute must wait', async () => {
  const ann = await signUp(server);
  const post = await createPost(ann);
  await deletePost(ann, await createPost(ann));
  await Promise.all(Array.from({ length: 58 }, () => createPost(ann)));
  await Promise.all(Array.from({ length: 30 }, () => addComment(ann, post)));
  expect(await refusalOf(addComment(ann, post))).toMatchObject({
    status: 429,
    details: { limit: 30, retryAfterSeconds: 60 },
  });
  await server.advanceClock(MINUTE);
  await addComment(ann, post);
  expect(await refusalOf(createPost(ann))).toMatchObject({
    code: 'too_many_posts',
    details: { limit: 60, retryAfterSeconds: 3540 },
  });
});

test('a gallery is announced once, with nothing that the reader has hidden', async () => {
  const { here, owner, ann, venue } = await aTown();
  const event = await createPastEvent(owner, { venueId: venue.id });
  const items = [await addPhoto(owner, event), await addPhoto(owner, event)];
  await hide(ann, items[0]);
  const [post, ...others] = await feedOf(ann, here);
  expect(others).toEqual([]);
  expect(post).toMatchObject({
    event: { id: event.id },
    gallery: { previews: [{ id: items[1].id }] },
  });
  await hide(ann, items[1]);
  expect(await feedOf(ann, here)).toEqual([]);

  expect((await seePost(owner, post)).gallery.previews).toHaveLength(2);
  await deletePost(owner, post);
  await emit(server.context(), 'galleryOpened', { eventId: event.id });
  expect(await feedOf(owner, here)).toEqual([]);
});

test('a draft stays out of posts, also once it is cancelled', async () => {
  const { owner, ann, venue } = await aTown();
  const event = await createEvent(owner, { venueId: venue.id });
  const post = await createPost(ann, { eventId: event.id });
  await editEvent(owner, event, { status: 'draft', title: 'Not announced yet' });
  await cancelEvent(owner, event);
  expect((await seePost(ann, post)).event).toBeNull();
  expect(await problemsOf(createPost(ann, { eventId: event.id }))).toEqual({ eventId: 'invalid' });
});

test('a comment that began before those that overtook it still meets the limit', async () => {
  const ann = await signUp(server);
  const post = await createPost(ann);
  await Promise.all(Array.from({ length: 30 }, () => addComment(ann, post)));
  await server.advanceClock(-5);
  expect((await refusalOf(addComment(ann, post))).code).toBe('too_many_comments');
});

test('the bars of a venue that does not exist are not found', async () => {
  const ann = await signUp(server);
  const listing = ann.api.listBarredPeople({ params: { hostId: crypto.randomUUID() } });
  expect((await refusalOf(listing)).status).toBe(404);
});

test("a venue's Special is shortened between characters", async () => {
  const { owner, venue } = await aTown();
  const special = { ...asVenue(venue), isPromotion: true, promoEndsAt: inHours(1) };
  await createPost(owner, { ...special, text: FAMILY.repeat(201) });
  const shown = await owner.api.getVenue({ params: { id: venue.id } });
  expect(shown.special.text).toBe(`${FAMILY.repeat(200)}…`);
});
