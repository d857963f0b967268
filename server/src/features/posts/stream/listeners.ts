import type { Writable } from 'node:stream';
import type { FeedFilter } from '@nightlife/contract';

export interface Listener {
  viewerId: string;
  sessionId: string;
  filter: FeedFilter;
  cells: number[];
  output: Writable;
}

export interface FeedEvent {
  type: 'post' | 'removed';
  id: string;
  seq: number;
}

/** Beyond what the network itself holds. A reader this far behind has stopped reading. */
export const MAX_UNREAD_BYTES = 64 * 1024;

export const MAX_STREAMS_PER_ACCOUNT = 8;

export const frameOf = ({ type, id, seq }: FeedEvent) =>
  `id: ${seq}\nevent: ${type}\ndata: {"id":"${id}"}\n\n`;

/** A named event, because react-native-sse reports no comments. */
export const PING_FRAME = 'event: ping\ndata: {}\n\n';

/** The streams that are open on this server. */
export class Listeners {
  private readonly byViewer = new Map<string, Listener[]>();

  add(listener: Listener): void {
    const own = [...this.of(listener.viewerId), listener];
    this.byViewer.set(listener.viewerId, own);
    listener.output.once('close', () => this.forget(listener));
    own.slice(0, -MAX_STREAMS_PER_ACCOUNT).forEach((oldest) => this.end(oldest));
  }

  of(viewerId: string): Listener[] {
    return this.byViewer.get(viewerId) ?? [];
  }

  all(): Listener[] {
    return [...this.byViewer.values()].flat();
  }

  send(listener: Listener, frame: string): void {
    const { output } = listener;
    if (!output.writable || output.writableEnded) return;
    if (output.writableLength > MAX_UNREAD_BYTES) this.end(listener);
    else output.write(frame);
  }

  end(listener: Listener): void {
    this.forget(listener);
    // A polite end waits for the reader, which would hold the connection for ever.
    if (listener.output.writableLength > 0) listener.output.destroy();
    else listener.output.end();
  }

  endAll(): void {
    this.all().forEach((listener) => this.end(listener));
  }

  private forget(listener: Listener): void {
    const rest = this.of(listener.viewerId).filter((each) => each !== listener);
    if (rest.length) this.byViewer.set(listener.viewerId, rest);
    else this.byViewer.delete(listener.viewerId);
  }
}
