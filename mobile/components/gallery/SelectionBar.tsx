import type { GalleryItem, GalleryOutline } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, ProgressBar, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import type { TaskName } from '@/hooks/gallery/itemTasks';
import { useItemTask, type TaskReport } from '@/hooks/gallery/useItemTask';
import { FailureSheet } from './FailureSheet';

interface Props {
  gallery: GalleryOutline;
  items: GalleryItem[];
  /** What a task failed on, or never reached, stays selected. */
  onLeft: (items: GalleryItem[]) => void;
  onStop: () => void;
}

export function SelectionBar({ gallery, items, onLeft, onStop }: Props) {
  const { t } = useTranslation();
  const { progress, start, cancel } = useItemTask(gallery);
  const [failed, setFailed] = useState<TaskReport>();

  async function run(name: TaskName) {
    const report = await start(name, items);
    if (!report) return;
    if (!report.left.length) return onStop();
    onLeft(report.left);
    if (report.failures.length) setFailed(report);
  }

  if (progress) {
    const { name, done, total } = progress;
    const label = t(`gallery.${name}.progress`, { position: done + 1, total });
    return (
      <View style={styles.row}>
        <View style={styles.progress}>
          <Text variant="name">{label}</Text>
          <ProgressBar progress={done / total} label={label} />
        </View>
        <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
      </View>
    );
  }

  const none = items.length === 0;
  const action = (name: TaskName) => ({ disabled: none, onPress: () => void run(name) });
  return (
    <>
      <View style={styles.row}>
        <Text variant="name" aria-live="polite" style={styles.count}>
          {none ? t('gallery.select.none') : t('gallery.select.count', { count: items.length })}
        </Text>
        <IconButton
          icon="close"
          variant="plain"
          label={t('gallery.select.stop')}
          onPress={onStop}
        />
      </View>
      <View style={styles.row}>
        <Button grow icon="download-outline" label={t('common.save')} {...action('save')} />
        <Button
          grow
          variant="secondary"
          icon="eye-off-outline"
          label={t('gallery.hide.action')}
          {...action('hide')}
        />
        {!none && items.every((item) => item.viewer.canEdit) && (
          <IconButton
            variant="destructive"
            icon="trash-outline"
            label={t('gallery.delete.action')}
            {...action('delete')}
          />
        )}
      </View>
      {failed && (
        <FailureSheet
          report={failed}
          onClosed={(again) => {
            setFailed(undefined);
            if (again) void run(failed.name);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.target },
  count: { flex: 1 },
  progress: { flex: 1, gap: spacing.sm, paddingRight: spacing.sm },
});
