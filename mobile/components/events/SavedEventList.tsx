import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui';
import { useSavedEvents } from '@/hooks/events/useEventLists';
import { EventCard } from './EventCard';

export function SavedEventList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useSavedEvents()}
      renderItem={({ item }) => <EventCard event={item} />}
      empty={{
        icon: 'bookmark-outline',
        title: t('events.empty.savedTitle'),
        body: t('events.empty.savedBody'),
        action: {
          label: t('events.actions.find'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true }),
        },
      }}
    />
  );
}
