import type { Media, NightEvent } from '@nightlife/contract';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gradient, Picture } from '@/components/ui';

export const pictureOf = ({ flyer, venue }: NightEvent) => flyer ?? venue.cover;

/** Where a flyer tends to have its title. */
const ABOVE_THE_MIDDLE = { left: '50%', top: '36%' };

interface Props {
  picture: Media | null;
  style: StyleProp<ViewStyle>;
}

export function EventPicture({ picture, style }: Props) {
  return (
    <View style={[styles.frame, style]}>
      {picture ? (
        <Picture
          source={picture}
          contentPosition={ABOVE_THE_MIDDLE}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Gradient name="cover" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
