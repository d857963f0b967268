import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredBytes {
  body: Readable;
  length: number;
}

/** Where files live. A key is `FOLDER/NAME`. An absent file is null; any fault rejects. */
export interface Storage {
  /** Stores a copy of a local file, whole or not at all, and durably by the time it resolves. */
  write(key: string, localPath: string): Promise<void>;
  read(key: string, range?: ByteRange): Promise<StoredBytes | null>;
  sizeOf(key: string): Promise<number | null>;
  /** Removing what is absent succeeds. */
  remove(key: string): Promise<void>;
  /** Every key, in no stated order. */
  list(): AsyncIterable<string>;
}
