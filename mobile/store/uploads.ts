import type { Media, RefusalDetails } from '@nightlife/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiErrorCode } from '@/services/api/ApiError';

export interface UploadFailure {
  /** `lost` and `notKept` are about the phone's own copy of the file. */
  code: ApiErrorCode | 'lost' | 'notKept';
  details?: RefusalDetails;
  /** Trying again could succeed. */
  transient: boolean;
}

/** A file that has not reached its gallery yet. */
export interface UploadJob {
  id: string;
  eventId: string;
  name: string;
  mimeType: string;
  kind: Media['kind'];
  credit: string;
  /** Set once the server has the file, so that a retry does not send it again. */
  mediaId?: string;
  failure?: UploadFailure;
  failures: number;
}

interface UploadsState {
  paused: boolean;
  jobs: UploadJob[];
  /** Of finished files only the count is kept, by event. */
  finished: Record<string, { added: number; duplicates: number }>;
  credit: string;
}

const initialState: UploadsState = { paused: false, jobs: [], finished: {}, credit: '' };

/** After this many failures a file waits for the user, or for the connection to come back. */
const UNATTENDED_TRIES = 6;

const jobIn = (state: UploadsState, id: string) => state.jobs.find((job) => job.id === id);

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    queued(state, { payload: job }: PayloadAction<UploadJob>) {
      state.jobs.push(job);
    },
    /** A new pick for a gallery with nothing left to do starts its count again. */
    picked(state, { payload: eventId }: PayloadAction<string>) {
      if (!state.jobs.length) state.paused = false;
      if (!state.jobs.some((job) => job.eventId === eventId)) delete state.finished[eventId];
    },
    stored(state, { payload }: PayloadAction<{ id: string; mediaId: string | undefined }>) {
      const job = jobIn(state, payload.id);
      if (job) job.mediaId = payload.mediaId;
    },
    finished(state, { payload }: PayloadAction<{ id: string; duplicate: boolean }>) {
      const job = jobIn(state, payload.id);
      if (!job) return;
      const tally = (state.finished[job.eventId] ??= { added: 0, duplicates: 0 });
      tally[payload.duplicate ? 'duplicates' : 'added'] += 1;
      state.jobs.splice(state.jobs.indexOf(job), 1);
    },
    failed(state, { payload }: PayloadAction<{ id: string; failure: UploadFailure }>) {
      const job = jobIn(state, payload.id);
      if (job) Object.assign(job, { failure: payload.failure, failures: job.failures + 1 });
    },
    retried(state, { payload }: PayloadAction<{ unattended: boolean }>) {
      for (const job of state.jobs) {
        if (!job.failure?.transient) continue;
        if (!payload.unattended) job.failures = 0;
        if (job.failures < UNATTENDED_TRIES) job.failure = undefined;
      }
    },
    discarded(state, { payload: ids }: PayloadAction<string[]>) {
      const gone = new Set(ids);
      state.jobs = state.jobs.filter((job) => !gone.has(job.id));
    },
    pausedSet(state, { payload }: PayloadAction<boolean>) {
      state.paused = payload;
    },
    creditSet(state, { payload }: PayloadAction<string>) {
      state.credit = payload;
    },
  },
});

export const uploadActions = uploadsSlice.actions;

/** Where one gallery's uploads stand. */
export function tallyOf({ jobs, finished }: UploadsState, eventId: string) {
  const { added = 0, duplicates = 0 } = finished[eventId] ?? {};
  const own = jobs.filter((job) => job.eventId === eventId);
  const failed = own.filter((job) => job.failure).length;
  const total = added + duplicates + own.length;
  return { added, duplicates, failed, waiting: own.length - failed, total };
}

export type UploadTally = ReturnType<typeof tallyOf>;
