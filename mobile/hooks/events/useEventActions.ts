import type { NightEvent } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { useShareLink } from '@/hooks/sharing/useShareLink';
import { useSaveEvent } from './useEvent';

/** The save and share buttons that a card and the detail screen both carry. */
export function useEventActions(event: NightEvent) {
  const { t } = useTranslation();
  const share = useShareLink();
  const { toggle } = useSaveEvent(event);
  const { saved } = event.viewer;
  return {
    save: {
      icon: saved ? 'bookmark' : 'bookmark-outline',
      label: t(saved ? 'events.actions.unsave' : 'events.actions.save'),
      haptic: 'select',
      onPress: toggle,
    },
    share: {
      icon: 'share-outline',
      label: t('events.actions.share'),
      onPress: () => void share({ url: event.shareUrl, title: event.title }),
    },
  } as const;
}
