import { useTranslation } from 'react-i18next';
import { useEvents, type HostFilter } from '@/hooks/events/useEventLists';
import { EventShelf } from './EventShelf';

/** A venue's or promoter's events that are on now or to come. It brings its own gutter. */
export function EventStrip({ venueId, promoterId }: HostFilter) {
  const { t } = useTranslation();
  const { items, loadMore } = useEvents({ venueId, promoterId, when: 'not_ended' });
  return <EventShelf title={t('events.title')} events={items} onEndReached={loadMore} />;
}
