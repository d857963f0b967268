import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';

interface Props {
  title: string;
  count: number;
  /** Given while items are being selected. */
  onSelectAll?: () => void;
}

export function HourHeading({ title, count, onSelectAll }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="title" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Text color="muted" style={styles.count}>
        {count}
      </Text>
      {onSelectAll && (
        <IconButton
          icon="checkmark-circle-outline"
          variant="plain"
          label={t('gallery.select.hour', { hour: title })}
          onPress={onSelectAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target + spacing.sm,
    paddingTop: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flexShrink: 1 },
  count: { flexGrow: 1 },
});
