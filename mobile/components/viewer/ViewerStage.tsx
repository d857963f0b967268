import { StatusBar } from 'expo-status-bar';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { useArrowKeys } from '@/hooks/viewer/useArrowKeys';
import { useViewerMotion } from '@/hooks/viewer/useViewerMotion';
import { VideoControls } from './VideoControls';
import { ViewerChrome } from './ViewerChrome';
import { ViewerSlide } from './ViewerSlide';
import type { ViewerMedia, ViewerProps } from './viewerTypes';

const MAX_ZOOM = 4;

/** The item on screen and one on each side, which is how neighbours are preloaded. */
const MOUNTED_SLIDES = 3;

const placesUpTo = (length: number) => Array.from({ length }, (_, place) => place);

export default function ViewerStage<Item extends ViewerMedia>(props: ViewerProps<Item>) {
  const { items, index, origin, onClose, onIndexChange, renderFooter, renderAction } = props;
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const root = useRef<View>(null);
  const pager = useRef<GalleryRefType>(null);
  const [firstId] = useState(items[index]?.id);
  const [turnedTo, setTurnedTo] = useState(index);
  const [chromeShown, setChromeShown] = useState(true);
  const [zoomedAt, setZoomedAt] = useState<number>();
  const [player, setPlayer] = useState<VideoPlayer | null>(null);

  const total = items.length;
  const current = Math.min(turnedTo, total - 1);
  const item = items[current];
  const frameOf = (media?: Item) =>
    media ? fitContainer(media.width / media.height, { width, height }) : { width, height };
  const motion = useViewerMotion({
    tile: item?.id === firstId ? origin : undefined,
    frame: frameOf(item),
    onClosed: onClose,
  });

  // Hiding the last item leaves the pager past the end.
  useEffect(() => {
    if (turnedTo !== current) pager.current?.setIndex(current);
  }, [turnedTo, current]);

  // The pager keeps the callbacks of its first render, so they must read no state.
  function arriveAt(place: number) {
    setTurnedTo(place);
    onIndexChange?.(place);
  }

  function turn(by: number) {
    const place = current + by;
    if (place < 0 || place >= total) return;
    pager.current?.setIndex(place);
    arriveAt(place);
  }
  useArrowKeys(root, turn);

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <View ref={root} style={styles.stage} onAccessibilityEscape={motion.close}>
        <Animated.View style={[styles.backdrop, motion.backdropStyle]} />
        <Animated.View style={[styles.stage, motion.pagerStyle]}>
          <Gallery
            ref={pager}
            data={placesUpTo(total)}
            initialIndex={index}
            windowSize={MOUNTED_SLIDES}
            gap={spacing.lg}
            maxScale={MAX_ZOOM}
            tapOnEdgeToItem={false}
            onIndexChange={arriveAt}
            onTap={() => setChromeShown((shown) => !shown)}
            onZoomBegin={setZoomedAt}
            onVerticalPull={motion.followPull}
            renderItem={(place) => (
              <ViewerSlide
                key={items[place]?.id}
                media={items[place]}
                frame={frameOf(items[place])}
                onScreen={place === current}
                zoomed={place === zoomedAt}
                onPlayerChange={setPlayer}
              />
            )}
          />
        </Animated.View>
        {/* As a prop, because the web ignores `box-none` in an animated style. */}
        <Animated.View
          pointerEvents="box-none"
          style={[StyleSheet.absoluteFill, motion.chromeStyle]}
        >
          <ViewerChrome
            shown={chromeShown || !item}
            position={current + 1}
            total={total}
            onTurn={turn}
            onClose={motion.close}
            action={item && renderAction?.(item)}
            missing={item ? undefined : (props.missing ?? null)}
          >
            {item && player && (
              <VideoControls key={item.id} player={player} durationMs={item.durationMs ?? 0} />
            )}
            {item && renderFooter?.(item)}
          </ViewerChrome>
        </Animated.View>
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.viewerPage },
}));
