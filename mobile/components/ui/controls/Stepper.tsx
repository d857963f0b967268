import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Text } from '../basics/Text';
import { IconButton } from './IconButton';

interface Props {
  /** What is being counted; it names the two buttons. */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min = 0, max, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        haptic="select"
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="title" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="primary"
        label={t('common.increase', { label })}
        haptic="select"
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 28 },
});
