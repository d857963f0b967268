import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { InsetPanel } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  icon?: IconName;
}

export function FactTile({ label, value, icon }: Props) {
  return (
    <InsetPanel style={styles.tile} accessible>
      <View style={styles.caption}>
        {icon && <Icon name={icon} size={16} color="muted" />}
        <Text variant="meta">{label}</Text>
      </View>
      <Text variant="name">{value}</Text>
    </InsetPanel>
  );
}

/** Lays tiles out in two columns. */
export function FactGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
