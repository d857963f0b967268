import { openAsBlob } from 'node:fs';
import { basename } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Client, ErrorCode } from '@nightlife/contract';
import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { SECOND } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import { fingerprint, type Shot } from './folder';

export type Outcome = { name: string } & (
  { result: 'added' | 'present' | 'removed' } | { result: 'failed'; reason: string }
);

export interface Delivery {
  api: Client;
  eventId: string;
  credit?: string;
  parallel: number;
  /** The first pause before a call is tried again; each later one is twice the last. */
  retryMs?: number;
  onOutcome?(outcome: Outcome): void;
  onWait?(seconds: number): void;
}

const RETRIES = 6;

/** After one of these, no later file can fare better. */
const FINAL_CODES: ErrorCode[] = [
  'not_signed_in',
  'not_allowed',
  'gallery_cancelled',
  'gallery_full',
];

const isTransient = (error: Error) =>
  !(error instanceof Refusal) || error.status >= 500 || error.status === 429;

function persistently<Reply>(delivery: Delivery, call: () => Promise<Reply>): Promise<Reply> {
  return pRetry(call, {
    retries: RETRIES,
    minTimeout: delivery.retryMs ?? SECOND,
    shouldRetry: ({ error }) => isTransient(error),
    shouldConsumeRetry: ({ error }) => !(error instanceof Refusal && error.status === 429),
    async onFailedAttempt({ error }) {
      const seconds = error instanceof Refusal && error.details?.retryAfterSeconds;
      if (!seconds) return;
      delivery.onWait?.(seconds);
      await sleep(seconds * SECOND);
    },
  });
}

async function send(delivery: Delivery, shot: Shot): Promise<'added' | 'present' | 'removed'> {
  const { api, eventId, credit } = delivery;
  const params = { id: eventId };
  const hashes = [await fingerprint(shot)];
  const known = await persistently(delivery, () =>
    api.findGalleryFiles({ params, body: { hashes } }),
  );
  if (known.present.length) return 'present';
  if (known.removed.length) return 'removed';

  const form = new FormData();
  form.append('file', await openAsBlob(shot.path), basename(shot.path));
  const { id: mediaId } = await persistently(delivery, () => api.uploadMedia({ body: form }));
  const item = await persistently(delivery, () =>
    api.addGalleryItem({ params, body: { mediaId, credit } }),
  );
  return item.duplicate ? 'present' : 'added';
}

export function reasonFor(error: unknown): string {
  const unanswered = error instanceof TypeError || error instanceof DOMException;
  return unanswered || !(error instanceof Error) ? 'The server did not answer.' : error.message;
}

/** Adds each file that the gallery lacks, and gives what became of every one, in their order. */
export function deliver(delivery: Delivery, shots: Shot[]): Promise<Outcome[]> {
  let finalRefusal: Refusal | undefined;

  async function outcomeOf(shot: Shot): Promise<Outcome> {
    try {
      if (finalRefusal) throw finalRefusal;
      return { name: shot.name, result: await send(delivery, shot) };
    } catch (error) {
      if (error instanceof Refusal && FINAL_CODES.includes(error.code)) {
        finalRefusal = error;
      }
      return { name: shot.name, result: 'failed', reason: reasonFor(error) };
    }
  }

  return new PQueue({ concurrency: delivery.parallel }).addAll(
    shots.map((shot) => async () => {
      const outcome = await outcomeOf(shot);
      delivery.onOutcome?.(outcome);
      return outcome;
    }),
  );
}
