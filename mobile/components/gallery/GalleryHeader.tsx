import type { GalleryOutline, Media } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, DetailHeader, Segmented, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useUploadTally } from '@/hooks/gallery/useUploads';
import { formatDay } from '@/services/format';
import { describeCounts } from '@/services/galleryWords';
import { joinFacts } from '@/services/venueWords';
import { UploadStatus } from './UploadStatus';

interface Props {
  gallery: GalleryOutline;
  /** Undefined where the gallery holds only one kind. */
  filter?: GalleryFilter;
  onFilter: (filter: GalleryFilter) => void;
}

export type GalleryFilter = 'all' | Media['kind'];

const FILTERS = ['all', 'photo', 'video'] as const;

export function GalleryHeader({ gallery, filter, onFilter }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { eventId, cover, viewer } = gallery;
  const tally = useUploadTally(eventId);
  const unfinished = tally.waiting + tally.failed > 0;
  return (
    <DetailHeader photos={cover ? [cover] : []}>
      <View style={styles.words}>
        <Text variant="detailTitle" role="heading">
          {gallery.title}
        </Text>
        <Text>{joinFacts(gallery.venueName, formatDay(gallery.startsAt, gallery.timeZone))}</Text>
        {gallery.mediaCount > 0 && <Text color="muted">{describeCounts(gallery)}</Text>}
      </View>
      {unfinished && <UploadStatus tally={tally} />}
      {(viewer.canUpload || unfinished) && (
        <Button
          icon={unfinished ? 'cloud-upload-outline' : 'add'}
          label={t(unfinished ? 'gallery.upload.open' : 'gallery.grid.add')}
          onPress={() => navigation.navigate('GalleryUpload', { eventId })}
        />
      )}
      {viewer.removalRequestCount > 0 && (
        <Button
          variant="destructive"
          icon="hand-left-outline"
          label={t('gallery.grid.requests', { count: viewer.removalRequestCount })}
          onPress={() => navigation.navigate('RemovalRequests')}
        />
      )}
      {filter && (
        <Segmented
          inset
          options={FILTERS.map((value) => ({ value, label: t(`gallery.grid.filters.${value}`) }))}
          value={filter}
          onChange={onFilter}
        />
      )}
    </DetailHeader>
  );
}

const styles = StyleSheet.create({ words: { gap: spacing.xs } });
