import { MAX_VENUE_PHOTOS, type Media } from '@nightlife/contract';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Field, Icon, Picture, ProgressBar, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { usePhotoUpload } from '@/hooks/media/usePhotoUpload';
import { themedStyles } from '@/hooks/theme';
import type { VenueControl } from '@/hooks/venues/useVenueForm';
import { errorMessage } from '@/services/errorMessages';
import { showActions } from '@/services/overlays';

interface Props {
  control: VenueControl;
  onBusyChange: (busy: boolean) => void;
}

export function PhotosEditor({ control, onBusyChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;
  const without = (photo: Media) => photos.filter(({ id }) => id !== photo.id);
  const upload = usePhotoUpload((photo) => onChange([...without(photo), photo]));
  const { isUploading } = upload;
  useEffect(() => onBusyChange(isUploading), [isUploading, onBusyChange]);

  function offerChanges(photo: Media, index: number) {
    const others = without(photo);
    const moveTo = (at: number) => () =>
      onChange([...others.slice(0, at), photo, ...others.slice(at)]);
    showActions([
      index > 0 && {
        label: t('venues.editor.makeCover'),
        icon: 'star-outline',
        onPress: moveTo(0),
      },
      index > 1 && {
        label: t('venues.editor.moveEarlier'),
        icon: 'arrow-back',
        onPress: moveTo(index - 1),
      },
      {
        label: t('common.remove'),
        icon: 'trash-outline',
        destructive: true,
        onPress: () => onChange(others),
      },
    ]);
  }

  return (
    <Field
      label={t('venues.editor.photos')}
      hint={photos.length ? t('venues.editor.photosHint') : undefined}
      error={upload.error ? errorMessage(upload.error) : null}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            label={t('venues.editor.photo', { position: index + 1 })}
            onPress={() => offerChanges(photo, index)}
            style={styles.tile}
          >
            <Picture source={photo} style={StyleSheet.absoluteFill} />
            {index === 0 && (
              <Badge tone="frosted" label={t('venues.editor.cover')} style={styles.cover} />
            )}
          </Touchable>
        ))}
        {photos.length < MAX_VENUE_PHOTOS && !isUploading && (
          <Touchable
            label={t('venues.editor.addPhoto')}
            onPress={upload.pick}
            style={[styles.tile, styles.add]}
          >
            <Icon name="image-outline" size={24} color="muted" />
            <Text variant="tag" color="muted" align="center" maxFontSizeMultiplier={1.3}>
              {t('venues.editor.addPhoto')}
            </Text>
          </Touchable>
        )}
      </View>
      {isUploading && (
        <>
          <ProgressBar progress={upload.progress} label={t('venues.editor.uploading')} />
          <Button variant="soft" label={t('common.cancel')} onPress={upload.cancel} />
        </>
      )}
      {upload.canRetry && (
        <Button variant="soft" label={t('common.retry')} onPress={upload.retry} />
      )}
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: '31.2%', aspectRatio: 1, overflow: 'hidden', borderRadius: radii.thumb },
  cover: { margin: 6 },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
}));
