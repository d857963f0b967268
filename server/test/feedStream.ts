import { get } from 'node:http';
import { endpoints, urlOf } from '@nightlife/contract';

/** Reads an account's feed stream over a real socket. Resolves once it has caught up. */
export function openStream(origin, account, query = {}, headers = {}) {
  const url = origin + urlOf(endpoints.streamFeed, { query });
  const options = {
    agent: false,
    headers: { authorization: `Bearer ${account.token}`, ...headers },
  };
  const events = [];
  return new Promise<{ events; ended: Promise<void>; close(): void }>((resolve, reject) => {
    const request = get(url, options, (response) => {
      if (response.statusCode !== 200) reject(new Error(`The stream got ${response.statusCode}`));
      const ended = new Promise<void>((done) => response.once('close', done));
      let unread = '';
      response.on('data', (chunk) => {
        const frames = (unread + String(chunk)).split('\n\n');
        unread = frames.pop() ?? '';
        for (const frame of frames) {
          const [, seq, type, data] = /^id: (\d+)\nevent: (\w+)\ndata: (.*)$/.exec(frame) ?? [];
          if (data) events.push({ type, seq, ...JSON.parse(data), heardAt: performance.now() });
          else resolve({ events, ended, close: () => request.destroy() });
        }
      });
    }).on('error', reject);
  });
}
