import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { AdmittedCount } from '@/components/door/AdmittedCount';
import { ScanRow } from '@/components/door/ScanRow';
import { PagedList, Screen, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useScans } from '@/hooks/door/useScans';
import { useEvent } from '@/hooks/events/useEvent';
import { themedStyles } from '@/hooks/theme';

export default function ScanActivityScreen({ route }: ScreenProps<'ScanActivity'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { eventId } = route.params;
  const event = useEvent(eventId).data;
  const { query, admittedCount } = useScans(eventId, { live: true });
  return (
    <Screen title={t('events.door.activity')}>
      <PagedList
        query={query}
        skeleton="row"
        gap={spacing.sm}
        header={
          <View style={styles.header}>
            <Text variant="title" color="white" align="center" numberOfLines={2}>
              {event?.title}
            </Text>
            <AdmittedCount count={admittedCount} />
          </View>
        }
        renderItem={({ item }) => <ScanRow scan={item} timeZone={event?.timeZone} />}
        empty={{
          icon: 'scan-outline',
          title: t('events.door.noScans'),
          body: t('events.door.noScansBody'),
        }}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.plum,
  },
}));
