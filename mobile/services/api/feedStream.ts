import { endpoints, STREAM_PING_MS, urlOf, type Sent } from '@nightlife/contract';
import EventSource from 'react-native-sse';
import { apiUrl } from '@/constants/config';
import { authHeaders } from '@/services/session/token';
import { api } from './index';

export interface FeedListener {
  onPost: (id: string) => void;
  onRemoved: (id: string) => void;
  onHealth: (isUp: boolean) => void;
}

type EventName = 'post' | 'removed' | 'ping';

const SILENCE_MS = 2.5 * STREAM_PING_MS;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** The library keeps a whole response in memory, so a long one is exchanged for a new one. */
const EVENTS_PER_CONNECTION = 2000;

/** The library reports no clean end, and reopens with no backoff. This takes that as the signal. */
class SingleConnection extends EventSource<EventName> {
  onEnd?: () => void;
  private used = false;

  override open() {
    if (this.used) return this.onEnd?.();
    this.used = true;
    super.open();
  }
}

/** Listens until the returned function is called, resuming after a drop from the last event heard. */
export function listenToFeed(
  query: NonNullable<Sent<typeof endpoints.streamFeed>['query']>,
  listener: FeedListener,
): () => void {
  let { since } = query;
  let failures = 0;
  let source: SingleConnection | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hangUp() {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
    // After an error the library schedules its own retry, even once closed.
    if (source) source.onEnd = undefined;
  }

  function schedule(task: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(task, delayMs);
  }

  function retry() {
    hangUp();
    listener.onHealth(false);
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    schedule(connect, longest * (0.5 + Math.random() / 2));
  }

  function connect() {
    hangUp();
    let heard = 0;
    const url = apiUrl + urlOf(endpoints.streamFeed, { query: { ...query, since } });
    const options = { headers: authHeaders(), timeoutBeforeConnection: 0, pollingInterval: 1 };
    source = new SingleConnection(url, { ...options, lineEndingCharacter: '\n' });
    source.onEnd = retry;
    schedule(retry, SILENCE_MS);
    source.addEventListener('error', (event) => {
      // An ordinary call meets the same refusal, and signs out as any other would.
      if ('xhrStatus' in event && event.xhrStatus === 401) api.getMe().catch(() => undefined);
      retry();
    });
    for (const name of ['post', 'removed', 'ping'] as const) {
      source.addEventListener(name, ({ data, lastEventId }) => {
        failures = 0;
        listener.onHealth(true);
        if (++heard < EVENTS_PER_CONNECTION) schedule(retry, SILENCE_MS);
        else schedule(connect, 0);
        if (name === 'ping') return;
        since = Number(lastEventId);
        const { id } = JSON.parse(data ?? '') as { id: string };
        listener[name === 'post' ? 'onPost' : 'onRemoved'](id);
      });
    }
  }

  connect();
  return hangUp;
}
