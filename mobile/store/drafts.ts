import type { Author, Media, NewPost } from '@nightlife/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DraftFile {
  id: string;
  kind: Media['kind'];
  name: string;
  mimeType: string;
  altText: string;
  /** Set once it has been uploaded. */
  media?: Media;
  /** From 0 to 1, only while it is being uploaded. */
  progress?: number;
  /** Why the upload failed, in the user's words. */
  failure?: string;
}

export interface Draft {
  text: string;
  files: DraftFile[];
  /** The venue or promoter that speaks, or null for the user. */
  host: Pick<Author, 'type' | 'id'> | null;
  venueId: string | null;
  eventId: string | null;
  /** Makes it a Special. */
  endsAt: string | null;
  /** A send that may have arrived. It is repeated exactly, so that it cannot post twice. */
  unanswered?: { idempotencyKey: string; body: NewPost };
}

export const emptyDraft: Draft = {
  text: '',
  files: [],
  host: null,
  venueId: null,
  eventId: null,
  endsAt: null,
};

/** The key of the new post's draft. An edit's is the id of its post. */
export const NEW_POST = 'new';

interface DraftsState {
  byKey: Partial<Record<string, Draft>>;
}

const initialState: DraftsState = { byKey: {} };

type For<Payload> = PayloadAction<Payload & { key: string }>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload: { key, ...changes } }: For<Partial<Draft>>) {
      state.byKey[key] = { ...(state.byKey[key] ?? emptyDraft), ...changes };
    },
    draftFileChanged(state, { payload }: For<Partial<DraftFile> & { id: string }>) {
      const { key, ...changes } = payload;
      const file = state.byKey[key]?.files.find(({ id }) => id === changes.id);
      if (file) Object.assign(file, changes);
    },
    draftDropped(state, { payload: key }: PayloadAction<string>) {
      delete state.byKey[key];
    },
  },
  extraReducers(builder) {
    // No upload outlives the app.
    builder.addCase('store/restored', (state) => {
      for (const draft of Object.values(state.byKey)) {
        draft?.files.forEach((file) => delete file.progress);
      }
    });
  },
});

export const { draftChanged, draftFileChanged, draftDropped } = draftsSlice.actions;
