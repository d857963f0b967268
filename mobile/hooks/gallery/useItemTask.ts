import type { GalleryItem, GalleryOutline } from '@nightlife/contract';
import { onlineManager } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { refreshGallery } from '@/services/cache/galleries';
import { haptic } from '@/services/device/haptics';
import { savesTo } from '@/services/device/mediaFiles';
import { describeItemFault } from '@/services/galleryWords';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';
import { itemTasks, type TaskName } from './itemTasks';

export interface TaskProgress {
  name: TaskName;
  done: number;
  total: number;
}

export interface TaskReport extends TaskProgress {
  failures: { item: GalleryItem; reason: string }[];
  /** Those that failed, and those that a cancel left untried. */
  left: GalleryItem[];
}

function announce({ name, done, total, left, failures }: TaskReport) {
  if (failures.length) return haptic('error');
  if (left.length) return showToast(i18n.t('gallery.select.stopped', { done, total }));
  haptic('success');
  const savedOne = name === 'save' && total === 1;
  showToast(
    i18n.t(savedOne ? `gallery.save.${savesTo}` : `gallery.${name}.done`, { count: total }),
  );
}

/** Saves, hides or deletes items one after another. One that fails stops none of the rest. */
export function useItemTask(gallery: GalleryOutline) {
  const [progress, setProgress] = useState<TaskProgress>();
  const running = useRef<AbortController>(null);

  async function runAll(name: TaskName, items: GalleryItem[], signal: AbortSignal) {
    const report: TaskReport = { name, done: 0, total: items.length, failures: [], left: [] };
    for (const [tried, item] of items.entries()) {
      if (signal.aborted) {
        report.left.push(item);
        continue;
      }
      setProgress({ name, done: tried, total: items.length });
      await itemTasks[name].run(item, gallery, signal).then(
        () => (report.done += 1),
        (error: unknown) => {
          report.left.push(item);
          if (!signal.aborted) report.failures.push({ item, reason: describeItemFault(error) });
        },
      );
    }
    if (name !== 'save') void refreshGallery(gallery.eventId);
    announce(report);
    return report;
  }

  /** Gives nothing if the task never began. */
  async function start(name: TaskName, items: GalleryItem[]): Promise<TaskReport | undefined> {
    if (running.current) return undefined;
    if (!onlineManager.isOnline()) return void showToast(i18n.t('common.offline.action'));
    const { signal } = (running.current = new AbortController());
    return itemTasks[name]
      .begin(items.length)
      .then((agreed) => (agreed ? runAll(name, items, signal) : undefined))
      .finally(() => {
        running.current = null;
        setProgress(undefined);
      });
  }

  return { progress, start, cancel: () => running.current?.abort() };
}
