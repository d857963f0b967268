import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

const AVATAR_SIZE = 80;
const RING = 4;
const OVERHANG = AVATAR_SIZE / 2 + RING;

/** For its buttons: they grow from their labels' width, so that they wrap before a label does. */
export const sharesRow = { flexGrow: 1 };

interface Props {
  name: string;
  avatarUrl: string | null;
  line: string;
  /** Buttons, side by side where there is room. */
  children?: ReactNode;
}

/** A card whose avatar breaks its top edge. */
export function IdentityCard({ name, avatarUrl, line, children }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.ring}>
        <Avatar name={name} url={avatarUrl} size={AVATAR_SIZE} />
      </View>
      <Text variant="detailTitle" role="heading" align="center">
        {name}
      </Text>
      <Text color="muted" align="center">
        {line}
      </Text>
      {!!children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: spacing.xs, marginTop: OVERHANG, paddingTop: 0 },
  ring: {
    alignSelf: 'center',
    marginTop: -OVERHANG,
    marginBottom: spacing.xs,
    padding: RING,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
}));
