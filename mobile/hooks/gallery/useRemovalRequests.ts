import type { GalleryItem } from '@nightlife/contract';
import { useMutation } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/data';
import { api } from '@/services/api';
import { forgetItem, galleryKeys, refreshGallery } from '@/services/cache/galleries';
import { showError } from '@/services/errorMessages';
import { i18n } from '@/services/i18n';
import { confirm, showToast } from '@/services/overlays';

export function useRemovalRequests() {
  const query = usePagedQuery({
    queryKey: galleryKeys.removalRequests,
    fetchPage: (cursor, signal) => api.listRemovalRequests({ query: { cursor }, signal }),
    staleTime: 0,
    meta: { persist: false },
  });
  // Forgetting an item empties the field that held it.
  return { ...query, items: query.items.filter((request) => request.item) };
}

export type Answer = 'keep' | 'remove';

export function useAnswerRequest(item: GalleryItem) {
  const params = { id: item.id };
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (answer: Answer) =>
      answer === 'keep' ? api.keepGalleryItem({ params }) : api.deleteGalleryItem({ params }),
    onSuccess(_, answer) {
      if (answer === 'remove') forgetItem(item);
      showToast(i18n.t(answer === 'keep' ? 'gallery.removal.kept' : 'gallery.removal.removed'));
    },
    onError: showError,
    onSettled: () => refreshGallery(item.eventId),
  });

  async function answer(choice: Answer) {
    const agreed = await confirm({
      title: i18n.t(`gallery.removal.${choice}Title`),
      body: i18n.t(`gallery.removal.${choice}Body`),
      confirmLabel: i18n.t(choice === 'keep' ? 'gallery.removal.keep' : 'common.remove'),
      destructive: choice === 'remove',
    });
    if (agreed) mutate(choice);
  }

  return { answer, answering: isPending ? variables : undefined };
}
