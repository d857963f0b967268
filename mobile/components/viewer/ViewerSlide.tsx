import type { VideoPlayer as Player } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '@/components/ui';
import { themedStyles } from '@/hooks/theme';
import { VideoPlayer } from './VideoPlayer';
import type { ViewerMedia } from './viewerTypes';

interface Props {
  media?: ViewerMedia;
  frame: { width: number; height: number };
  onScreen: boolean;
  zoomed: boolean;
  onPlayerChange: (player: Player | null) => void;
}

export function ViewerSlide({ media, frame, onScreen, zoomed, onPlayerChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!media) return <View style={frame} />;
  const label = media.alt || t(`gallery.kinds.${media.kind}`);
  return (
    <View accessible role="img" aria-label={label} aria-hidden={!onScreen} style={frame}>
      {media.kind === 'video' ? (
        <VideoPlayer
          media={media}
          playing={onScreen}
          onPlayerChange={onPlayerChange}
          style={styles.layer}
        />
      ) : (
        // Each size lies over the last: the list's thumbnail shows at once, and offline too.
        <>
          <Picture source={media} transition={0} style={styles.layer} />
          <Picture source={media.displayUrl} style={styles.layer} />
          {zoomed && <Picture source={media.url} allowDownscaling={false} style={styles.layer} />}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, backgroundColor: colors.clear },
}));
