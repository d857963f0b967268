import type { Media } from '@nightlife/contract';
import { Image, type ImageProps } from 'expo-image';
import { themedStyles, useReducedMotion } from '@/hooks/theme';

/** An uploaded photo or poster, or the address of any other picture. */
export type PictureSource = Pick<Media, 'thumbUrl' | 'displayUrl' | 'thumbhash'> | string;

interface Props extends Omit<ImageProps, 'source'> {
  source: PictureSource;
  /** Lists take `thumb`; `display` is for a picture that fills the screen. */
  size?: 'thumb' | 'display';
}

export function Picture({ source, size = 'thumb', alt = '', style, ...props }: Props) {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const uri = typeof source === 'string' ? source : source[`${size}Url`];
  const thumbhash = typeof source === 'string' ? undefined : source.thumbhash;
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={props.contentFit ?? 'cover'}
      contentFit="cover"
      cachePolicy="memory-disk"
      transition={reducedMotion ? 0 : 150}
      alt={alt}
      accessibilityLabel={alt}
      accessible={alt !== ''}
      {...props}
      style={[styles.picture, style]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({ picture: { backgroundColor: colors.divider } }));
