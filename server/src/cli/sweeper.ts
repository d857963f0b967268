import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE } from '../core/clock';
import type { Runtime } from '../core/feature';

/** Runs due work now and then once a minute, never overlapping. Gives the way to stop. */
export function startSweeping(runtime: Runtime): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const finished = (async () => {
    while (!signal.aborted) {
      await runtime.runSweeps().catch((err: unknown) => {
        runtime.app.log.error({ err }, 'Due work failed and will be tried again');
      });
      await pause(MINUTE, undefined, { signal }).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return finished;
  };
}
