import { StyleSheet, View, type ViewStyle } from 'react-native';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { useTheme } from '@/hooks/theme';
import { addressOf, thumbhashOf, type PictureProps } from './pictureProps';

function averageColor(thumbhash: string): string {
  const { r, g, b } = thumbHashToAverageRGBA(
    Uint8Array.from(atob(thumbhash), (byte) => byte.charCodeAt(0)),
  );
  // eslint-disable-next-line no-restricted-syntax -- The colour is the picture's, not the theme's.
  return `rgb(${[r, g, b].map((share) => Math.round(share * 255)).join(', ')})`;
}

/**
 * A plain image over its average colour. In a browser expo-image encodes a PNG of the thumbhash and
 * redraws several times for each picture, which costs a scrolling list its frames.
 */
export function Picture(props: PictureProps) {
  const { alt = '', contentFit = 'cover', contentPosition, style } = props;
  const { colors } = useTheme();
  const uri = addressOf(props);
  const thumbhash = thumbhashOf(props);
  const backgroundColor = thumbhash ? averageColor(thumbhash) : colors.divider;
  return (
    <View style={[styles.frame, { backgroundColor }, style as ViewStyle]}>
      <img
        // A recycled element would show its old picture until the new one arrived.
        key={uri}
        src={uri}
        alt={alt}
        decoding="async"
        draggable={false}
        // The plain colour looks better than a browser's broken-image mark, as for a picked HEIC.
        onError={({ currentTarget }) => (currentTarget.style.opacity = '0')}
        style={{
          ...fill,
          color: colors.clear,
          objectFit: contentFit,
          objectPosition: contentPosition && `${contentPosition.left} ${contentPosition.top}`,
        }}
      />
    </View>
  );
}

const fill = { position: 'absolute', width: '100%', height: '100%' } as const;

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
