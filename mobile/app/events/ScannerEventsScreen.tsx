import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { EventRow } from '@/components/events/EventRow';
import { DarkScope, PagedList, Screen, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useScannerEvents } from '@/hooks/door/useScans';

export default function ScannerEventsScreen({ navigation }: ScreenProps<'ScannerEvents'>) {
  const { t } = useTranslation();
  const events = useScannerEvents();
  return (
    <DarkScope>
      <Screen title={t('events.door.title')}>
        <PagedList
          query={events}
          skeleton="row"
          gap={spacing.md}
          header={
            events.items.length > 0 && <Text style={styles.hint}>{t('events.door.pick')}</Text>
          }
          renderItem={({ item }) => (
            <EventRow
              event={item}
              showsPhase
              onPress={() => navigation.navigate('Scanner', { eventId: item.id })}
            />
          )}
          empty={{
            icon: 'scan-outline',
            title: t('events.door.noEvents'),
            body: t('events.door.noEventsBody'),
            action: { label: t('common.refresh'), onPress: () => void events.refresh() },
          }}
        />
      </Screen>
    </DarkScope>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.gutter } });
