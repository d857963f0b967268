import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  deactivate,
  reactivate,
  signIn,
  signUp,
  signUpOrganiser,
} from '../../../test/builders/accounts';
import { createEvent } from '../../../test/builders/events';
import { addComment, createPost } from '../../../test/builders/feed';
import { uploadPhoto } from '../../../test/builders/media';
import { createVenue } from '../../../test/builders/venues';
import { requestFile } from '../../../test/mediaFiles';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { HOUR, MINUTE } from '../../core/clock';
import { reportsCommand } from './reportsCommand';

const server = await startTestServer();
const organiser = await signUpOrganiser(server);
const event = await createEvent(organiser, { venueId: (await createVenue(organiser)).id });
await server.advanceClock(3 * HOUR);

const at = ({ id }) => ({ params: { id } });
const operate = (...args) => reportsCommand.run(server.context(), args);
const statusOf = (call) =>
  call.then(
    () => 200,
    ({ status }) => status,
  );
const report = (account, targetType, { id }, reason = 'spam') =>
  account.api.createReport({ body: { targetType, targetId: id, reason } });
const addItem = async () =>
  organiser.api.addGalleryItem({
    ...at(event),
    body: { mediaId: (await uploadPhoto(organiser)).id },
  });

describe('blocking', () => {
  test('hides two people from each other until the blocker lifts it', async () => {
    const [ana, ben] = [await signUp(server), await signUp(server)];
    const [byAna, byBen] = [await createPost(ana), await createPost(ben)];
    const statuses = () =>
      Promise.all([ana.api.getPost(at(byBen)), ben.api.getPost(at(byAna))].map(statusOf));

    await Promise.all([ana.api.blockUser(at(ben)), ana.api.blockUser(at(ben))]);
    await ben.api.unblockUser(at(ana));
    expect(await statuses()).toEqual([404, 404]);
    expect((await ben.api.listBlockedPeople()).items).toEqual([]);
    await ana.api.unblockUser(at(ben));
    expect(await statuses()).toEqual([200, 200]);
  });

  test('lists everyone once across pages, latest first, without those who have left', async () => {
    const blocker = await signUp(server);
    const people = await Promise.all([1, 2, 3, 4, 5].map(() => signUp(server)));
    for (const person of people.slice(1)) await blocker.api.blockUser(at(person));
    await server.advanceClock(MINUTE);
    await blocker.api.blockUser(at(people[0]));

    async function listed(cursor?) {
      const { items, nextCursor } = await blocker.api.listBlockedPeople({
        query: { cursor, limit: 2 },
      });
      return [...items.map(({ id }) => id), ...(nextCursor ? await listed(nextCursor) : [])];
    }
    const ids = await listed();
    expect([ids[0], ids.toSorted()]).toEqual([people[0].id, people.map(({ id }) => id).sort()]);
    await deactivate(people[0]);
    expect(await listed()).toEqual(ids.slice(1));
    await reactivate(server, people[0]);
    expect(await listed()).toEqual(ids);
  });

  test('takes neither yourself nor nobody', async () => {
    expect(await statusOf(organiser.api.blockUser(at(organiser)))).toBe(422);
    expect(await statusOf(organiser.api.blockUser(at({ id: randomUUID() })))).toBe(404);
  });
});

describe('a report', () => {
  test('hides its target from the reporter alone, and counts once', async () => {
    const [author, reporter] = [await signUp(server), await signUp(server)];
    const post = await createPost(author);
    const item = await addItem();
    for (const [type, target, read] of [
      ['post', post, 'getPost'],
      ['media', item, 'getGalleryItem'],
      ['user', author, 'getPerson'],
    ]) {
      const first = await report(reporter, type, target);
      expect(await report(reporter, type, target)).toEqual(first);
      expect(await statusOf(reporter.api[read](at(target)))).toBe(404);
      expect(await statusOf(organiser.api[read](at(target)))).toBe(200);
    }
  });

  test('needs a reason and a target of the stated type', async () => {
    const post = await createPost(await signUp(server));
    expect(await statusOf(report(organiser, 'post', post, '  '))).toBe(422);
    expect(await statusOf(report(organiser, 'user', organiser))).toBe(422);
    for (const type of ['comment', 'media', 'user']) {
      expect(await statusOf(report(organiser, type, post))).toBe(404);
    }
  });

  test('can be made of someone who has blocked you', async () => {
    const [pest, reporter] = [await signUp(server), await signUp(server)];
    await pest.api.blockUser(at(reporter));
    expect((await report(reporter, 'user', pest)).targetId).toBe(pest.id);
  });
});

describe('nightlife reports', () => {
  test("lists a case with all its reasons, and keeps users' text from the terminal", async () => {
    const author = await signUp(server, { name: 'Mal' });
    const photo = await uploadPhoto(author);
    const post = await createPost(author, {
      text: 'Cheap\n\u001b[2Jtickets\u202e',
      mediaIds: [photo.id],
    });
    await report(await signUp(server), 'post', post, 'spam: a scam');
    await report(organiser, 'post', post, 'other\u009b');
    expect(await operate()).toContain(
      [
        `post ${post.id}, waiting since 2027-03-06 07:01 UTC`,
        `  by      user "Mal", account ${author.id}`,
        '  text    "Cheap [2Jtickets "',
        `  file    ${new URL(photo.url).pathname}`,
        '  reason  "other "',
        '  reason  "spam: a scam"',
      ].join('\n'),
    );

    await operate('remove', post.id);
    expect(await statusOf(author.api.getPost(at(post)))).toBe(404);
    expect((await requestFile(server, photo.url)).statusCode).toBe(404);
    expect(await operate('list')).not.toContain(post.id);
  });

  test('removes a comment, or dismisses its reports and leaves it hidden from the reporter', async () => {
    const [author, reporter] = [await signUp(server), await signUp(server)];
    const post = await createPost(author);
    const [kept, removed] = [await addComment(author, post), await addComment(author, post)];
    for (const comment of [kept, removed]) await report(reporter, 'comment', comment);
    await operate('remove', removed.id);
    await operate('dismiss', kept.id);
    expect(await operate()).not.toContain(kept.id);
    expect((await author.api.listComments(at(post))).items).toMatchObject([{ id: kept.id }]);
    expect((await reporter.api.listComments(at(post))).items).toEqual([]);
  });

  test('takes over a removal request after 48 hours', async () => {
    const item = await addItem();
    await (await signUp(server)).api.requestRemoval({ ...at(item), body: { note: 'That is me' } });
    await server.advanceClock(48 * HOUR - MINUTE);
    expect(await operate()).not.toContain(item.id);
    await server.advanceClock(MINUTE);
    expect(await operate()).toMatch(new RegExp(`Removal requests[^]*${item.id}[^]*"That is me"`));
    await operate('remove', item.id);
    expect((await requestFile(server, item.url)).statusCode).toBe(404);
    expect(await operate()).not.toContain(item.id);
  });

  test('suspends an account until it is lifted', async () => {
    const account = await signUp(server);
    const post = await createPost(account);
    await operate('suspend', account.id);
    expect(await statusOf(account.api.getMe())).toBe(401);
    expect(await statusOf(organiser.api.getPost(at(post)))).toBe(404);
    expect((await refusalOf(signIn(server, account.mobile))).code).toBe('account_suspended');
    expect(await operate()).toContain(`Suspended accounts: 1\n\n${account.id}`);
    await operate('lift', account.id);
    expect(await statusOf((await signIn(server, account.mobile)).api.getPost(at(post)))).toBe(200);
  });

  test.each([
    [['ban', organiser.id], 'The actions are'],
    [['remove', 'seven'], 'Give an id'],
    [['remove', randomUUID()], 'No post, comment'],
    [['remove', organiser.id], 'suspend it instead'],
    [['dismiss', organiser.id], 'No report'],
  ])('explains a mistake (%#)', (args, message) =>
    expect(operate(...args)).rejects.toThrow(message),
  );
});
