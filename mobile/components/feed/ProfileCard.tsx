import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

interface Props {
  name: string;
  avatarUrl: string | null;
  line: string;
  children?: ReactNode;
}

const AVATAR = 80;

/** The head of a person's or promoter's page, with the avatar breaking its top edge. */
export function ProfileCard({ name, avatarUrl, line, children }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.ring}>
        <Avatar name={name} url={avatarUrl} size={AVATAR} />
      </View>
      <View>
        <Text variant="detailTitle" role="heading" align="center">
          {name}
        </Text>
        <Text color="muted" align="center">
          {line}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    marginTop: AVATAR / 2 + spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingTop: 0,
  },
  ring: {
    alignSelf: 'center',
    marginTop: -AVATAR / 2,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
