import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { IdentityCard } from '@/components/account/IdentityCard';
import { spacing } from '@/constants/theme';

/** The head of a person's or promoter's page, with its content stacked. */
export function ProfileCard({ children, ...identity }: ComponentProps<typeof IdentityCard>) {
  return (
    <View style={styles.gutter}>
      <IdentityCard {...identity}>
        {!!children && <View style={styles.content}>{children}</View>}
      </IdentityCard>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  content: { flex: 1, gap: spacing.md },
});
