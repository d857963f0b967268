import type { VideoPlayer } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Notice, Slider, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePlayback } from '@/hooks/viewer/usePlayback';
import { formatDuration } from '@/services/format';

const SCRUB_STEPS = 100;

export function VideoControls({ player, durationMs }: { player: VideoPlayer; durationMs: number }) {
  const { t } = useTranslation();
  const { playing, muted, failed, positionMs, ...playback } = usePlayback(player, durationMs);
  if (failed) return <Notice tone="danger" text={t('gallery.video.failed')} />;
  const time = t('gallery.video.time', {
    position: formatDuration(positionMs),
    length: formatDuration(durationMs),
  });
  return (
    <View style={styles.row}>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        variant="frosted"
        label={t(playing ? 'gallery.video.pause' : 'gallery.video.play')}
        onPress={playback.togglePlay}
      />
      <View style={styles.track}>
        <Slider
          label={t('gallery.video.position')}
          valueText={time}
          value={Math.round((positionMs / Math.max(1, durationMs)) * SCRUB_STEPS)}
          min={0}
          max={SCRUB_STEPS}
          onChange={(step) => playback.seek((step / SCRUB_STEPS) * durationMs)}
        />
      </View>
      <Text variant="meta" color="white" maxFontSizeMultiplier={1.2} style={styles.time}>
        {time}
      </Text>
      <IconButton
        icon={muted ? 'volume-mute' : 'volume-high'}
        variant="frosted"
        label={t(muted ? 'gallery.video.unmute' : 'gallery.video.mute')}
        onPress={playback.toggleSound}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
