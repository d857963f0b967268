import { eq, lt, not, sql } from 'drizzle-orm';
import PQueue from 'p-queue';
import { before, DAY } from '../../core/clock';
import { inTransaction, type Context } from '../../core/context';
import { announcements, notifications, pushDevices, sessions } from '../../core/database/schema';
import type { Runtime } from '../../core/feature';
import { announcementVisible } from '../../rules/visibility/notifications';
import { ANNOUNCEMENT_CHANNEL } from './announce';
import { contentColumns, excerpt } from './contents';
import { kinds, type Announcement } from './kinds';

const KEPT_DAYS = 90;
const PUSH_BATCH = 500;

/** Puts the oldest waiting announcement in its audience's lists. Servers take turns at the lock. */
const listNext = (ctx: Context) =>
  inTransaction(ctx, async ({ db, now }) => {
    const [next] = await db
      .select()
      .from(announcements)
      .where(not(announcements.delivered))
      .orderBy(announcements.seq)
      .limit(1)
      .for('no key update');
    if (!next) return undefined;
    const { audience, topic = '' } = kinds[next.kind];
    await db.execute(sql`
      insert into notifications (user_id, seq)
      select users.id, announcements.seq from users, announcements
      where announcements.seq = ${next.seq} and users.id in (${audience(next)})
        and users.status = 'active' and users.id is distinct from announcements.actor_id
        and ${topic} <> all (users.muted_topics) and ${announcementVisible(sql`users.id`, now)}`);
    await db.update(announcements).set({ delivered: true }).where(eq(announcements.seq, next.seq));
    return next;
  });

/** At most once: a push that is lost still stands in the list, and a repeat would only annoy. */
async function push({ db, ports }: Context, announcement: Announcement) {
  const { seq, kind } = announcement;
  const [contents] = await db
    .select(contentColumns)
    .from(announcements)
    .where(eq(announcements.seq, seq));
  if (!contents) return;
  const message = {
    title: contents.from.name,
    text: kinds[kind].pushText(excerpt(contents.subject)),
    path: kinds[kind].path(announcement),
  };
  const devices = await db
    .select({ token: pushDevices.token })
    .from(notifications)
    .innerJoin(sessions, eq(sessions.userId, notifications.userId))
    .innerJoin(pushDevices, eq(pushDevices.sessionId, sessions.id))
    .where(eq(notifications.seq, seq));
  for (let start = 0; start < devices.length; start += PUSH_BATCH) {
    const tokens = devices.slice(start, start + PUSH_BATCH).map(({ token }) => token);
    await ports.push.send(tokens, message);
  }
}

export async function deliverWaiting(ctx: Context, isStopping = () => false): Promise<void> {
  while (!isStopping()) {
    const next = await listNext(ctx);
    if (!next) return;
    await push(ctx, next).catch(() =>
      ctx.log.error({ kind: next.kind }, 'A push could not be sent'),
    );
  }
}

/** Delivers as soon as an announcement commits. The sweep takes whatever a restart interrupts. */
export async function deliverInBackground({ app, store, context }: Runtime): Promise<void> {
  const queue = new PQueue({ concurrency: 1 });
  let stopping = false;
  function wake() {
    if (stopping || queue.size > 0) return;
    queue
      .add(() => deliverWaiting(context(), () => stopping))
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
