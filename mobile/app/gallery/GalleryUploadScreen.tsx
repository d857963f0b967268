import { creditField, limits } from '@nightlife/contract';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { UploadPanel } from '@/components/gallery/UploadPanel';
import { UploadRow } from '@/components/gallery/UploadRow';
import { Button, EmptyState, ListCell, Pending, Screen, TextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useGalleryOutline } from '@/hooks/gallery/useGallery';
import { usePickUploads, useUploadTally } from '@/hooks/gallery/useUploads';
import { problemMessage } from '@/services/errorMessages';
import { useAppDispatch, useAppSelector } from '@/store';
import { uploadActions } from '@/store/uploads';

export default function GalleryUploadScreen({ route, navigation }: ScreenProps<'GalleryUpload'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const outline = useGalleryOutline(eventId);
  const tally = useUploadTally(eventId);
  const { jobs: allJobs, credit: typedCredit } = useAppSelector(({ uploads }) => uploads);
  const credit = creditField.safeParse(typedCredit);
  const { pick, picking } = usePickUploads(eventId, credit.data ?? '');
  const canUpload = outline.data?.viewer.canUpload;
  const problem = credit.error?.issues[0]?.message;

  // While files are being sent they lead the list; failures wait below until there are no more.
  const jobs = allJobs
    .filter((job) => job.eventId === eventId)
    .sort((a, b) => Number(!!a.failure) - Number(!!b.failure));

  function opening() {
    if (tally.total > 0) {
      const seeGallery = () => navigation.popTo('Gallery', { eventId });
      return <UploadPanel tally={tally} jobs={jobs} onSeeGallery={seeGallery} />;
    }
    if (!outline.data) return <Pending query={outline} shape="text" />;
    const words = canUpload ? 'intro' : 'closed';
    return (
      <EmptyState
        icon={canUpload ? 'cloud-upload-outline' : 'lock-closed-outline'}
        title={t(`gallery.upload.${words}Title`)}
        body={t(`gallery.upload.${words}Body`)}
      />
    );
  }

  return (
    <Screen
      title={outline.data?.title ?? t('gallery.upload.title')}
      background="surface"
      footer={
        canUpload && (
          <Button
            size="page"
            icon="images-outline"
            variant={jobs.length ? 'secondary' : 'primary'}
            label={t(tally.total ? 'gallery.upload.pickMore' : 'gallery.upload.pick')}
            busy={picking}
            disabled={!credit.success}
            onPress={pick}
          />
        )
      }
    >
      <FlashList
        data={jobs}
        keyExtractor={({ id }) => id}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <UploadRow job={item} />}
        maintainVisibleContentPosition={NO_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {opening()}
            {canUpload && !jobs.length && (
              <TextField
                label={t('gallery.edit.creditLabel')}
                hint={t('gallery.upload.creditHint')}
                error={problem && problemMessage(problem)}
                limit={limits.nameLength}
                value={typedCredit}
                onChangeText={(text) => dispatch(uploadActions.creditSet(text))}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const NO_ANCHOR = { disabled: true };

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.section },
  header: { gap: spacing.section, paddingVertical: spacing.sm },
});
