import { onlineManager } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { refreshGallery } from '@/services/cache/galleries';
import { dropPick } from '@/services/device/keptPicks';
import { describeUploads } from '@/services/galleryWords';
import { showToast } from '@/services/overlays';
import { store } from './index';
import { deliver, failureOf } from './uploadJobs';
import { uploadProgress } from './uploadProgress';
import { tallyOf, uploadActions, type UploadFailure, type UploadJob } from './uploads';

const PARALLEL = 3;
const RETRY_EVERY_MS = 30_000;
const REFRESH_EVERY_FILES = 25;
const AWAKE_TAG = 'gallery-uploads';

/** Without a rest, a dead connection would fail hundreds of files in a moment. */
const REST_AFTER_FAULT_MS = 1000;

function restAfter({ transient, details }: UploadFailure): number {
  if (details?.retryAfterSeconds) return details.retryAfterSeconds * 1000;
  return transient ? REST_AFTER_FAULT_MS : 0;
}

function reportProgress(eventId: string) {
  const tally = tallyOf(store.getState().uploads, eventId);
  if (!tally.waiting) showToast(describeUploads(tally));
  if (!tally.waiting || tally.waiting % REFRESH_EVERY_FILES === 0) void refreshGallery(eventId);
}

/** Works through the stored jobs, whichever screen is open. Gives the function that stops it. */
export function runUploadQueue(): () => void {
  const running = new Map<string, AbortController>();
  let rest: ReturnType<typeof setTimeout> | undefined;
  let awake = false;
  let stopped = false;

  function restFor(ms: number) {
    if (!ms) return;
    clearTimeout(rest);
    rest = setTimeout(() => {
      rest = undefined;
      advance();
    }, ms);
  }

  function keepAwake(wanted: boolean) {
    if (wanted === awake) return;
    awake = wanted;
    // A browser may refuse, and the uploads go on regardless.
    (wanted ? activateKeepAwakeAsync : deactivateKeepAwake)(AWAKE_TAG).catch(() => undefined);
  }

  async function run(job: UploadJob, signal: AbortSignal) {
    const { id } = job;
    uploadProgress.set(id, 0);
    const outcome = await deliver(job, signal).catch(failureOf);
    uploadProgress.set(id, undefined);
    running.delete(id);
    if ('duplicate' in outcome) {
      store.dispatch(uploadActions.finished({ id, duplicate: outcome.duplicate }));
      dropPick(id);
    } else if (signal.aborted) {
      return advance();
    } else {
      restFor(restAfter(outcome));
      store.dispatch(uploadActions.failed({ id, failure: outcome }));
    }
    if (!stopped) reportProgress(job.eventId);
  }

  function advance() {
    const { jobs, paused } = store.getState().uploads;
    const due = stopped || paused ? [] : jobs.filter((job) => !job.failure);
    for (const [id, sending] of running) {
      if (stopped || paused || !jobs.some((job) => job.id === id)) sending.abort();
    }
    keepAwake(due.length > 0);
    if (rest || !onlineManager.isOnline()) return;
    for (const job of due) {
      if (running.size >= PARALLEL) return;
      if (running.has(job.id)) continue;
      const sending = new AbortController();
      running.set(job.id, sending);
      void run(job, sending.signal);
    }
  }

  const retry = (unattended: boolean) => store.dispatch(uploadActions.retried({ unattended }));
  const timer = setInterval(() => retry(true), RETRY_EVERY_MS);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') retry(false);
  });
  const unsubscribes = [
    store.subscribe(advance),
    onlineManager.subscribe((online) => online && retry(false)),
  ];
  retry(false);

  return () => {
    stopped = true;
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    foreground.remove();
    clearInterval(timer);
    clearTimeout(rest);
    advance();
  };
}
