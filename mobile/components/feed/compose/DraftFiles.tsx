import { limits } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  IconButton,
  Picture,
  ProgressBar,
  Text,
  TextField,
  Touchable,
} from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { moveFileEarlier, removeFile, upload } from '@/hooks/feed/draftFiles';
import { themedStyles } from '@/hooks/theme';
import { uriOfPick } from '@/services/device/keptPicks';
import { useAppDispatch } from '@/store';
import { draftFileChanged, type DraftFile } from '@/store/drafts';

interface Props {
  draftKey: string;
  files: DraftFile[];
  onPick: () => void;
}

export function DraftFiles({ draftKey, files, onPick }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasRoom = files.length < limits.photosPerPost && files[0]?.kind !== 'video';
  const addLabel = t(files.length ? 'feed.compose.addPhotos' : 'feed.compose.add');
  return (
    <View style={styles.files}>
      {files.map((file, index) => (
        <FileRow key={file.id} draftKey={draftKey} file={file} index={index} />
      ))}
      {hasRoom && (
        <Touchable label={addLabel} onPress={onPick} style={styles.add}>
          <Icon name="images-outline" size={26} />
          <View style={styles.grow}>
            <Text variant="button">{addLabel}</Text>
            {!files.length && <Text variant="meta">{t('feed.compose.mediaRule')}</Text>}
          </View>
        </Touchable>
      )}
    </View>
  );
}

function FileRow({ draftKey, file, index }: { draftKey: string; file: DraftFile; index: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const position = index + 1;
  const preview = file.media ?? (file.kind === 'photo' ? uriOfPick(file.id) : undefined);
  const hasFailed = !file.media && file.progress === undefined;
  return (
    <View style={styles.files}>
      <View style={styles.row}>
        <View style={styles.thumb}>
          {preview && <Picture source={preview} style={StyleSheet.absoluteFill} />}
          {file.kind === 'video' && (
            <View>
              <Icon name="play-circle" size={32} color="white" />
            </View>
          )}
        </View>
        <TextField
          label={t('feed.compose.description', { position })}
          hideLabel
          placeholder={t('feed.compose.describe')}
          multiline
          minHeight={THUMB - 4}
          limit={
            file.altText.length > limits.altTextLength * 0.8 ? limits.altTextLength : undefined
          }
          value={file.altText}
          onChangeText={(altText) =>
            dispatch(draftFileChanged({ key: draftKey, id: file.id, altText }))
          }
          style={styles.grow}
        />
        <View style={styles.controls}>
          <IconButton
            icon="close"
            variant="plain"
            label={t('feed.compose.remove', { position })}
            onPress={() => removeFile(draftKey, file)}
          />
          {index > 0 && (
            <IconButton
              icon="arrow-up"
              variant="plain"
              label={t('feed.compose.earlier', { position })}
              onPress={() => moveFileEarlier(draftKey, index)}
            />
          )}
        </View>
      </View>
      {file.progress !== undefined && (
        <ProgressBar progress={file.progress} label={t('feed.compose.uploading', { position })} />
      )}
      {hasFailed && (
        <View style={[styles.row, styles.failure]}>
          <Text variant="tag" color="danger" role="alert" style={styles.grow}>
            {file.failure ?? t('feed.compose.interrupted')}
          </Text>
          <Button
            variant="secondary"
            label={t('feed.compose.retry')}
            onPress={() => void upload(draftKey, file)}
          />
        </View>
      )}
    </View>
  );
}

const THUMB = 92;

const useStyles = themedStyles(({ colors }) => ({
  files: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  failure: { alignItems: 'center' },
  controls: { marginHorizontal: -spacing.sm },
  grow: { flex: 1 },
  thumb: {
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumb,
    backgroundColor: colors.plum,
  },
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.panel,
  },
}));
