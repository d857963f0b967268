import { api, ApiError, hasCode, newIdempotencyKey } from '@/services/api';
import { uploadFile, waitUntilConverted } from '@/services/api/upload';
import { dropPick, keepPick, uriOfPick } from '@/services/device/keptPicks';
import { checkPickedFile, type PickedFile } from '@/utils/mediaLimits';
import { store } from './index';
import { uploadProgress } from './uploadProgress';
import { uploadActions, type UploadFailure, type UploadJob } from './uploads';

class PickLost extends Error {}

async function admit(id: string, file: PickedFile): Promise<UploadFailure | undefined> {
  const broken = checkPickedFile(file);
  if (broken) return { code: broken.code, details: { limit: broken.limit }, transient: false };
  return keepPick(id, file.uri).then(
    () => undefined,
    () => ({ code: 'notKept', transient: false }),
  );
}

/** Each file joins the queue as soon as its copy is safe, so sending starts with the first. */
export async function queueUploads(eventId: string, files: PickedFile[], credit: string) {
  if (files.length) store.dispatch(uploadActions.picked(eventId));
  const { session } = store.getState();
  for (const file of files) {
    const id = newIdempotencyKey();
    const failure = await admit(id, file);
    // Signing out meanwhile must not leave these files to whoever signs in next.
    if (store.getState().session !== session) return dropPick(id);
    const { name, mimeType, kind } = file;
    store.dispatch(
      uploadActions.queued({ id, eventId, name, mimeType, kind, credit, failure, failures: 0 }),
    );
  }
}

export function discardUploads(ids: string[]): void {
  store.dispatch(uploadActions.discarded(ids));
  ids.forEach(dropPick);
}

async function sendFile({ id, name, mimeType }: UploadJob, signal: AbortSignal) {
  const uri = uriOfPick(id);
  if (!uri) throw new PickLost();
  const onProgress = (progress: number) => uploadProgress.set(id, progress);
  const upload = await uploadFile({ uri, name, mimeType }, { onProgress, signal });
  store.dispatch(uploadActions.stored({ id, mediaId: upload.id }));
  return upload.id;
}

/** Sends the file unless the server already holds it, and adds it to its gallery. */
export async function deliver(
  job: UploadJob,
  signal: AbortSignal,
): Promise<{ duplicate: boolean }> {
  const mediaId = job.mediaId ?? (await sendFile(job, signal));
  try {
    const body = { mediaId, credit: job.credit };
    const item = await api.addGalleryItem({ params: { id: job.eventId }, body, signal });
    if (!item.duplicate) await waitUntilConverted({ ...item, id: mediaId }, signal);
    return item;
  } catch (error) {
    // An upload from an earlier try may since have been swept, or dropped as a duplicate.
    if (!job.mediaId || !hasCode(error, 'invalid_input')) throw error;
    return deliver({ ...job, mediaId: undefined }, signal);
  }
}

export function failureOf(error: unknown): UploadFailure {
  if (error instanceof PickLost) return { code: 'lost', transient: false };
  if (!(error instanceof ApiError)) return { code: 'network', transient: true };
  const { code, details } = error;
  // A bad reply is what a hotel's or club's Wi-Fi gives before its terms are accepted.
  const transient = error.isTransient || error.status === 429 || code === 'bad_reply';
  return { code, details, transient };
}
