import { Image } from 'expo-image';
import { themedStyles, useReducedMotion } from '@/hooks/theme';
import { addressOf, thumbhashOf, type PictureProps } from './pictureProps';

export function Picture(props: PictureProps) {
  const { source: _source, size: _size, alt = '', contentFit = 'cover', style, ...image } = props;
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const uri = addressOf(props);
  const thumbhash = thumbhashOf(props);
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={contentFit}
      contentFit={contentFit}
      cachePolicy="memory-disk"
      transition={reducedMotion ? 0 : 150}
      accessibilityLabel={alt}
      accessible={alt !== ''}
      {...image}
      style={[styles.picture, style]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({ picture: { backgroundColor: colors.divider } }));
