import type { Area } from '@nightlife/contract';
import { PagedList } from '@/components/ui';
import { useVenueList } from '@/hooks/venues/useVenueList';
import type { VenueSearch } from '@/hooks/venues/useVenueSearch';
import { emptySearch } from './emptySearch';
import { RatingPrompt } from './RatingPrompt';
import { VenueCard } from './VenueCard';
import { VenueFilterBar } from './VenueFilterBar';

export function VenueList({ area, search }: { area: Area; search: VenueSearch }) {
  const list = useVenueList(area, { ...search.filters, sort: search.choices.sort });
  return (
    <PagedList
      query={list}
      header={
        <>
          <VenueFilterBar search={search} />
          <RatingPrompt />
        </>
      }
      renderItem={({ item }) => <VenueCard venue={item} />}
      empty={emptySearch(search, list.pages[0]?.remedy)}
      keyboardDismissMode="on-drag"
    />
  );
}
