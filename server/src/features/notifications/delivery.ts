import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { eq, lt, not, sql } from 'drizzle-orm';
import PQueue from 'p-queue';
import { before, DAY } from '../../core/clock';
import type { Context } from '../../core/context';
import { announcements } from '../../core/database/schema';
import { onlyRow, selectRows } from '../../core/database/statement';
import type { Runtime } from '../../core/feature';
import { announcementVisible } from '../../rules/visibility/notifications';
import { ANNOUNCEMENT_CHANNEL } from './announce';
import { contentColumns, excerpt } from './contents';
import { kinds, type Announcement } from './kinds';

const KEPT_DAYS = 90;

/** Small, because the embedded database serves nobody else while it runs a statement. */
const BATCH = 500;

/** Lets the request that caused an announcement be answered first. */
const HEAD_START_MS = 50;

async function audienceOf({ db }: Context, announcement: Announcement): Promise<string[]> {
  const { ids } = onlyRow(
    await selectRows<{ ids: string | null }>(
      db,
      sql`select string_agg(id::text, ',' order by id) as ids
        from (${kinds[announcement.kind].audience(announcement)}) audience (id)`,
    ),
  );
  return ids?.split(',') ?? [];
}

/**
 * Adds the announcement to these people's lists, and gives the devices of those to whom it is new.
 * So a restart or a second server repeats no push, and needs no lock.
 */
async function addToLists({ db, now }: Context, { seq, kind }: Announcement, userIds: string[]) {
  const devices = await selectRows<{ token: string }>(
    db,
    sql`with told as (
        insert into notifications (user_id, seq)
        select users.id, announcements.seq from users, announcements
        where announcements.seq = ${seq} and users.id = any (${`{${userIds.join()}}`}::uuid[])
          and users.status = 'active' and users.id is distinct from announcements.actor_id
          and ${kinds[kind].topic ?? ''} <> all (users.muted_topics)
          and ${announcementVisible(sql`users.id`, now)}
        order by users.id for key share
        on conflict do nothing returning user_id)
      select token from told join sessions using (user_id)
      join push_devices on push_devices.session_id = sessions.id`,
  );
  return devices.map(({ token }) => token);
}

export async function deliverWaiting(ctx: Context, isStopping = () => false): Promise<void> {
  const { db, ports, log } = ctx;
  while (!isStopping()) {
    const [next] = await db
      .select({ announcement: announcements, ...contentColumns })
      .from(announcements)
      .where(not(announcements.delivered))
      .orderBy(announcements.seq)
      .limit(1);
    if (!next) return;
    const { announcement, from, subject } = next;
    const { seq, kind } = announcement;
    const { pushText, path } = kinds[kind];
    const message = {
      title: from.name,
      text: pushText(excerpt(subject)),
      path: path(announcement),
    };

    const audience = await audienceOf(ctx, announcement);
    for (let start = 0; start < audience.length; start += BATCH) {
      await nextTurn();
      if (isStopping()) return;
      const tokens = await addToLists(ctx, announcement, audience.slice(start, start + BATCH));
      if (!tokens.length) continue;
      // Not tried again: the message still stands in the list.
      await ports.push
        .send(tokens, message)
        .catch(() => log.error({ kind }, 'A push could not be sent'));
    }
    await db.update(announcements).set({ delivered: true }).where(eq(announcements.seq, seq));
  }
}

/** Delivers as soon as an announcement commits. The sweep takes whatever a restart interrupts. */
export async function deliverInBackground({ app, store, context }: Runtime): Promise<void> {
  const queue = new PQueue({ concurrency: 1 });
  let stopping = false;
  async function deliver() {
    await pause(HEAD_START_MS);
    await deliverWaiting(context(), () => stopping);
  }
  function wake() {
    if (stopping || queue.size > 0) return;
    queue
      .add(deliver)
      .catch((err: unknown) => app.log.error({ err }, 'Notifications could not be delivered'));
  }
  app.addHook('onClose', async () => {
    stopping = true;
    await queue.onIdle();
  });
  await store.listen(ANNOUNCEMENT_CHANNEL, { onMessage: wake, onResume: wake });
}

export const sweepAnnouncements = ({ db, now }: Context) =>
  db.delete(announcements).where(lt(announcements.createdAt, before(now, KEPT_DAYS * DAY)));
