import type { Media, NightEvent } from '@nightlife/contract';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gradient, Picture } from '@/components/ui';

export const pictureOf = ({ flyer, venue }: NightEvent) => flyer ?? venue.cover;

/** Where a flyer tends to have its title. */
const ABOVE_THE_MIDDLE = { left: '50%', top: '36%' };

interface Props {
  picture: Media | null;
  /** Only its colours, to put words on. */
  blurred?: boolean;
  style: StyleProp<ViewStyle>;
}

export function EventPicture({ picture, blurred, style }: Props) {
  return (
    <View style={[styles.frame, style]}>
      {picture ? (
        <Picture
          source={picture}
          blurRadius={blurred ? 30 : 0}
          contentPosition={ABOVE_THE_MIDDLE}
          style={[StyleSheet.absoluteFill, blurred && styles.bleeding]}
        />
      ) : (
        <Gradient name="cover" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // A blur fades at its edges, so they are kept outside the frame.
  bleeding: { transform: [{ scale: 2.5 }] },
});
