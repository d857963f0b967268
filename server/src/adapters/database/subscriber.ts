import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import type { ChannelListener } from '../../core/database/database';

const RETRY_MS = 500;

/** LISTEN on a connection of its own, which is made again whenever it is lost. */
export function createSubscriber(connection: pg.ClientConfig) {
  const subscriptions: { channel: string; listener: ChannelListener }[] = [];
  let current: Promise<pg.Client | undefined> | undefined;
  let isClosed = false;

  const subscribe = (client: pg.Client, channel: string) =>
    client.query(`listen ${pg.escapeIdentifier(channel)}`);

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(connection);
    client.on('error', () => void client.end());
    client.on('notification', (message) => {
      for (const { channel, listener } of subscriptions) {
        if (channel === message.channel) listener.onMessage(message.payload ?? '');
      }
    });
    await client.connect();
    for (const { channel } of subscriptions) await subscribe(client, channel);
    return client.once('end', () => (current = reconnect()));
  }

  async function reconnect(): Promise<pg.Client | undefined> {
    while (!isClosed) {
      const client = await connect().catch(() => pause(RETRY_MS, undefined));
      if (!client) continue;
      for (const { listener } of subscriptions) listener.onResume();
      return client;
    }
    return undefined;
  }

  return {
    async listen(channel: string, listener: ChannelListener): Promise<void> {
      const client = await (current ??= connect());
      subscriptions.push({ channel, listener });
      if (client) await subscribe(client, channel);
    },
    async close(): Promise<void> {
      isClosed = true;
      await (await current)?.end();
    },
  };
}
