import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deactivate, reactivate, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import {
  addComment,
  asVenue,
  commentsOn,
  createPost,
  deletePost,
  freshPlace,
  like,
  seePost,
} from '../../../test/builders/feed';
import { createVenue } from '../../../test/builders/venues';
import { startTestServer } from '../../../test/testServer';
import { HOUR, SECOND } from '../../core/clock';
import { selectRows } from '../../core/database/statement';

const server = await startTestServer();

const SLOW = 120_000;
const index = (count) => fc.integer({ min: 0, max: count - 1 });
const step = (...kinds) =>
  fc.record({ kind: fc.constantFrom(...kinds), who: index(4), what: index(60) });

/** Steps run at once, so one may find that another has removed its target or its account. */
const mayLoseRace = (call) =>
  call?.catch((error) => [401, 404].includes(error.status) || Promise.reject(error));

test(
  'pages join to the whole while posts, deletes and follows go on between them',
  async () => {
    const changes = fc.array(
      fc.array(step('post', 'delete', 'follow', 'unfollow'), { maxLength: 3 }),
      { minLength: 8, maxLength: 8 },
    );
    const history = fc.array(fc.record({ who: index(4), later: index(4) }), {
      minLength: 30,
      maxLength: 45,
    });
    await fc.assert(
      fc.asyncProperty(
        history,
        fc.subarray([0, 1, 2, 3]),
        changes,
        fc.constantFrom(3, 7, 20),
        async (earlier, followed, rounds, limit) => {
          const here = freshPlace();
          const [owner, reader] = [await signUpOrganiser(server), await signUp(server)];
          const spots = [here, here, { ...here, lat: here.lat + 0.1 }, freshPlace()];
          const venues = await Promise.all(spots.map((spot) => createVenue(owner, spot)));
          const setFollow = (name, who) => reader.api[name]({ params: { id: venues[who].id } });
          for (const who of followed) await setFollow('followVenue', who);
          const made = [];
          for (const { who, later } of earlier) {
            // Most posts share their instant with the one before.
            if (later === 0) server.clock.stopAt(new Date(server.clock.now().getTime() + SECOND));
            made.unshift({ who, id: (await createPost(owner, asVenue(venues[who]))).id });
          }
          const whole = [
            ...made.filter(({ who }) => followed.includes(who)),
            ...made.filter(({ who }) => !followed.includes(who) && who !== 3),
          ].map(({ id }) => id);

          const deleted = new Set();
          const actions = {
            post: ({ who }) => createPost(reader, spots[who]),
            follow: ({ who }) => setFollow('followVenue', who),
            unfollow: ({ who }) => setFollow('unfollowVenue', who),
            delete({ what }) {
              const post = made[what % made.length];
              deleted.add(post.id);
              return mayLoseRace(deletePost(owner, post));
            },
          };
          const readPage = (cursor?) => reader.api.getFeed({ query: { ...here, limit, cursor } });
          let page = await readPage();
          const seen = page.items.map(({ id }) => id);
          for (let round = 0; page.nextCursor; round += 1) {
            const [first, ...others] = (rounds[round] ?? []).map((each) =>
              actions[each.kind](each),
            );
            await first;
            [page] = await Promise.all([readPage(page.nextCursor), ...others]);
            seen.push(...page.items.map(({ id }) => id));
          }

          const stayed = (id) => made.some((post) => post.id === id) && !deleted.has(id);
          expect(new Set(seen).size).toBe(seen.length);
          expect(seen.filter(stayed)).toEqual(whole.filter(stayed));
        },
      ),
      { seed: 3, numRuns: 6, endOnFailure: true },
    );
  },
  SLOW,
);

test(
  'counts equal a recount, whatever happens at once',
  async () => {
    const batches = fc.array(
      fc.array(step('like', 'like', 'unlike', 'comment', 'reply', 'delete', 'leave'), {
        minLength: 2,
        maxLength: 6,
      }),
      { minLength: 8, maxLength: 8 },
    );
    await fc.assert(
      fc.asyncProperty(batches, async (rounds) => {
        const author = await signUp(server);
        const posts = [await createPost(author), await createPost(author)];
        const people = await Promise.all([0, 1, 2, 3].map(() => signUp(server)));
        const written = [];
        const away = new Set<number>();
        const write = async (who, post, body?) =>
          written.push(await addComment(people[who], post, body));
        const actions = {
          like: ({ who, what }) => like(people[who], posts[what % 2]),
          unlike: ({ who, what }) =>
            people[who].api.unlikePost({ params: { id: posts[what % 2].id } }),
          comment: ({ who, what }) => write(who, posts[what % 2]),
          reply({ who, what }) {
            const parent = written[what % written.length];
            return parent && write(who, { id: parent.postId }, { parentId: parent.id });
          },
          delete({ what }) {
            const comment = written[what % written.length];
            return comment && author.api.deleteComment({ params: { id: comment.id } });
          },
          leave: ({ who }) => deactivate(people[who]).then(() => away.add(who)),
        };

        for (const round of rounds) {
          const returning = [...away].map(
            async (who) => (people[who] = await reactivate(server, people[who])),
          );
          away.clear();
          await Promise.all([
            ...returning,
            ...round.map((each) => mayLoseRace(actions[each.kind](each))),
          ]);
          for (const post of posts) {
            const likers = await selectRows(
              server.db,
              sql`
            select u.id from likes l join users u on u.id = l.user_id
            where l.post_id = ${post.id} and u.status = 'active'`,
            );
            expect(await seePost(author, post)).toMatchObject({
              likeCount: likers.length,
              commentCount: (await commentsOn(author, post)).length,
            });
          }
          server.clock.stopAt(new Date(server.clock.now().getTime() + HOUR));
        }
      }),
      { seed: 3, numRuns: 5, endOnFailure: true },
    );
  },
  SLOW,
);
