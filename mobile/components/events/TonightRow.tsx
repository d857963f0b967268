import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEvents } from '@/hooks/events/useEventLists';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { EventShelf } from './EventShelf';

const ROW_LENGTH = 10;

/** What is on now or later tonight nearby. It brings its own gutter. */
export function TonightRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { area } = useSearchArea();
  const { items } = useEvents(area && { ...area, when: 'now_or_tonight', limit: ROW_LENGTH });
  return (
    <EventShelf
      title={t('events.tonight')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true }),
      }}
      events={items}
    />
  );
}
