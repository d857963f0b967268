import { Writable } from 'node:stream';
import { expect, test } from 'vitest';
import { deactivate, signUp, signUpOrganiser } from '../../../../test/builders/accounts';
import { asVenue, createPost, deletePost, freshPlace } from '../../../../test/builders/feed';
import { createVenue } from '../../../../test/builders/venues';
import { openStream } from '../../../../test/feedStream';
import { startTestServer } from '../../../../test/testServer';
import { buildApp } from '../../../app';
import { Listeners, MAX_STREAMS_PER_ACCOUNT, MAX_UNREAD_BYTES, PING_FRAME } from './listeners';

const server = await startTestServer();
const loopback = { host: '127.0.0.1', port: 0 };
const url = await server.app.listen(loopback);

const heard = ({ events }) => events.map(({ type, id }) => `${type} ${id}`);
const hears = (stream, expected) =>
  expect.poll(() => heard(stream), { timeout: 10_000 }).toEqual(expected);

test('each listener hears only what their own feed would show', async () => {
  const here = freshPlace();
  const [owner, ann, ben] = [
    await signUpOrganiser(server),
    await signUp(server),
    await signUp(server),
  ];
  const [near, far] = [await createVenue(owner, here), await createVenue(owner, freshPlace())];
  const all = await openStream(url, ann, here);
  const following = await openStream(url, ann, { ...here, filter: 'following' });
  const specials = await openStream(url, ann, { ...here, filter: 'specials' });

  await ann.api.blockUser({ params: { id: ben.id } });
  await ann.api.followVenue({ params: { id: far.id } });
  await deletePost(ben, await createPost(ben, here));
  await createPost(owner, freshPlace());
  const nearby = await createPost(owner, asVenue(near));
  const special = await createPost(owner, {
    ...asVenue(far),
    isPromotion: true,
    promoEndsAt: '2100-01-01T00:00:00Z',
  });
  await hears(following, [`post ${special.id}`]);
  await hears(specials, [`post ${special.id}`]);
  await deletePost(owner, nearby);
  await hears(all, [`post ${nearby.id}`, `post ${special.id}`, `removed ${nearby.id}`]);
});

test('a stream catches up from a page, or from the last event it heard', async () => {
  const here = freshPlace();
  const [ann, ben, cat] = [await signUp(server), await signUp(server), await signUp(server)];
  const [deleted, hidden] = [await createPost(ben, here), await createPost(cat, here)];
  const { asOf } = await ann.api.getFeed({ query: here });
  const [first, second] = [await createPost(ben, here), await createPost(ben, here)];
  await deletePost(ben, deleted);
  await deactivate(cat);

  const missed = [
    `post ${first.id}`,
    `post ${second.id}`,
    `removed ${deleted.id}`,
    `removed ${hidden.id}`,
  ];
  const woken = await openStream(url, ann, { ...here, since: asOf });
  expect(new Set(heard(woken))).toEqual(new Set(missed));
  const { seq } = woken.events.find(({ id }) => id === second.id);
  const resumed = await openStream(url, ann, here, { 'last-event-id': seq });
  expect(new Set(heard(resumed))).toEqual(new Set(missed.slice(2)));
});

test('a stream ends with its sign-in', async () => {
  const ann = await signUp(server);
  const stream = await openStream(url, ann);
  await ann.api.signOut();
  await stream.ended;
  await expect(openStream(url, ann)).rejects.toThrow('401');
});

test("a second server's streams hear the first one's posts, and end when it shuts down", async () => {
  const { store, clock } = server;
  const { ports, settings } = server.context();
  const second = await buildApp({ store, clock, ports, settings });
  const [here, ann] = [freshPlace(), await signUp(server)];
  const stream = await openStream(await second.app.listen(loopback), ann, here);
  const post = await createPost(ann, here);
  await hears(stream, [`post ${post.id}`]);
  await second.app.close();
  await stream.ended;
});

const stalledListener = () => ({
  viewerId: 'ann',
  sessionId: 'phone',
  filter: 'all' as const,
  cells: [],
  output: new Writable({ write() {} }),
});

test('a reader that never reads is dropped', () => {
  const [listeners, listener] = [new Listeners(), stalledListener()];
  listeners.add(listener);
  for (let sent = 0; sent < MAX_UNREAD_BYTES; sent += PING_FRAME.length)
    listeners.send(listener, PING_FRAME);
  expect(listeners.all()).toEqual([listener]);
  listeners.send(listener, PING_FRAME);
  listeners.send(listener, PING_FRAME);
  expect(listener.output.destroyed).toBe(true);
  expect(listeners.all()).toEqual([]);
});

test("one stream too many ends the account's oldest", () => {
  const listeners = new Listeners();
  const opened = Array.from({ length: MAX_STREAMS_PER_ACCOUNT + 1 }, stalledListener);
  opened.forEach((listener) => listeners.add(listener));
  expect(opened.map(({ output }) => output.writableEnded).lastIndexOf(true)).toBe(0);
  expect(listeners.all()).toHaveLength(MAX_STREAMS_PER_ACCOUNT);
});
