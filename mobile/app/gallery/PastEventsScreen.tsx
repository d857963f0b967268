import type { PastEvent } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { PastEventCard } from '@/components/gallery/PastEventCard';
import { PagedList, Screen, SectionTitle } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePastEvents } from '@/hooks/gallery/usePastEvents';
import { formatInstant } from '@/services/format';

const monthOf = ({ startsAt, timeZone }: PastEvent) =>
  formatInstant(startsAt, { month: 'long', year: 'numeric', timeZone });

export default function PastEventsScreen({ route, navigation }: ScreenProps<'PastEvents'>) {
  const { t } = useTranslation();
  const scope = route.params ?? {};
  const query = usePastEvents(scope);
  const months = query.items.map(monthOf);
  const empty =
    scope.venueId || scope.promoterId
      ? { title: t('gallery.past.hostEmptyTitle'), body: t('gallery.past.hostEmptyBody') }
      : { title: t('gallery.past.emptyTitle'), body: t('gallery.past.emptyBody') };
  const findEvents = () => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true });

  return (
    <Screen title={t('gallery.past.title')} background="home">
      <PagedList
        query={query}
        empty={{
          ...empty,
          icon: 'images-outline',
          action: { label: t('gallery.past.emptyAction'), onPress: findEvents },
        }}
        renderItem={({ item, index }) => (
          <>
            {months[index] !== months[index - 1] && (
              <SectionTitle title={monthOf(item)} style={styles.month} />
            )}
            <PastEventCard event={item} />
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ month: { marginBottom: spacing.xs } });
