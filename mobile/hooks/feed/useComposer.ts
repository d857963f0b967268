import { fitsLength, limits, looksEmpty, type Post } from '@nightlife/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { hasCode } from '@/services/api';
import { now } from '@/services/clock';
import { haptic } from '@/services/device/haptics';
import { pickMedia, recoverPickedMedia, type PickedFile } from '@/services/device/picker';
import { errorMessage, problemMessage } from '@/services/errorMessages';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';
import { store, useAppSelector } from '@/store';
import { draftChanged, emptyDraft, NEW_POST, type Draft } from '@/store/drafts';
import { addFiles, draftOf, dropDraft } from './draftFiles';
import { sendDraft, UploadsUnfinished } from './sendDraft';

const HOUR_MS = 3_600_000;

/** On the hour, three to four hours from now. */
export const usualSpecialEnd = () =>
  new Date((Math.ceil(now().getTime() / HOUR_MS) + 3) * HOUR_MS).toISOString();

export const draftFrom = (post: Post): Draft => ({
  text: post.text,
  files: post.media.map((media) => {
    const { id, kind, altText } = media;
    return { id, kind, altText, media, name: '', mimeType: '' };
  }),
  host: post.authorType === 'user' ? null : { type: post.authorType, id: post.authorId },
  venueId: post.venue?.id ?? null,
  eventId: post.event?.id ?? null,
  endsAt: post.promoEndsAt,
});

export const hasContent = ({ text, files }: Draft) => !looksEmpty(text) || files.length > 0;

function problemWith(draft: Draft): string | null {
  if (!hasContent(draft)) return i18n.t('feed.compose.empty');
  if (!fitsLength(draft.text.trim(), limits.postLength)) {
    return problemMessage(`too_long:${limits.postLength}`);
  }
  return draft.endsAt && new Date(draft.endsAt) <= now() ? problemMessage('in_the_past') : null;
}

function describe(error: unknown): string {
  if (error instanceof UploadsUnfinished) return i18n.t('feed.compose.uploadFailed');
  const [problem] = hasCode(error, 'invalid_input')
    ? Object.values(error.details.fields ?? {})
    : [];
  return problem ? problemMessage(problem) : errorMessage(error);
}

/** The draft under `key`, which starts with `opening` laid over whatever was saved. */
export function useComposer(key: string, opening: Partial<Draft>, onSent: () => void) {
  const draft = useAppSelector((state) => state.drafts.byKey[key]) ?? emptyDraft;
  const { area } = useSearchArea();
  const [error, setError] = useState<string | null>(null);
  const [touched, setTouched] = useState(false);

  function change(changes: Partial<Draft>) {
    setError(null);
    setTouched(true);
    store.dispatch(draftChanged({ key, ...changes }));
  }

  const take = (picking: Promise<PickedFile[]>) =>
    void picking
      .then((picks) => addFiles(key, picks))
      .then(setError, (failure: unknown) => setError(errorMessage(failure)));

  const open = useEffectEvent(() => {
    store.dispatch(draftChanged({ key, ...opening }));
    take(recoverPickedMedia());
  });

  useEffect(() => {
    open();
    return () => {
      if (key === NEW_POST && hasContent(draftOf(key))) showToast(i18n.t('feed.compose.draftKept'));
      else dropDraft(key);
    };
  }, [key]);

  const sending = useMutation({
    mutationFn: () => sendDraft(key, area),
    onSuccess() {
      haptic('success');
      showToast(i18n.t(key === NEW_POST ? 'feed.compose.posted' : 'feed.compose.saved'));
      dropDraft(key);
      onSent();
    },
    onError: (failure) => setError(describe(failure)),
  });

  function submit() {
    const problem = problemWith(draft);
    setError(problem);
    if (!problem) sending.mutate();
  }

  function pick() {
    const kinds: PickedFile['kind'][] = draft.files.length ? ['photo'] : ['photo', 'video'];
    take(pickMedia({ kinds, limit: limits.photosPerPost - draft.files.length }));
  }

  const filesChanged = JSON.stringify(draft.files) !== JSON.stringify(opening.files ?? []);
  return {
    draft,
    change,
    pick,
    submit,
    error,
    isSending: sending.isPending,
    isChanged: touched || filesChanged,
    hasArea: area !== null,
  };
}
