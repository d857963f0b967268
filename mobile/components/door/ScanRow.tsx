import type { Scan } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, MenuRow, Text } from '@/components/ui';
import { radii, shadows } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/theme';
import { formatTime } from '@/services/format';
import { resultLooks } from './resultLooks';

export function ScanRow({ scan, timeZone }: { scan: Scan; timeZone?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { result, reason, ticketType, scannedAt } = scan;
  const { fill, icon } = resultLooks[result];
  const details = [ticketType, reason && t(`events.door.reason.${reason}`)];
  return (
    <MenuRow
      label={t(`events.door.result.${result}`)}
      detail={details.filter(Boolean).join('\n')}
      leading={
        <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
          <Icon name={icon} size={20} color="white" />
        </View>
      }
      trailing={<Text color="muted">{formatTime(scannedAt, timeZone)}</Text>}
      style={styles.row}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: 64,
    paddingHorizontal: 14,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
