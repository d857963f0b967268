import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, shadows, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  /** The next step. */
  action?: { label: string; onPress: () => void; busy?: boolean };
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <Text variant="cardTitle" role="heading" align="center">
        {title}
      </Text>
      {!!body && (
        <Text align="center" style={styles.body}>
          {body}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  state: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 48,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    ...shadows.card,
  },
  body: { maxWidth: 300 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.section },
}));
