import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { Text } from '../basics/Text';
import type { ButtonVariant } from '../controls/buttonColors';
import { IconButton } from '../controls/IconButton';

export interface TopBarProps {
  title?: string;
  leave?: 'back' | 'close';
  onLeave?: () => void;
  /** Buttons at the right. */
  right?: ReactNode;
  buttonVariant?: ButtonVariant;
}

export function TopBar({
  title,
  leave = 'back',
  onLeave,
  right,
  buttonVariant = 'plain',
}: TopBarProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={leave === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${leave}`)}
        variant={buttonVariant}
        onPress={onLeave ?? goBack}
      />
      <View style={styles.title}>
        {!!title && (
          <Text variant="title" role="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.topBar,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, pointerEvents: 'none' },
  right: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: sizes.target,
  },
});
