import { attachmentProblem } from '@nightlife/contract';
import { newIdempotencyKey } from '@/services/api';
import { uploadFile } from '@/services/api/upload';
import { dropPick, keepPick, uriOfPick } from '@/services/device/keptPicks';
import { errorMessage, problemMessage } from '@/services/errorMessages';
import { i18n } from '@/services/i18n';
import { ApiError } from '@/services/api/ApiError';
import { store } from '@/store';
import {
  draftChanged,
  draftDropped,
  draftFileChanged,
  emptyDraft,
  type DraftFile,
} from '@/store/drafts';
import { checkPickedFile, type PickedFile } from '@/utils/mediaLimits';

export const draftOf = (key: string) => store.getState().drafts.byKey[key] ?? emptyDraft;

// Outside React, so that an upload carries on when the composer is closed.
const running = new Map<string, { done: Promise<void>; control: AbortController }>();

async function send(key: string, file: DraftFile, signal: AbortSignal) {
  const change = (changes: Partial<DraftFile>) =>
    void store.dispatch(draftFileChanged({ key, id: file.id, ...changes }));
  const uri = uriOfPick(file.id);
  if (!uri) return change({ progress: undefined, failure: i18n.t('feed.compose.lost') });
  change({ progress: 0, failure: undefined });
  try {
    const onProgress = (progress: number) => change({ progress });
    const media = await uploadFile({ ...file, uri }, { signal, onProgress });
    change({ media, kind: media.kind, progress: undefined });
  } catch (error) {
    change({ progress: undefined, failure: errorMessage(error) });
  }
}

/** Resolves once the file is uploaded or has failed; the draft says which. */
export function upload(key: string, file: DraftFile): Promise<void> {
  if (file.media) return Promise.resolve();
  const underWay = running.get(file.id);
  if (underWay) return underWay.done;
  const control = new AbortController();
  const done = send(key, file, control.signal).finally(() => running.delete(file.id));
  running.set(file.id, { done, control });
  return done;
}

function refusalOf(key: string, picked: PickedFile): string | null {
  const problem = attachmentProblem([...draftOf(key).files, picked]);
  if (problem) return problemMessage(problem);
  const broken = checkPickedFile(picked);
  return broken && errorMessage(new ApiError(broken.code, null, { limit: broken.limit }));
}

/** Adds and uploads those that fit, and says why any other did not. */
export async function addFiles(key: string, picks: PickedFile[]): Promise<string | null> {
  let lastRefusal: string | null = null;
  for (const picked of picks) {
    const refusal = refusalOf(key, picked);
    lastRefusal = refusal ?? lastRefusal;
    if (refusal) continue;
    const { kind, name, mimeType } = picked;
    const file = { id: newIdempotencyKey(), kind, name, mimeType, altText: '', progress: 0 };
    await keepPick(file.id, picked.uri);
    store.dispatch(draftChanged({ key, files: [...draftOf(key).files, file] }));
    void upload(key, file);
  }
  return lastRefusal;
}

function release({ id }: DraftFile) {
  running.get(id)?.control.abort();
  dropPick(id);
}

export function removeFile(key: string, file: DraftFile): void {
  const files = draftOf(key).files.filter(({ id }) => id !== file.id);
  store.dispatch(draftChanged({ key, files }));
  release(file);
}

export function moveFileEarlier(key: string, index: number): void {
  const files = [...draftOf(key).files];
  files.splice(index - 1, 0, ...files.splice(index, 1));
  store.dispatch(draftChanged({ key, files }));
}

export function dropDraft(key: string): void {
  draftOf(key).files.forEach(release);
  store.dispatch(draftDropped(key));
}
