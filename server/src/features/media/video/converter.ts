import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { HOUR, SECOND } from '../../../core/clock';
import type { Context } from '../../../core/context';
import type { Runtime } from '../../../core/feature';
import { Refusal } from '../../../core/refusal';
import { SOURCE, storageKey } from '../prepared';
import { damagedFile, isDiskFault, storageFault } from '../refusals';
import { inScratchFolder } from '../scratch';
import { runInWorker } from '../workerProcess';
import { claimConversion, endConversion, handBack, LEASE, renewLease, type Claim } from './leases';
import type { VideoJob } from './video.worker';

const LOOK_FOR_WORK_EVERY = 10 * SECOND;
/** A video that takes its server or worker down this often is given up on. */
const MOST_TRIES = 5;

function convert(ctx: Context, { fileKey }: Claim, signal: AbortSignal): Promise<void> {
  const { storage } = ctx.ports;
  const refuse = (error: unknown) =>
    Promise.reject(signal.aborted ? error : storageFault(ctx, error));
  return inScratchFolder(ctx, async (folder) => {
    const source = await storage.read(storageKey(fileKey, SOURCE)).catch(refuse);
    if (!source) throw damagedFile();
    await pipeline(source.body, createWriteStream(join(folder, SOURCE)), { signal }).catch(refuse);
    const job: VideoJob = { task: 'convert', folder };
    await runInWorker('video', job, { timeoutMs: HOUR, signal });
    await storage.write(storageKey(fileKey, 'video.mp4'), join(folder, 'video.mp4')).catch(refuse);
  });
}

/**
 * Converts waiting videos, one at a time on each server. The queue is the `media` table and the
 * source is in storage, so any server can take over from one that has stopped.
 */
export function startConverter({ app, context }: Runtime): { wake(): void } {
  const closing = new AbortController();
  let working = Promise.resolve();
  let isQueued = false;
  let poll: NodeJS.Timeout | undefined;

  async function work(claim: Claim): Promise<void> {
    if (claim.conversionTries > MOST_TRIES) return endConversion(context(), claim, 'failed');
    const lost = new AbortController();
    const signal = AbortSignal.any([closing.signal, lost.signal]);
    const renew = async () => (await renewLease(context(), claim)) || lost.abort();
    const heartbeat = setInterval(() => void renew().catch(logFault), LEASE / 4);
    try {
      await convert(context(), claim, signal).finally(() => clearInterval(heartbeat));
    } catch (error) {
      if (signal.aborted) return handBack(context(), claim, 0);
      const isOutage = error instanceof Refusal ? error.status === 503 : isDiskFault(error);
      if (isOutage) return handBack(context(), claim, LEASE);
      if (error instanceof Refusal) return endConversion(context(), claim, 'failed');
      throw error;
    }
    return endConversion(context(), claim, 'ready');
  }

  async function drain(): Promise<void> {
    isQueued = false;
    while (!closing.signal.aborted) {
      const claim = await claimConversion(context());
      if (!claim) return;
      await work(claim).catch(logFault);
    }
  }

  function logFault(err: unknown): void {
    app.log.error({ err }, 'A video conversion was interrupted, and will be tried again');
  }

  function wake(): void {
    if (!isQueued) working = working.then(drain).catch(logFault);
    isQueued = true;
  }

  app.addHook('onListen', async () => {
    poll = setInterval(wake, LOOK_FOR_WORK_EVERY).unref();
    wake();
  });
  app.addHook('onClose', async () => {
    clearInterval(poll);
    closing.abort();
    await working;
  });
  return { wake };
}
