import type { Media } from '@nightlife/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { ApiError } from '@/services/api';
import { uploadFile, type UploadOptions } from '@/services/api/upload';
import { pickMedia, type PickedFile } from '@/services/device/picker';
import { showError } from '@/services/errorMessages';
import { checkPickedFile } from '@/utils/mediaLimits';

async function uploadPhoto(file: PickedFile, options: UploadOptions) {
  const broken = checkPickedFile(file);
  if (broken) throw new ApiError(broken.code, 413, { limit: broken.limit });
  const upload = await uploadFile(file, options);
  if (upload.kind !== 'photo') throw new ApiError('unsupported_file', 415);
  return upload;
}

/** Picks one photo and uploads it. Leaving the screen, or picking another, stops the upload. */
export function usePhotoUpload(onUploaded: (photo: Media) => void) {
  const [attempt, setAttempt] = useState<{ file: PickedFile } | null>(null);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<unknown>(null);

  function begin(file: PickedFile | undefined) {
    setAttempt(file ? { file } : null);
    setProgress(0);
    setError(null);
  }

  const finish = useEffectEvent((photo: Media) => {
    onUploaded(photo);
    setAttempt(null);
  });

  useEffect(() => {
    if (!attempt) return;
    const controller = new AbortController();
    const { signal } = controller;
    uploadPhoto(attempt.file, { signal, onProgress: setProgress }).then(
      (photo) => signal.aborted || finish(photo),
      (failure: unknown) => signal.aborted || setError(failure),
    );
    return () => controller.abort();
  }, [attempt]);

  return {
    file: attempt?.file,
    isUploading: !!attempt && !error,
    progress,
    error,
    canRetry: error instanceof ApiError && (error.isTransient || error.status === 429),
    pick: () =>
      void pickMedia({ kinds: ['photo'], limit: 1 }).then(
        ([file]) => file && begin(file),
        showError,
      ),
    retry: () => begin(attempt?.file),
    cancel: () => begin(undefined),
  };
}
