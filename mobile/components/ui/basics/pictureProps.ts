import type { Media } from '@nightlife/contract';
import type { ImageProps } from 'expo-image';

/** An uploaded photo or poster, or the address of any other picture. */
export type PictureSource = Pick<Media, 'thumbUrl' | 'displayUrl' | 'thumbhash'> | string;

export interface PictureProps extends Pick<
  ImageProps,
  'alt' | 'style' | 'transition' | 'cachePolicy' | 'allowDownscaling'
> {
  source: PictureSource;
  /** Lists take `thumb`; `display` is for a picture that fills the screen. */
  size?: 'thumb' | 'display';
  contentFit?: 'cover' | 'contain';
  /** Which part stays in view, in percentages. */
  contentPosition?: { left: string; top: string };
}

export const addressOf = ({ source, size = 'thumb' }: PictureProps) =>
  typeof source === 'string' ? source : source[`${size}Url`];

export const thumbhashOf = ({ source }: PictureProps) =>
  typeof source === 'string' ? '' : source.thumbhash;
