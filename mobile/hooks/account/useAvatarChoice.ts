import type { Media } from '@nightlife/contract';
import { useState } from 'react';

/** A form's avatar, which is sent only if it was changed: `avatarId` is undefined until then. */
export function useAvatarChoice(currentUrl: string | null | undefined) {
  const [chosen, setChosen] = useState<Media | null>();
  const [isUploading, setUploading] = useState(false);
  const isChanged = chosen !== undefined;
  const current = currentUrl ? { url: currentUrl } : null;
  return {
    avatarId: chosen && chosen.id,
    isDirty: isChanged || isUploading,
    isUploading,
    field: {
      shape: 'avatar' as const,
      value: isChanged ? chosen : current,
      onChange: setChosen,
      onBusyChange: setUploading,
    },
  };
}
