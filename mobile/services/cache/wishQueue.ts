export interface Wish<Value> {
  /** What is being set, such as `like:<post id>`; wishes with one key share one queue. */
  key: string;
  /** The value on screen now. */
  current: Value;
  wanted: Value;
  /** Shows a value. It is called again with the final one, so it must be safe to repeat. */
  show: (value: Value) => void;
  send: (value: Value) => Promise<unknown>;
}

const latestWishes = new Map<string, unknown>();

/**
 * Shows a change at once and sends it, one request at a time for each key. Whatever was wanted last
 * while a request was out goes next. On failure it shows what the server last accepted and rethrows.
 * Only the call that started the queue waits for it; it answers true.
 */
export async function queueWish<Value>({ key, current, wanted, show, send }: Wish<Value>) {
  const alreadySending = latestWishes.has(key);
  latestWishes.set(key, wanted);
  show(wanted);
  if (alreadySending) return false;

  let accepted = current;
  try {
    while (latestWishes.get(key) !== accepted) {
      const next = latestWishes.get(key) as Value;
      await send(next);
      accepted = next;
    }
    return true;
  } finally {
    latestWishes.delete(key);
    show(accepted);
  }
}
