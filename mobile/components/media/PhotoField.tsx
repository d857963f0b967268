import type { Media } from '@nightlife/contract';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Field, Icon, Picture, ProgressBar, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { usePhotoUpload } from '@/hooks/media/usePhotoUpload';
import { themedStyles } from '@/hooks/theme';
import { errorMessage } from '@/services/errorMessages';

interface Props {
  label: string;
  hint?: string;
  error?: string | null;
  value: { id?: string | null; url: string; displayUrl?: string } | null;
  /** With the upload once it has arrived, or null when the photo is removed. */
  onChange: (photo: Media | null) => void;
  /** So that a form can wait for the upload before it saves. */
  onBusyChange?: (busy: boolean) => void;
  shape?: 'avatar' | 'wide' | 'flyer';
}

export function PhotoField(props: Props) {
  const { label, hint, error, value, onChange, onBusyChange, shape = 'wide' } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = usePhotoUpload(onChange);
  const { isUploading, canRetry } = upload;

  const tellBusy = useEffectEvent((busy: boolean) => onBusyChange?.(busy));
  useEffect(() => {
    if (!isUploading) return;
    tellBusy(true);
    return () => tellBusy(false);
  }, [isUploading]);

  const isPending = isUploading || canRetry;
  const uri = isPending ? upload.file?.uri : (value?.displayUrl ?? value?.url);

  function remove() {
    upload.cancel();
    onChange(null);
  }

  return (
    <Field label={label} hint={hint} error={upload.error ? errorMessage(upload.error) : error}>
      <View style={shape === 'wide' ? styles.stacked : styles.beside}>
        <Touchable
          label={t(uri ? 'media.photo.changeNamed' : 'media.photo.addNamed', { label })}
          onPress={upload.pick}
          style={[styles.tile, styles[shape], !uri && styles.empty]}
        >
          {uri ? (
            <Picture source={uri} style={[styles.picture, isPending && styles.pending]} />
          ) : (
            <>
              <Icon name="image-outline" size={24} color="muted" />
              <Text variant="tag" color="muted" align="center">
                {t('media.photo.add')}
              </Text>
            </>
          )}
        </Touchable>
        <View style={[styles.controls, shape !== 'wide' && styles.fills]}>
          {isUploading && (
            <ProgressBar progress={upload.progress} label={t('media.photo.uploading')} />
          )}
          <View style={styles.buttons}>
            {canRetry && <Button label={t('common.retry')} onPress={upload.retry} />}
            {isPending && (
              <Button label={t('common.cancel')} variant="secondary" onPress={upload.cancel} />
            )}
            {!isPending && value && (
              <>
                <Button label={t('media.photo.change')} variant="secondary" onPress={upload.pick} />
                <Button label={t('common.remove')} variant="destructive" onPress={remove} />
              </>
            )}
          </View>
        </View>
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stacked: { gap: spacing.sm },
  beside: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.inset,
  },
  avatar: { width: 104, height: 104, borderRadius: radii.pill },
  wide: { width: '100%', aspectRatio: 16 / 9 },
  flyer: { width: 120, height: 150 },
  empty: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
  picture: { position: 'absolute', inset: 0 },
  pending: { opacity: 0.5 },
  controls: { gap: spacing.md },
  fills: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
