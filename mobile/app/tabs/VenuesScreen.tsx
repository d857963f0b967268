import { HomeHeader } from '@/components/location/HomeHeader';
import { PlacePrompt } from '@/components/location/PlacePrompt';
import { Screen } from '@/components/ui';
import { VenueList } from '@/components/venues/VenueList';
import { VenueMap } from '@/components/venues/VenueMap';
import { useAskForLocationOnce } from '@/hooks/location/useLocating';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useVenueSearch } from '@/hooks/venues/useVenueSearch';

export default function VenuesScreen() {
  useAskForLocationOnce();
  const { area } = useSearchArea();
  const search = useVenueSearch();
  const Results = search.choices.view === 'map' ? VenueMap : VenueList;
  return (
    <Screen background="home" header={<HomeHeader />} scroll={!area}>
      {area ? <Results area={area} search={search} /> : <PlacePrompt />}
    </Screen>
  );
}
