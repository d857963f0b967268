import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { selectRows } from '../../src/core/database/statement';
import { addScanner, createEvent, orderTickets, pay, scan, ticketType } from '../builders/events';
import { addComment } from '../builders/feed';
import { uploadPhoto } from '../builders/media';
import { createVenue, SAN_FRANCISCO } from '../builders/venues';
import { fileFrom, register, registerOrganiser } from '../installation';

/** Enough that nobody reaches the hourly limit on posts. */
const GUESTS = 30;

/** A night's orders, scans, posts and uploads, which keeps every answer that it was given. */
export async function prepareTraffic(currentServer, settings) {
  const organiser = await registerOrganiser(currentServer, settings);
  const guests = [];
  while (guests.length < GUESTS) guests.push(await register(currentServer));
  const venue = await createVenue(organiser);
  const ticketTypes = [ticketType({ capacity: 10_000 })];
  const event = await createEvent(organiser, { venueId: venue.id, inHours: 0.01, ticketTypes });
  await addScanner(organiser, event, organiser);

  const told = { orders: [], admitted: [], posts: [], liked: [], comments: [], uploads: [] };
  let turns = 0;
  const nextGuest = () => guests[turns++ % GUESTS];
  /** Sent again under the same key until it is answered, as the app does. */
  let unanswered;

  async function buyAndEnter() {
    const guest = nextGuest();
    const order = await pay(guest, await orderTickets(guest, event, 2));
    told.orders.push({ guest, order });
    const { code } = order.tickets[0];
    expect((await scan(organiser, event, code)).result).toBe('admitted');
    told.admitted.push(code);
  }

  async function postAndReact() {
    unanswered ??= { author: nextGuest(), key: randomUUID() };
    const { author, key } = unanswered;
    const body = { text: key, ...SAN_FRANCISCO };
    const post = await author.api.createPost({ body, idempotencyKey: key });
    unanswered = undefined;
    told.posts.push(post);
    const fan = nextGuest();
    await fan.api.likePost({ params: { id: post.id } });
    told.liked.push({ fan, post });
    told.comments.push(await addComment(fan, post));
  }

  const upload = async () => void told.uploads.push(await uploadPhoto(nextGuest()));

  return {
    organiser,
    guests,
    kinds: [buyAndEnter, postAndReact, upload],
    /** How many answers the slowest kind has had. */
    rounds: () => Math.min(told.admitted.length, told.comments.length, told.uploads.length),

    async expectNothingLost() {
      for (const { guest, order } of told.orders) {
        const { status, tickets } = await guest.api.getOrder({ params: { id: order.id } });
        expect([status, tickets.map(({ code }) => code)]).toEqual([
          'paid',
          order.tickets.map(({ code }) => code),
        ]);
      }
      for (const code of told.admitted) {
        expect((await scan(organiser, event, code)).result).toBe('already_used');
      }
      const commentIds = [];
      for (const { id } of told.posts) {
        const { items } = await organiser.api.listComments({ params: { id } });
        commentIds.push(...items.map((comment) => comment.id));
      }
      expect(commentIds).toEqual(expect.arrayContaining(told.comments.map(({ id }) => id)));
      for (const { fan, post } of told.liked) {
        expect((await fan.api.getPost({ params: { id: post.id } })).viewer.liked).toBe(true);
      }
      for (const { url, displayUrl, thumbUrl } of told.uploads) {
        for (const link of [url, displayUrl, thumbUrl]) {
          expect((await fileFrom(currentServer(), link)).subarray(-2).toString('hex')).toBe('ffd9');
        }
      }
    },
  };
}

const DRIFTS = sql`
  select 'likes' as adrift from posts p where like_count <> (select count(*) from likes where post_id = p.id)
  union all select 'comments' from posts p
    where comment_count <> (select count(*) from comments where post_id = p.id)
  union all select 'a retried post' from posts group by text having count(*) > 1
  union all select 'sold' from ticket_types t
    where sold <> (select count(*) from tickets where ticket_type_id = t.id and status <> 'void')
  union all select 'held' from ticket_types t
    where held <> (select 2 * count(*) from orders where status = 'pending')
  union all select 'tickets of an order' from orders o
    where (select count(*) from tickets where order_id = o.id) <> case status when 'paid' then 2 else 0 end
  union all select 'receipt' from orders o
    where status = 'paid' and not exists (select from receipts where order_id = o.id)
  union all select 'admissions' from tickets t
    where (select count(*) from scan_logs where ticket_id = t.id and result = 'admitted')
      <> (status = 'used')::int`;

export async function expectNoCountAdrift(store) {
  expect(await selectRows(store.db, DRIFTS).finally(() => store.close())).toEqual([]);
}
