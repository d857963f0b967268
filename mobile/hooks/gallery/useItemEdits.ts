import type { GalleryItem, GalleryOutline } from '@nightlife/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '@/services/api';
import { patchEntity, queryClient } from '@/services/cache';
import { galleryKeys, refreshGallery } from '@/services/cache/galleries';
import { shareFile } from '@/services/device/mediaFiles';
import { showError } from '@/services/errorMessages';
import { describeItemFault } from '@/services/galleryWords';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';
import { fileOf } from './itemTasks';

const patchItem = (id: string, update: (item: GalleryItem) => GalleryItem) =>
  patchEntity<GalleryItem>({ id, has: 'takenAt' }, update, { repeatable: true });

export const useShareFile = (gallery: GalleryOutline) =>
  useMutation({
    mutationFn: (item: GalleryItem) => shareFile(fileOf(item, gallery)),
    onError: (error) => showToast(describeItemFault(error)),
  });

export const useSetCover = () =>
  useMutation({
    mutationFn: ({ id, eventId }: GalleryItem) =>
      api.updateGallery({ params: { id: eventId }, body: { coverItemId: id } }),
    onSuccess({ eventId }) {
      void refreshGallery(eventId);
      showToast(i18n.t('gallery.edit.coverSet'));
    },
    onError: showError,
  });

export const useSetCredit = ({ id, eventId }: GalleryItem) =>
  useMutation({
    async mutationFn({ credit, forAll }: { credit: string; forAll: boolean }) {
      if (forAll) await api.updateGallery({ params: { id: eventId }, body: { credit } });
      return api.updateGalleryItem({ params: { id }, body: { credit } });
    },
    onSuccess(saved) {
      patchItem(id, () => saved);
      void queryClient.invalidateQueries({ queryKey: galleryKeys.spans(eventId) });
      showToast(i18n.t('gallery.edit.creditSet'));
    },
  });

export const useRequestRemoval = ({ id, eventId }: GalleryItem) =>
  useMutation({
    mutationFn: (note: string) => api.requestRemoval({ params: { id }, body: { note } }),
    onSuccess() {
      patchItem(id, (item) => ({ ...item, viewer: { ...item.viewer, removalRequested: true } }));
      void refreshGallery(eventId);
      showToast(i18n.t('gallery.removal.sent'));
    },
  });
