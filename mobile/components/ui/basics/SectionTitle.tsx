import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { Touchable } from '../controls/Touchable';
import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, action, style }: Props) {
  return (
    <View style={[styles.row, style]}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="chip" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.target },
  title: { flex: 1 },
  action: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
});
