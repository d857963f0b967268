import { endpoints, type Media } from '@nightlife/contract';
import { fileForm, type LocalFile } from '@/services/device/fileForm';
import { api, ApiError } from './index';
import { transport } from './transport';

export type { LocalFile };

/** A slow upload may take as long as it needs; only one that has stopped moving is given up. */
const STALLED_AFTER_MS = 60_000;
const ANSWER_WITHIN_MS = 240_000;
const ASK_AGAIN_AFTER_MS = 1500;

export interface UploadOptions {
  /** From 0 to 1. At 1 the file has left, and the server is still working on it. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Rejects with an ApiError, or as axios does when `signal` aborts. */
export async function uploadFile(file: LocalFile, options: UploadOptions = {}): Promise<Media> {
  const { onProgress, signal } = options;
  const endpoint = endpoints.uploadMedia;
  const body = await fileForm(file);
  const sending = new AbortController();
  const abort = () => sending.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  let watchdog = setTimeout(abort, STALLED_AFTER_MS);
  let isOver = false;

  function onUploadProgress({ progress = 0 }: { progress?: number }) {
    if (isOver) return;
    clearTimeout(watchdog);
    watchdog = setTimeout(abort, progress < 1 ? STALLED_AFTER_MS : ANSWER_WITHIN_MS);
    onProgress?.(Math.min(1, progress));
  }

  try {
    const headers = { 'Content-Type': 'multipart/form-data' };
    const request = { endpoint, method: endpoint.method, url: endpoint.path, body, headers };
    const sent = transport(
      { ...request, signal: sending.signal },
      { timeout: 0, onUploadProgress },
    );
    return (await sent) as Media;
  } catch (error) {
    throw sending.signal.aborted && !signal?.aborted ? new ApiError('timeout') : error;
  } finally {
    isOver = true;
    clearTimeout(watchdog);
    signal?.removeEventListener('abort', abort);
  }
}

/** The upload once it is ready. A video that could not be converted rejects as `damaged_file`. */
export async function waitUntilConverted(upload: Media, signal?: AbortSignal): Promise<Media> {
  if (upload.status === 'failed') throw new ApiError('damaged_file', 415);
  if (upload.status === 'ready') return upload;
  await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_AFTER_MS));
  return waitUntilConverted(await api.getMedia({ params: { id: upload.id }, signal }), signal);
}
