import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, marginHorizontal: spacing.gutter } });
