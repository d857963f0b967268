import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { confirm } from '@/services/overlays';
import { useAppDispatch, useAppSelector } from '@/store';
import { discardUploads } from '@/store/uploadJobs';
import { uploadActions, type UploadJob, type UploadTally } from '@/store/uploads';
import { UploadStatus } from './UploadStatus';

interface Props {
  tally: UploadTally;
  jobs: UploadJob[];
  onSeeGallery: () => void;
}

/** How a gallery's uploads stand, with the controls that apply now. */
export function UploadPanel({ tally, jobs, onSeeGallery }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const paused = useAppSelector(({ uploads }) => uploads.paused);

  async function discard() {
    const agreed = await confirm({
      title: t('gallery.upload.discardTitle'),
      body: t('gallery.upload.discardBody'),
      confirmLabel: t('gallery.upload.discardConfirm'),
      destructive: true,
    });
    if (agreed) discardUploads(jobs.map(({ id }) => id));
  }

  return (
    <View style={styles.panel}>
      <UploadStatus tally={tally} />
      {jobs.some((job) => job.failure?.transient) && (
        <Button
          icon="refresh"
          label={t('gallery.upload.retryAll')}
          onPress={() => dispatch(uploadActions.retried({ unattended: false }))}
        />
      )}
      <View style={styles.controls}>
        {tally.waiting > 0 ? (
          <Button
            grow
            variant="secondary"
            icon={paused ? 'play' : 'pause'}
            label={t(paused ? 'gallery.upload.resume' : 'gallery.upload.pause')}
            onPress={() => dispatch(uploadActions.pausedSet(!paused))}
          />
        ) : (
          <Button
            grow
            variant="secondary"
            label={t('gallery.upload.seeGallery')}
            onPress={onSeeGallery}
          />
        )}
        {jobs.length > 0 && (
          <IconButton
            icon="trash-outline"
            variant="destructive"
            label={t('gallery.upload.discard')}
            onPress={() => void discard()}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  controls: { flexDirection: 'row', gap: spacing.sm },
});
