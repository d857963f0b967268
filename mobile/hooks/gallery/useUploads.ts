import { useEffect, useState, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { showError } from '@/services/errorMessages';
import { pickMedia, recoverPickedMedia } from '@/services/device/picker';
import { useAppSelector } from '@/store';
import { queueUploads } from '@/store/uploadJobs';
import { uploadProgress } from '@/store/uploadProgress';
import { tallyOf } from '@/store/uploads';

export const useUploadTally = (eventId: string) =>
  useAppSelector(({ uploads }) => tallyOf(uploads, eventId), shallowEqual);

/** From 0 to 1 while the file is being sent. */
export const useFileProgress = (id: string): number | undefined =>
  useSyncExternalStore(uploadProgress.subscribe, () => uploadProgress.read()[id]);

export function usePickUploads(eventId: string, credit: string) {
  const [picking, setPicking] = useState(false);
  const [creditAtOpening] = useState(credit);

  useEffect(() => {
    recoverPickedMedia().then((files) => queueUploads(eventId, files, creditAtOpening), showError);
  }, [eventId, creditAtOpening]);

  function pick() {
    setPicking(true);
    pickMedia({ kinds: ['photo', 'video'] })
      .then((files) => queueUploads(eventId, files, credit))
      .catch(showError)
      .finally(() => setPicking(false));
  }

  return { pick, picking };
}
