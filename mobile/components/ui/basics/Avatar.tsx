import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { initialsOf } from '@/utils/initials';
import { Picture } from './Picture';
import { Text } from './Text';

interface Props {
  name: string;
  url?: string | null;
  size?: number;
}

export function Avatar({ name, url, size = 44 }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: size, height: size }]} aria-hidden>
      {url ? (
        <Picture source={url} style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant="name"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.52 }}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
}));
