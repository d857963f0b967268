import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import type { Media } from '@nightlife/contract';
import type { FastifyRequest } from 'fastify';
import { after, DAY, MINUTE } from '../../core/clock';
import { inTransaction, type ViewerContext } from '../../core/context';
import { media } from '../../core/database/schema';
import { onlyRow } from '../../core/database/statement';
import { Refusal } from '../../core/refusal';
import { mediaView } from '../../views/media';
import { checkAllowance, spendAllowance } from './allowance';
import { isCutShort } from './cutShort';
import type { Lanes } from './lanes';
import { preparePhoto } from './photo/preparePhoto';
import { SOURCE, storageKey, type Prepared } from './prepared';
import { receiveFile, type ReceivedFile } from './receive';
import { damagedFile, isDiskFault, storageFault } from './refusals';
import { UNATTACHED_LIFETIME } from './release';
import { cancelRemoval, removeScheduled, scheduleRemoval } from './removals';
import { inScratchFolder } from './scratch';
import type { VideoJob } from './video/video.worker';
import { runInWorker } from './workerProcess';

async function prepare(file: ReceivedFile, folder: string, lanes: Lanes): Promise<Prepared> {
  if (await isCutShort(file.path, file.bytes)) throw damagedFile();
  if (file.format !== 'video') return preparePhoto(file, folder, lanes);
  const job: VideoJob = { task: 'prepare', folder };
  return lanes.videos(() => runInWorker('video', job, { timeoutMs: 3 * MINUTE }));
}

/**
 * The files are scheduled for removal before they are written, and the transaction that records
 * the upload calls that off. So no fault or crash in between leaves a file behind for good.
 */
async function store(ctx: ViewerContext, file: ReceivedFile, folder: string, prepared: Prepared) {
  const { files, ...facts } = prepared;
  const fileKey = randomBytes(16).toString('hex');
  const keys = files.map((name) => storageKey(fileKey, name));
  await scheduleRemoval(ctx, keys, after(ctx.now, DAY));

  async function discard(reason: unknown): Promise<never> {
    await scheduleRemoval(ctx, keys, ctx.now);
    await removeScheduled(ctx, keys);
    throw reason;
  }

  const writes = await Promise.allSettled(
    files.map((name) => ctx.ports.storage.write(storageKey(fileKey, name), join(folder, name))),
  );
  const failure = writes.find((write) => write.status === 'rejected');
  if (failure) await discard(storageFault(ctx, failure.reason));

  return inTransaction(ctx, async (tx) => {
    await spendAllowance(tx, file.bytes);
    if (!(await cancelRemoval(tx, keys))) throw storageFault(tx, new Error('The files were swept'));
    const row = {
      ...facts,
      fileKey,
      uploaderId: tx.viewer.id,
      contentHash: file.contentHash,
      createdAt: tx.now,
      useCheckAt: after(tx.now, UNATTACHED_LIFETIME),
    };
    return onlyRow(await tx.db.insert(media).values(row).returning());
    // After any other fault the commit may have gone through, so the schedule is left to decide.
  }).catch((error: unknown) => (error instanceof Refusal ? discard(error) : Promise.reject(error)));
}

export function uploadMedia(
  ctx: ViewerContext,
  request: FastifyRequest,
  lanes: Lanes,
): Promise<Media> {
  return lanes.ofAccount(ctx.viewer.id)(async () => {
    await checkAllowance(ctx, 1);
    const stored = await inScratchFolder(ctx, async (folder) => {
      const file = await receiveFile(request, join(folder, SOURCE));
      return store(ctx, file, folder, await prepare(file, folder, lanes));
    }).catch((error: unknown) =>
      Promise.reject(isDiskFault(error) ? storageFault(ctx, error) : error),
    );
    return mediaView(ctx.origin, stored);
  });
}
