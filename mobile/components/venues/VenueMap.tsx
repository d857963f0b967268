import { kmBetween, MAX_VENUE_PINS, type Area } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchMap } from '@/components/map';
import { Button, Card, Notice, Pending, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useVenue } from '@/hooks/venues/useVenue';
import { useVenueList, useVenuePins } from '@/hooks/venues/useVenueList';
import type { VenueSearch } from '@/hooks/venues/useVenueSearch';
import { formatDistance } from '@/services/distanceFormat';
import { errorMessage } from '@/services/errorMessages';
import { formatCount } from '@/services/format';
import { joinFacts, ratingWords } from '@/services/venueWords';
import { emptySearch } from './emptySearch';
import { HostRow } from './HostRow';
import { OpeningLine } from './OpeningStatus';
import { VenueFilterBar } from './VenueFilterBar';

interface Props {
  area: Area;
  search: VenueSearch;
}

const NO_PINS: never[] = [];

export function VenueMap({ area, search }: Props) {
  const { t } = useTranslation();
  const { data, error, refetch } = useVenuePins(area, search.filters);
  const pins = data?.items ?? NO_PINS;
  const [pressedId, setPressedId] = useState<string | null>(null);
  const selectedId = pins.some(({ id }) => id === pressedId) ? pressedId : null;
  return (
    <>
      <VenueFilterBar search={search} />
      <SearchMap
        {...{ area, pins, selectedId }}
        onSelect={(id) => setPressedId(id === selectedId ? null : id)}
      >
        {selectedId && <ChosenVenue key={selectedId} id={selectedId} area={area} />}
        {!selectedId && data?.truncated && (
          <Notice text={t('venues.map.truncated', { total: MAX_VENUE_PINS })} />
        )}
        {data?.items.length === 0 && <NothingFound area={area} search={search} />}
        {!data && error && (
          <Card style={styles.message}>
            <Text>{errorMessage(error)}</Text>
            <Button label={t('common.retry')} onPress={() => void refetch()} />
          </Card>
        )}
      </SearchMap>
    </>
  );
}

function ChosenVenue({ id, area }: { id: string; area: Area }) {
  const { t } = useTranslation();
  const { query, venue } = useVenue(id);
  if (!venue) {
    return (
      <Card>
        <Pending query={query} shape="row" count={1} />
      </Card>
    );
  }
  return (
    <HostRow type="venue" host={venue} pictureUrl={venue.cover?.thumbUrl}>
      <OpeningLine venue={venue} />
      <Text variant="meta" align="left">
        {joinFacts(
          ratingWords(venue),
          formatDistance(kmBetween(area, venue)),
          venue.goingCount > 0 && t('venues.going.brief', { total: formatCount(venue.goingCount) }),
        )}
      </Text>
    </HostRow>
  );
}

function NothingFound({ area, search }: Props) {
  const [page] = useVenueList(area, { ...search.filters, sort: search.choices.sort }).pages;
  if (!page || page.items.length) return null;
  const { title, action } = emptySearch(search, page.remedy);
  return (
    <Card style={styles.message}>
      <Text variant="name" align="center">
        {title}
      </Text>
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({ message: { gap: spacing.md } });
