import type { GalleryItem, GalleryOutline } from '@nightlife/contract';
import { api, hasCode } from '@/services/api';
import { forgetItem } from '@/services/cache/galleries';
import { askToSave, forgetSharedFile, saveFile } from '@/services/device/mediaFiles';
import { FileFault, type RemoteFile } from '@/services/device/mediaFiles.types';
import { openSettings } from '@/services/device/settings';
import { i18n } from '@/services/i18n';
import { confirm } from '@/services/overlays';
import { mediaFileName } from '@/utils/mediaFileName';

export function fileOf(item: GalleryItem, gallery: GalleryOutline): RemoteFile {
  if (item.status !== 'ready') throw new FileFault('processing');
  return { url: item.url, kind: item.kind, name: mediaFileName(item, gallery) };
}

async function mayAddToLibrary() {
  if (await askToSave()) return true;
  const wantsSettings = await confirm({
    title: i18n.t('gallery.save.deniedTitle'),
    body: i18n.t('gallery.save.deniedBody'),
    confirmLabel: i18n.t('common.openSettings'),
  });
  if (wantsSettings) openSettings();
  return false;
}

const askOnce = (task: 'hide' | 'delete', count: number, confirmLabel: string) =>
  confirm({
    title: i18n.t(`gallery.${task}.title`, { count }),
    body: i18n.t(`gallery.${task}.body`, { count }),
    confirmLabel,
    destructive: true,
  });

/** An item that is already gone needs no more than forgetting. */
async function dropItem(call: typeof api.hideGalleryItem, item: GalleryItem) {
  await call({ params: { id: item.id } }).catch((error: unknown) => {
    if (!hasCode(error, 'not_found')) throw error;
  });
  forgetItem(item);
  forgetSharedFile();
}

interface ItemTask {
  /** Gets permission or consent, once for all the items. */
  begin: (count: number) => Promise<boolean>;
  run: (item: GalleryItem, gallery: GalleryOutline, signal: AbortSignal) => Promise<void>;
}

export type TaskName = 'save' | 'hide' | 'delete';

export const itemTasks: Record<TaskName, ItemTask> = {
  save: {
    begin: mayAddToLibrary,
    run: async (item, gallery, signal) => saveFile(fileOf(item, gallery), signal),
  },
  hide: {
    begin: (count) => askOnce('hide', count, i18n.t('gallery.hide.action')),
    run: (item) => dropItem(api.hideGalleryItem, item),
  },
  delete: {
    begin: (count) => askOnce('delete', count, i18n.t('common.delete')),
    run: (item) => dropItem(api.deleteGalleryItem, item),
  },
};
