import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Picture, ProgressBar, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useFileProgress } from '@/hooks/gallery/useUploads';
import { themedStyles } from '@/hooks/theme';
import { ApiError } from '@/services/api';
import { uriOfPick } from '@/services/device/keptPicks';
import { errorMessage } from '@/services/errorMessages';
import { i18n } from '@/services/i18n';
import { discardUploads } from '@/store/uploadJobs';
import type { UploadFailure, UploadJob } from '@/store/uploads';

const reasonFor = ({ code, details }: UploadFailure) =>
  code === 'lost' || code === 'notKept'
    ? i18n.t(`gallery.upload.${code}`)
    : errorMessage(new ApiError(code, null, details));

export function UploadRow({ job: { id, name, kind, failure } }: { job: UploadJob }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useFileProgress(id);
  // A file that the server refused may be one that would choke the phone's decoder too.
  const preview = kind === 'photo' && (failure?.transient ?? true) ? uriOfPick(id) : undefined;
  return (
    <View style={styles.row}>
      <View style={styles.thumb}>
        <Icon name={kind === 'video' ? 'videocam-outline' : 'image-outline'} color="muted" />
        {preview && <Picture source={preview} cachePolicy="none" style={StyleSheet.absoluteFill} />}
      </View>
      <View style={styles.words}>
        <Text variant="chip" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {progress !== undefined ? (
          <ProgressBar progress={progress} label={name} />
        ) : (
          <Text variant="meta" color={failure ? 'danger' : 'muted'}>
            {failure ? reasonFor(failure) : t('gallery.upload.waiting')}
          </Text>
        )}
      </View>
      <IconButton
        icon="close"
        variant="plain"
        label={t('gallery.upload.remove', { name })}
        onPress={() => discardUploads([id])}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.md },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    overflow: 'hidden',
    borderRadius: radii.thumb,
    backgroundColor: colors.inset,
  },
  words: { flex: 1, gap: 6 },
}));
