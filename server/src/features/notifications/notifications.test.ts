import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  deactivate,
  nextMobile,
  reactivate,
  signIn,
  signUp,
  signUpOrganiser,
} from '../../../test/builders/accounts';
import { buyTickets, cancelEvent, createEvent } from '../../../test/builders/events';
import { addComment, asVenue, createPost } from '../../../test/builders/feed';
import { uploadPhoto } from '../../../test/builders/media';
import { addTeamMember, approvePromoter, createPromoter } from '../../../test/builders/teams';
import { createVenue } from '../../../test/builders/venues';
import { startTestServer } from '../../../test/testServer';
import { after, HOUR } from '../../core/clock';

const pushes = [];
let pushService = async () => {};
const server = await startTestServer({
  ports: {
    push: {
      async send(tokens, message) {
        await pushService();
        pushes.push(...tokens.map((token) => ({ token, ...message })));
      },
    },
  },
});

async function inboxOf({ api }, query = {}) {
  await server.runSweeps();
  return api.listNotifications({ query });
}
const kindsFor = async (account) => (await inboxOf(account)).items.map(({ kind }) => kind);
const pushesTo = (token) => pushes.filter((push) => push.token === token);
const eventually = (read) => expect.poll(read, { timeout: 20_000 });
const inHours = (hours) => after(server.clock.now(), hours * HOUR).toISOString();

async function followedVenue() {
  const owner = await signUpOrganiser(server);
  const venue = await createVenue(owner, { name: 'The Cellar' });
  const fan = await signUp(server);
  for (const { api } of [fan, owner]) await api.followVenue({ params: { id: venue.id } });
  const postSpecial = (text = 'Two for one') =>
    createPost(owner, { ...asVenue(venue), text, isPromotion: true, promoEndsAt: inHours(1) });
  return { owner, venue, fan, postSpecial };
}

test('a follower of both venue and promoter hears of an event once, when it is published', async () => {
  const { owner, venue, fan } = await followedVenue();
  const promoter = await createPromoter(owner);
  await approvePromoter(owner, venue.id, promoter.id);
  await fan.api.followPromoter({ params: { id: promoter.id } });
  await fan.api.registerPush({ body: { token: 'fan-phone' } });
  const { id } = await createEvent(owner, {
    venueId: venue.id,
    promoterId: promoter.id,
    status: 'draft',
  });
  expect(await kindsFor(fan)).toEqual([]);

  for (const status of ['published', 'draft', 'published']) {
    await owner.api.updateEvent({ params: { id }, body: { status } });
    await server.runSweeps();
  }
  const path = `event/${id}`;
  expect((await inboxOf(fan)).items).toMatchObject([
    { kind: 'new_event', from: { id: promoter.id }, subject: 'Afterglow', path, read: false },
  ]);
  await eventually(() => pushesTo('fan-phone')).toEqual([
    { token: 'fan-phone', title: promoter.name, text: 'New event: Afterglow', path },
  ]);
  expect(await kindsFor(owner)).toEqual([]);
});

test('a Special is told while it runs, unless its toggle is off; a plain post never', async () => {
  const { owner, venue, fan, postSpecial } = await followedVenue();
  await createPost(owner, asVenue(venue));
  await postSpecial('🥂'.repeat(200));
  expect((await inboxOf(fan)).items).toMatchObject([{ subject: `${'🥂'.repeat(120)}…` }]);
  await fan.api.updateMe({ body: { notifications: { specials: false } } });
  await postSpecial();
  expect(await kindsFor(fan)).toEqual(['special']);
  await server.advanceClock(HOUR);
  expect(await inboxOf(fan)).toMatchObject({ items: [], unreadCount: 0 });
});

test('guests hear of a change, a cancellation and a gallery; organisers of a removal request', async () => {
  const { owner, venue, fan } = await followedVenue();
  const [buyer, guest] = [await signUp(server), await signUp(server)];
  const [night, flop] = [
    await createEvent(owner, { venueId: venue.id }),
    await createEvent(owner, { venueId: venue.id }),
  ];
  const params = { id: night.id };
  await buyTickets(buyer, flop);
  await guest.api.rsvp({ params });
  await owner.api.updateEvent({ params, body: { startsAt: inHours(3) } });
  await cancelEvent(owner, flop);
  await server.advanceClock(10 * HOUR);
  const addPhoto = async () =>
    owner.api.addGalleryItem({ params, body: { mediaId: (await uploadPhoto(owner)).id } });
  await addPhoto();
  await guest.api.requestRemoval({ params: { id: (await addPhoto()).id }, body: {} });

  expect(await kindsFor(buyer)).toEqual(['event_cancelled']);
  expect(await kindsFor(guest)).toEqual(['gallery', 'event_changed']);
  expect(await kindsFor(fan)).toEqual(['gallery', 'new_event', 'new_event']);
  expect((await inboxOf(owner)).items).toMatchObject([
    { kind: 'removal_request', from: { id: venue.id } },
  ]);
});

test("a comment reaches a venue's managers, and a reply its parent's writer, once", async () => {
  const { owner, venue, fan } = await followedVenue();
  const photographer = await addTeamMember(owner, venue.id, await signUp(server), 'photographer');
  const post = await createPost(owner, asVenue(venue));
  const question = await addComment(fan, post);
  await addComment(owner, post, { ...asVenue(venue), parentId: question.id, text: 'At ten' });
  const own = await addComment(owner, post);
  await addComment(fan, post, { parentId: own.id });

  expect(await kindsFor(owner)).toEqual(['reply', 'comment']);
  expect((await inboxOf(fan)).items).toMatchObject([
    { kind: 'reply', from: { type: 'venue' }, subject: 'At ten', path: `post/${post.id}` },
  ]);
  expect(await kindsFor(photographer)).toEqual([]);
});

test('a notification goes with a block, a deactivation or its comment', async () => {
  const [author, writer] = [await signUp(server), await signUp(server)];
  const post = await createPost(author);
  const comment = await addComment(writer, post);
  expect(await kindsFor(author)).toEqual(['comment']);
  await author.api.blockUser({ params: { id: writer.id } });
  expect(await inboxOf(author)).toMatchObject({ items: [], unreadCount: 0 });
  await author.api.unblockUser({ params: { id: writer.id } });
  await deactivate(writer);
  expect(await kindsFor(author)).toEqual([]);
  const { api } = await reactivate(server, writer);
  expect(await kindsFor(author)).toEqual(['comment']);
  await api.deleteComment({ params: { id: comment.id } });
  expect(await kindsFor(author)).toEqual([]);
});

test('an invitation is told once, at sign-up if need be, and not across a block', async () => {
  const { owner, venue, fan } = await followedVenue();
  const invite = (mobile) =>
    owner.api.inviteToTeam({ params: { id: venue.id }, body: { mobile, role: 'manager' } });
  const mobile = nextMobile();
  await invite(mobile);
  await server.runSweeps();
  const newcomer = await signUp(server, { mobile });
  await invite(mobile);
  expect(await kindsFor(newcomer)).toEqual(['invitation']);

  await fan.api.blockUser({ params: { id: owner.id } });
  await invite(fan.mobile);
  expect(await kindsFor(fan)).toEqual([]);
  expect((await fan.api.listMyInvitations()).items).toEqual([]);
});

test('reading marks only what was seen, and pages join up', async () => {
  const { fan, postSpecial } = await followedVenue();
  for (const text of ['One', 'Two', 'Three']) await postSpecial(text);
  const first = await inboxOf(fan, { limit: 2 });
  await postSpecial('Four');
  await fan.api.markNotificationsRead({ body: { upTo: first.items[0].id } });
  const second = await inboxOf(fan, { limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ subject }) => subject)).toEqual([
    'Three',
    'Two',
    'One',
  ]);
  expect([first.unreadCount, second.unreadCount]).toEqual([3, 1]);
});

test('pushes stop at sign-out and when a device changes hands', async () => {
  const { fan, postSpecial } = await followedVenue();
  const [old, lent] = [await signIn(server, fan.mobile), await signIn(server, fan.mobile)];
  const register = ({ api }, token) => api.registerPush({ body: { token } });
  await Promise.all([register(fan, 'kept'), register(old, 'old'), register(lent, 'lent')]);
  await old.api.signOut();
  await register(await signUp(server), 'lent');
  await postSpecial();
  await eventually(() => pushesTo('kept')).toHaveLength(1);
  expect([...pushesTo('old'), ...pushesTo('lent')]).toEqual([]);
});

test('a push service that hangs, then fails, holds up no request and loses no notification', async () => {
  const { fan, postSpecial } = await followedVenue();
  await fan.api.registerPush({ body: { token: 'unlucky' } });
  let fail;
  pushService = () => new Promise((_, reject) => (fail = reject));
  await postSpecial('First');
  await eventually(() => fail).toBeDefined();
  await postSpecial('Second');
  pushService = async () => {};
  fail(new Error('The service is down'));
  await eventually(() => pushesTo('unlucky')).toMatchObject([{ text: 'Special: Second' }]);
  expect(await kindsFor(fan)).toEqual(['special', 'special']);
});

test('an audience of several batches is told once each, with three deliveries racing', async () => {
  const { venue, postSpecial } = await followedVenue();
  await server.db.execute(sql`
    with crowd as (
      insert into users (name, email, mobile, dob, created_at)
      select 'Fan', 'fan' || n, 'fan' || n, '1990-01-01', '2027-01-01' from generate_series(1, 1100) n
      returning id),
    following as (
      insert into follows (user_id, target_type, target_id, created_at)
      select id, 'venue', ${venue.id}, '2027-01-01' from crowd),
    signed_in as (
      insert into sessions (user_id, token_hash, last_used_at)
      select id, id, ${inHours(0)} from crowd returning id)
    insert into push_devices (session_id, token) select id, 'crowd ' || id from signed_in`);
  await postSpecial();
  await Promise.all([server.runSweeps(), server.runSweeps()]);
  const crowdTokens = () =>
    pushes.map(({ token }) => token).filter((token) => token.startsWith('crowd'));
  await eventually(() => new Set(crowdTokens()).size).toBe(1100);
  expect(crowdTokens()).toHaveLength(1100);
});
