import type { Media, Post } from '@nightlife/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradient, Icon, Picture, Tag, Text, Touchable } from '@/components/ui';
import { VideoPlayer } from '@/components/viewer/VideoPlayer';
import { radii, spacing } from '@/constants/theme';
import { useSignal, videoInView, viewing } from '@/hooks/feed/signals';
import { formatDuration } from '@/services/format';
import { Mosaic } from './Mosaic';

interface Props {
  post: Post;
  whole: boolean;
  onTap: (action: () => void) => void;
}

export function PostMedia({ post: { id, media }, whole, onTap }: Props) {
  const { t } = useTranslation();
  const nameOf = (kind: Media['kind'], index: number) =>
    t(`feed.post.${kind}`, { position: index + 1, total: media.length });
  return (
    <Mosaic
      items={media}
      renderTile={(item, index) => (
        <Touchable
          key={index}
          label={item.altText || nameOf(item.kind, index)}
          feedback="dim"
          onPress={() => onTap(() => viewing.set({ media, index }))}
          style={styles.tile}
        >
          {item.kind === 'video' ? (
            <InlineVideo video={item} postId={id} alone={whole} />
          ) : (
            <Picture source={item} size={whole ? 'display' : 'thumb'} style={styles.tile} />
          )}
        </Touchable>
      )}
    />
  );
}

function InlineVideo({ video, postId, alone }: { video: Media; postId: string; alone: boolean }) {
  const { t } = useTranslation();
  const isInView = useSignal(videoInView) === postId;
  const isCovered = useSignal(viewing) !== null;
  const playing = useIsFocused() && !isCovered && (alone || isInView);
  const isReady = video.status === 'ready';
  return (
    <>
      <VideoPlayer media={video} playing={playing} muted style={styles.tile} />
      <Tag
        tone="frosted"
        icon={isReady ? 'play' : 'hourglass-outline'}
        label={isReady ? formatDuration(video.durationMs ?? 0) : t('feed.post.converting')}
        style={styles.length}
      />
    </>
  );
}

interface GalleryProps {
  event: NonNullable<Post['event']>;
  previews: Media[];
}

export function GalleryPreview({ event, previews }: GalleryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('feed.post.openGallery', { title: event.title })}
      feedback="dim"
      onPress={() => navigation.navigate('Gallery', { eventId: event.id })}
      style={styles.gallery}
    >
      <Mosaic
        items={previews}
        renderTile={(item, index) => <Picture key={index} source={item} style={styles.tile} />}
      />
      <View style={styles.caption}>
        <Gradient name="caption" />
        <View style={styles.tile}>
          <Text variant="tag" color="white">
            {t('feed.post.gallery')}
          </Text>
          <Text variant="cardTitle" color="white" numberOfLines={2}>
            {event.title}
          </Text>
        </View>
        <View>
          <Icon name="arrow-forward-circle" size={36} color="white" />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  length: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  gallery: { overflow: 'hidden', borderRadius: radii.thumb },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: 64,
  },
});
