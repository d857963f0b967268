import { eventPhase, type EventPhase } from '@nightlife/contract';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EventCard } from '@/components/events/EventCard';
import { EventFilters, NO_FILTERS } from '@/components/events/EventFilters';
import { EventShelf } from '@/components/events/EventShelf';
import { HomeHeader } from '@/components/location/HomeHeader';
import { PlacePrompt } from '@/components/location/PlacePrompt';
import { openPlaceSheet } from '@/components/location/placeSheetState';
import { PagedList, Screen, ScreenScroll, SectionTitle } from '@/components/ui';
import type { EmptyStateProps } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { refreshStaleLists, useEvents } from '@/hooks/events/useEventLists';
import { useSearchArea } from '@/hooks/location/useSearchArea';

export default function EventsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { area } = useSearchArea();
  const [filters, setFilters] = useState(NO_FILTERS);
  const { when, mood } = filters;
  const upcoming = useEvents(area && { ...area, mood, when });
  const includesNow = when === undefined || when === 'tonight';
  const onNow = useEvents(area && includesNow ? { ...area, mood, when: 'now' } : null);
  useFocusEffect(refreshStaleLists);

  // An event moves up when it starts and leaves when it ends, without waiting for a refresh.
  const now = useNow();
  const fetched = new Map([...onNow.items, ...upcoming.items].map((event) => [event.id, event]));
  const inPhase = (phase: EventPhase) =>
    [...fetched.values()].filter((event) => eventPhase(event, now) === phase);

  const empty: Omit<EmptyStateProps, 'icon'> =
    when || mood.length > 0
      ? {
          title: t('events.empty.filteredTitle'),
          body: t('events.empty.filteredBody'),
          action: { label: t('events.filters.clear'), onPress: () => setFilters(NO_FILTERS) },
        }
      : {
          title: t('events.empty.nearbyTitle'),
          body: t('events.empty.nearbyBody'),
          action: { label: t('events.empty.nearbyAction'), onPress: openPlaceSheet },
        };
  const pastEvents = { label: t('events.past'), onPress: () => navigation.navigate('PastEvents') };

  return (
    <Screen background="home" header={<HomeHeader />}>
      {area ? (
        <>
          <EventFilters value={filters} radiusKm={area.radiusKm} onChange={setFilters} />
          <PagedList
            query={upcoming}
            data={inPhase('upcoming')}
            renderItem={({ item }) => <EventCard event={item} />}
            onRefresh={includesNow ? onNow.refresh : undefined}
            header={
              <>
                <EventShelf
                  title={t('events.onNow')}
                  events={inPhase('on_now')}
                  onEndReached={onNow.loadMore}
                />
                <SectionTitle
                  title={t('events.comingUp')}
                  action={pastEvents}
                  style={styles.title}
                />
              </>
            }
            empty={{ icon: 'calendar-outline', ...empty }}
          />
        </>
      ) : (
        <ScreenScroll>
          <SectionTitle title={t('events.comingUp')} action={pastEvents} />
          <PlacePrompt />
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.gutter, marginBottom: -spacing.md },
});
