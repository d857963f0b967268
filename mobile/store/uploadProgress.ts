// Apart from the store, which is written to disk whenever it changes.
let sending: Readonly<Record<string, number>> = {};
const listeners = new Set<() => void>();

/** How far each file that is being sent has come, from 0 to 1, by its job's id. */
export const uploadProgress = {
  read: () => sending,
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  set(id: string, progress: number | undefined) {
    const others = Object.entries(sending).filter(([each]) => each !== id);
    sending = Object.fromEntries(progress === undefined ? others : [...others, [id, progress]]);
    listeners.forEach((listener) => listener());
  },
};
