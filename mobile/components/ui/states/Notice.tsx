import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';

const icons = {
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface Props {
  text: string;
  tone?: keyof typeof icons;
  icon?: IconName;
}

/** A message that stays on the page, such as why a save failed. */
export function Notice({ text, tone = 'accent', icon = icons[tone] }: Props) {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Icon name={icon} color={tone} />
      <Text color={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.panel },
  text: { flex: 1 },
});
