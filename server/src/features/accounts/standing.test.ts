import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import {
  deactivate,
  nextMobile,
  reactivate,
  signIn,
  signUp,
  signUpOrganiser,
} from '../../../test/builders/accounts';
import { addScanner, buyTickets, createEvent, scan } from '../../../test/builders/events';
import { addComment, createPost } from '../../../test/builders/feed';
import { uploadPhoto } from '../../../test/builders/media';
import { addTeamMember, createPromoter } from '../../../test/builders/teams';
import { createVenue } from '../../../test/builders/venues';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { after, DAY, HOUR } from '../../core/clock';
import { emit } from '../../core/context';
import { selectRows } from '../../core/database/statement';

const server = await startTestServer();
const owner = await signUpOrganiser(server);

const suspend = ({ id }, suspended = true) =>
  emit(server.context(), 'suspensionSet', { userId: id, suspended });

/** Someone with a part in every count of a new venue. */
async function regular(profile = {}) {
  const person = await signUp(server, profile);
  const { api } = person;
  const venue = await createVenue(owner);
  const promoter = await createPromoter(owner);
  const past = await createEvent(owner, { venueId: venue.id, inHours: 1 });
  const event = await createEvent(owner, { venueId: venue.id, inHours: 24 * 60 });
  const post = await createPost(owner);
  const [atVenue, atEvent, atPost, atPromoter] = [venue, event, post, promoter].map(({ id }) => ({
    params: { id },
  }));
  await api.rsvp({ params: { id: past.id } });
  await server.advanceClock(2 * HOUR);
  await api.rateVenue({ ...atVenue, body: { stars: 4 } });
  await api.followVenue(atVenue);
  await api.attendVenue(atVenue);
  await api.followPromoter(atPromoter);
  await api.rsvp(atEvent);
  await api.likePost(atPost);
  await addComment(person, post, { text: `A comment by ${person.user.name}` });

  async function counts() {
    const { followerCount, ratingCount, goingCount } = await owner.api.getVenue(atVenue);
    const { likeCount, commentCount } = await owner.api.getPost(atPost);
    const { rsvpCount } = await owner.api.getEvent(atEvent);
    const fans = (await owner.api.getPromoter(atPromoter)).followerCount;
    return [followerCount, ratingCount, goingCount, likeCount, commentCount, rsvpCount, fans];
  }
  return { person, venue, past, event, post, counts };
}

const [COUNTED, UNCOUNTED] = [Array(7).fill(1), Array(7).fill(0)];

describe('deactivation', () => {
  test('needs the word', async () => {
    const { api } = await signUp(server);
    const refusal = await refusalOf(api.deactivate({ body: { confirm: 'yes' } }));
    expect(refusal.code).toBe('invalid_input');
    expect((await api.getMe()).status).toBe('active');
  });

  test('ends every sign-in and hides everything, and reactivation brings it all back', async () => {
    const { person, event, counts } = await regular();
    const tablet = await signIn(server, person.mobile);
    const params = { id: (await createPost(person)).id };
    const { tickets } = await buyTickets(person, event);
    expect(await counts()).toEqual(COUNTED);

    await Promise.allSettled([deactivate(person), deactivate(tablet)]);
    for (const { api } of [person, tablet]) expect((await refusalOf(api.getMe())).status).toBe(401);
    expect(await counts()).toEqual(UNCOUNTED);
    expect((await refusalOf(owner.api.getPost({ params }))).status).toBe(404);
    const twin = signUp(server, { email: person.user.email });
    expect((await refusalOf(twin)).code).toBe('email_taken');

    expect(await refusalOf(signIn(server, person.mobile))).toMatchObject({
      code: 'account_deactivated',
      details: { erasesAt: after(server.clock.now(), 30 * DAY).toISOString() },
    });
    const body = { mobile: person.mobile, code: '123456', reactivate: true };
    const { token } = await server.connect().verifyCode({ body });
    expect(await counts()).toEqual(COUNTED);
    expect((await owner.api.getPost({ params })).id).toBe(params.id);
    expect((await server.connect(token).listTickets()).items).toMatchObject([
      { code: tickets[0].code, status: 'valid' },
    ]);
  });

  test('can be undone until the thirtieth day is over, whether or not a sweep has run', async () => {
    const [prompt, late] = [await signUp(server), await signUp(server)];
    await Promise.all([deactivate(prompt), deactivate(late)]);
    await server.advanceClock(30 * DAY - 1);
    expect((await reactivate(server, prompt)).id).toBe(prompt.id);
    server.clock.stopAt(after(server.clock.now(), 1));
    expect((await refusalOf(reactivate(server, late))).code).toBe('profile_required');
    expect((await signUp(server, { mobile: late.mobile })).id).not.toBe(late.id);
  });
});

describe('suspension', () => {
  test('hides an account once, and only the operator lifts it', async () => {
    const { person, counts } = await regular();
    await suspend(person);
    await suspend(person);
    expect(await counts()).toEqual(UNCOUNTED);
    expect((await refusalOf(reactivate(server, person))).code).toBe('account_suspended');
    await suspend(person, false);
    await suspend(person, false);
    expect(await counts()).toEqual(COUNTED);
    expect((await refusalOf(person.api.getMe())).status).toBe(401);
  });

  test('of a deactivated account changes no count, and lifting it does not reactivate', async () => {
    const { person, counts } = await regular();
    await deactivate(person);
    for (const suspended of [true, false]) {
      await suspend(person, suspended);
      expect(await counts()).toEqual(UNCOUNTED);
    }
    expect((await refusalOf(signIn(server, person.mobile))).code).toBe('account_deactivated');
    await reactivate(server, person);
    expect(await counts()).toEqual(COUNTED);
  });
});

/** The tables in which any row holds any of these texts. */
async function tablesHolding(texts) {
  const tables = await selectRows(
    server.db,
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const holding = [];
  for (const { tablename } of tables) {
    const rows = await selectRows(
      server.db,
      sql`select t::text as line from ${sql.identifier(tablename)} t`,
    );
    if (rows.some(({ line }) => texts.some((text) => line.includes(text)))) holding.push(tablename);
  }
  return holding;
}

test('erasure leaves nothing personal in any table or file, and keeps the sale', async () => {
  const { person, venue, past, event, counts } = await regular({
    name: 'Erasmus Vanish',
    dob: '1971-02-03',
  });
  const { api } = person;
  const [avatar, attached, loose, shot] = await Promise.all(
    [1, 2, 3, 4].map(() => uploadPhoto(person)),
  );
  await api.updateMe({ body: { avatarId: avatar.id } });
  await api.registerPush({ body: { token: 'a-phone-to-forget' } });
  const body = { text: 'A post to forget', mediaIds: [attached.id] };
  const post = await api.createPost({ body, idempotencyKey: 'once' });
  await addComment(owner, post);
  await api.saveEvent({ params: { id: event.id } });
  const order = await buyTickets(person, event);
  await addScanner(owner, past, person);
  await scan(person, past, order.tickets[0].code);
  await addTeamMember(owner, venue.id, person);
  const item = await api.addGalleryItem({ params: { id: past.id }, body: { mediaId: shot.id } });
  await api.inviteToTeam({
    params: { id: venue.id },
    body: { mobile: nextMobile(), role: 'manager' },
  });
  const { id: otherTeam } = await createPromoter(owner);
  await owner.api.inviteToTeam({
    params: { id: otherTeam },
    body: { mobile: person.mobile, role: 'manager' },
  });
  const pest = await signUp(server);
  await pest.api.createReport({
    body: { targetType: 'user', targetId: person.id, reason: 'spam' },
  });
  await api.blockUser({ params: { id: pest.id } });
  await api.requestContactCode({ body: { email: 'to.forget@example.com' } });
  const { name, email, dob } = person.user;
  const traces = [
    person.id,
    person.mobile,
    name,
    email,
    dob,
    'to forget',
    'to-forget',
    'to.forget',
  ];
  expect((await tablesHolding(traces)).length).toBeGreaterThan(15);

  await deactivate(person);
  await server.advanceClock(30 * DAY);
  await server.runSweeps();

  expect(await tablesHolding(traces)).toEqual([]);
  for (const { url } of [avatar, attached, loose])
    expect((await server.app.inject(url)).statusCode).toBe(404);
  expect(await counts()).toEqual(UNCOUNTED);
  expect(await tablesHolding([order.id])).toContain('orders');
  const kept = await owner.api.getGalleryItem({ params: { id: item.id } });
  expect((await server.app.inject(kept.url)).statusCode).toBe(200);
});
