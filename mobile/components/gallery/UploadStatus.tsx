import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOnline } from '@/hooks/data';
import { describeUploads } from '@/services/galleryWords';
import { useAppSelector } from '@/store';
import type { UploadTally } from '@/store/uploads';

export function UploadStatus({ tally }: { tally: UploadTally }) {
  const { t } = useTranslation();
  const online = useOnline();
  const paused = useAppSelector(({ uploads }) => uploads.paused);
  const { total, waiting, failed } = tally;
  const done = total - waiting - failed;

  function headline() {
    if (!waiting) return t(failed ? 'gallery.upload.stuck' : 'gallery.upload.finished');
    if (paused) return t('gallery.upload.paused', { done, total });
    if (!online) return t('gallery.upload.offline');
    return t('gallery.upload.sending', { position: done + 1, total });
  }

  return (
    <View style={styles.status}>
      <Text variant="title" role="heading">
        {headline()}
      </Text>
      <ProgressBar progress={done / total} label={t('gallery.upload.overall')} />
      <Text color={failed ? 'danger' : 'muted'}>{describeUploads(tally)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.sm } });
