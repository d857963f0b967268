import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Pending, SectionTitle, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useManagedEvents, type HostFilter } from '@/hooks/events/useEventLists';
import { briefOf, EventRow } from './EventRow';

const PAGE = 6;

/** A team's events with its drafts, as a titled section of a padded scroll view. */
export function ManagedEventList({ venueId, promoterId }: HostFilter) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const events = useManagedEvents({ venueId, promoterId }, PAGE);
  return (
    <View style={styles.list}>
      <SectionTitle
        title={t('events.title')}
        action={{
          label: t('events.actions.create'),
          onPress: () => navigation.navigate('EventEditor', { venueId, promoterId }),
        }}
      />
      {events.pages.length === 0 ? (
        <Pending query={{ error: events.error, refetch: events.refresh }} shape="row" />
      ) : (
        events.items.length === 0 && <Text color="muted">{t('events.empty.managed')}</Text>
      )}
      {events.items.map((event) => (
        <EventRow
          key={event.id}
          event={briefOf(event)}
          showsPhase
          onPress={() =>
            navigation.navigate(event.viewer.canManage ? 'EventManage' : 'Event', { id: event.id })
          }
        />
      ))}
      {events.hasMore && (
        <Button
          variant="secondary"
          label={t('events.showMore')}
          busy={events.isLoadingMore}
          onPress={events.loadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
