import { expect, test } from 'vitest';
import { deactivate, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import {
  addComment,
  asPromoter,
  asVenue,
  commentsOn,
  createPost,
  deletePost,
  feedOf,
  freshPlace,
  like,
  seePost,
} from '../../../test/builders/feed';
import { createPromoter } from '../../../test/builders/teams';
import { createVenue } from '../../../test/builders/venues';
import { openStream } from '../../../test/feedStream';
import { startTestServer } from '../../../test/testServer';
import { after, HOUR } from '../../core/clock';
import { emit } from '../../core/context';

const server = await startTestServer();
const url = await server.app.listen({ host: '127.0.0.1', port: 0 });

const block = (account, { id }) => account.api.blockUser({ params: { id } });
const report = (account, targetType, { id }) =>
  account.api.createReport({ body: { targetType, targetId: id, reason: 'spam' } });
const takeDown = (targetType, { id }) =>
  emit(server.context(), 'contentTakenDown', { targetType, targetId: id });

const personReasons = {
  'a block by the reader': ({ reader, writer }) => block(reader, writer),
  'a block by the writer': ({ reader, writer }) => block(writer, reader),
  'a report of the writer': ({ reader, writer }) => report(reader, 'user', writer),
  deactivation: ({ writer }) => deactivate(writer),
  suspension: ({ writer }) =>
    emit(server.context(), 'suspensionSet', { userId: writer.id, suspended: true }),
};

const postReasons = {
  'a report': ({ reader, post }) => report(reader, 'post', post),
  deletion: ({ writer, post }) => deletePost(writer, post),
  'a takedown': ({ post }) => takeDown('post', post),
};

const hostReasons = { ...postReasons, 'the end of the Special': () => server.advanceClock(HOUR) };

const commentReasons = {
  ...personReasons,
  'a report': ({ reader, comment }) => report(reader, 'comment', comment),
  deletion: ({ writer, comment }) => writer.api.deleteComment({ params: { id: comment.id } }),
  'a takedown': ({ comment }) => takeDown('comment', comment),
};

/** The ids that a call gives away; a 404 gives none. */
const idsFrom = (call) =>
  call.then(
    (reply) => (Array.isArray(reply) ? reply : (reply.items ?? [reply])).map(({ id }) => id),
    (error) => (error.status === 404 ? [] : Promise.reject(error)),
  );

async function routesThatShow({ reader, post, here }) {
  const params = { id: post.id };
  const lister = { user: 'listUserPosts', venue: 'listVenuePosts', promoter: 'listPromoterPosts' };
  const succeeds = (call) => call.then(() => post);
  const calls = {
    all: () => feedOf(reader, here),
    following: () => feedOf(reader, { ...here, filter: 'following' }),
    nearby: () => feedOf(reader, { ...here, filter: 'nearby' }),
    specials: () => feedOf(reader, { ...here, filter: 'specials' }),
    author: () => reader.api[lister[post.authorType]]({ params: { id: post.authorId } }),
    batch: () => reader.api.getPosts({ query: { ids: [post.id] } }),
    detail: () => seePost(reader, post),
    comment: () => succeeds(addComment(reader, post)),
    comments: () => succeeds(commentsOn(reader, post)),
    like: () => succeeds(like(reader, post)),
    unlike: () => succeeds(reader.api.unlikePost({ params })),
    async stream() {
      const stream = await openStream(url, reader, { ...here, since: 0 });
      stream.close();
      return stream.events.filter(({ type }) => type === 'post');
    },
  };
  const showing = [];
  for (const [name, call] of Object.entries(calls)) {
    if ((await idsFrom(call())).includes(post.id)) showing.push(name);
  }
  return showing;
}

const EVERY_POST = [
  'all',
  'nearby',
  'author',
  'batch',
  'detail',
  'comment',
  'comments',
  'like',
  'unlike',
  'stream',
];

async function aScene(type) {
  const here = freshPlace();
  const [reader, writer] = [await signUp(server), await signUpOrganiser(server)];
  let voice = {};
  if (type !== 'user') {
    const host = type === 'venue' ? await createVenue(writer, here) : await createPromoter(writer);
    await reader.api[type === 'venue' ? 'followVenue' : 'followPromoter']({
      params: { id: host.id },
    });
    const promoEndsAt = after(server.clock.now(), HOUR).toISOString();
    voice = { ...(type === 'venue' ? asVenue : asPromoter)(host), isPromotion: true, promoEndsAt };
  }
  return { here, reader, writer, post: await createPost(writer, { ...here, ...voice }) };
}

test.each([
  ...Object.entries({ ...personReasons, ...postReasons }).map((reason) => ['user', ...reason]),
  ...Object.entries(hostReasons).flatMap((reason) => [
    ['venue', ...reason],
    ['promoter', ...reason],
  ]),
])("a %s's post leaves every route after %s", async (type, _, hideIt) => {
  const scene = await aScene(type);
  const expected = type === 'user' ? EVERY_POST : [...EVERY_POST, 'following', 'specials'];
  expect((await routesThatShow(scene)).sort()).toEqual([...expected].sort());
  await hideIt(scene);
  expect(await routesThatShow(scene)).toEqual([]);
});

test.each(Object.entries(commentReasons))(
  'a comment cannot be read or answered after %s',
  async (name, hideIt) => {
    const { reader, post } = await aScene('user');
    const writer = await signUp(server);
    const comment = await addComment(writer, post);
    const reach = async () => ({
      listed: (await idsFrom(commentsOn(reader, post))).includes(comment.id),
      answered: (await idsFrom(addComment(reader, post, { parentId: comment.id }))).length > 0,
      page: (await idsFrom(reader.api.getPerson({ params: { id: writer.id } }))).length > 0,
    });
    expect(await reach()).toEqual({ listed: true, answered: true, page: true });
    await hideIt({ reader, writer, comment });
    expect(await reach()).toEqual({
      listed: false,
      answered: false,
      page: !(name in personReasons),
    });
  },
);

test("a post's author sees and deletes the comments of someone who blocked them", async () => {
  const { reader, writer, post } = await aScene('user');
  const comment = await addComment(reader, post);
  await block(reader, writer);
  expect(await commentsOn(writer, post)).toMatchObject([{ id: comment.id }]);
  await writer.api.deleteComment({ params: { id: comment.id } });
  expect(await commentsOn(writer, post)).toEqual([]);
});

test("a venue's posts and answers outlive the manager who wrote them", async () => {
  const { reader, writer, post } = await aScene('venue');
  await addComment(writer, post, { authorType: 'venue', authorId: post.authorId });
  await deactivate(writer);
  expect((await seePost(reader, post)).commentCount).toBe(1);
  expect(await commentsOn(reader, post)).toHaveLength(1);
});
