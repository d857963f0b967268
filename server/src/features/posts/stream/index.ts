import type { OutgoingHttpHeaders } from 'node:http';
import { endpoints, STREAM_PING_MS } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { holds } from '../../../core/database/statement';
import type { Runtime } from '../../../core/feature';
import { areaOf } from '../../../core/geo';
import { route, type Route } from '../../../core/http/route';
import { LIVE_CHANNEL, type LiveMessage } from '../../../core/live';
import { cellsOf } from '../cells';
import { audienceOf, missedBy } from './audience';
import { frameOf, Listeners, PING_FRAME } from './listeners';

function openEventStream(reply: FastifyReply) {
  reply.hijack();
  return reply.raw.writeHead(200, {
    ...(reply.getHeaders() as OutgoingHttpHeaders),
    'content-type': 'text/event-stream',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
    connection: 'close',
  });
}

const lastEventIdOf = (header: unknown) =>
  typeof header === 'string' && /^\d{1,15}$/.test(header) ? Number(header) : undefined;

/** Relays the database's notifications, from whichever server, to the streams open on this one. */
export async function startStreams({ app, store, context }: Runtime): Promise<Route[]> {
  const listeners = new Listeners();

  async function relay(message: LiveMessage) {
    if (message.type === 'sessions_ended') {
      const ended = listeners.all().filter((it) => message.sessionIds.includes(it.sessionId));
      return ended.forEach((listener) => listeners.end(listener));
    }
    const frame = frameOf(message);
    for (const listener of await audienceOf(context(), listeners, message)) {
      listeners.send(listener, frame);
    }
  }

  // One at a time, so that a removal never overtakes its post. Whenever a message may have been
  // lost the streams are ended: their readers come back and catch up.
  let relaying = Promise.resolve();
  await store.listen(LIVE_CHANNEL, {
    onMessage(payload) {
      relaying = relaying
        .then(() => relay(JSON.parse(payload) as LiveMessage))
        .catch((err: unknown) => {
          app.log.error({ err }, 'A live message could not be relayed');
          listeners.endAll();
        });
    },
    onResume: () => listeners.endAll(),
  });

  const pinging = setInterval(() => {
    for (const listener of listeners.all()) listeners.send(listener, PING_FRAME);
  }, STREAM_PING_MS).unref();

  app.addHook('preClose', async () => {
    clearInterval(pinging);
    listeners.endAll();
    await relaying;
  });

  return [
    route(endpoints.streamFeed, async (ctx, { query }, { request, reply }) => {
      const { id: viewerId, sessionId } = ctx.viewer;
      const cells = cellsOf(areaOf(query));
      const since = lastEventIdOf(request.headers['last-event-id']) ?? query.since;
      const output = openEventStream(reply);
      if (output.destroyed) return;
      const listener = { viewerId, sessionId, filter: query.filter, cells, output };
      listeners.add(listener);
      try {
        // The sign-in may have ended between its check and now, with nobody listening yet.
        const signedIn = sql`exists (select from sessions where id = ${sessionId})`;
        if (!(await holds(ctx.db, signedIn))) return listeners.end(listener);
        const missed = since === undefined ? [] : await missedBy(ctx, listener, since);
        listeners.send(listener, missed.map(frameOf).join('') + PING_FRAME);
      } catch (err) {
        ctx.log.error({ err }, 'A stream could not catch up');
        listeners.end(listener);
      }
    }),
  ];
}
