import { useEffect } from 'react';
import { dropAllPicks } from '@/services/device/keptPicks';
import { forgetSharedFile } from '@/services/device/mediaFiles';
import { onSignOut } from '@/services/session/signOutTasks';
import { runUploadQueue } from '@/store/uploadQueue';

/** Runs the queue for as long as someone is signed in, and leaves none of their files behind. */
export function useUploadQueue(): void {
  useEffect(() => runUploadQueue(), []);
  useEffect(() => onSignOut(dropAllPicks), []);
  useEffect(() => onSignOut(forgetSharedFile), []);
}
