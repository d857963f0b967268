import type { HostType, NightEvent } from '@nightlife/contract';
import { useEffect } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Field } from '@/components/ui';
import { useApprovals } from '@/hooks/teams/useApprovals';
import { useMyHosts } from '@/hooks/teams/useMyHosts';
import { problemMessage } from '@/services/errorMessages';
import type { EventForm, EventRequest } from '@/utils/eventForm';

export type EventControl = Control<EventForm, unknown, EventRequest>;

interface Choice {
  id: string;
  name: string;
}

const distinct = (choices: (Choice | null | undefined)[]) => [
  ...new Map(choices.flatMap((choice) => (choice ? [[choice.id, choice] as const] : []))).values(),
];

/** The organiser's own venues and promoters, and those tied to the chosen one by an approval. */
export function HostFields({ control, event }: { control: EventControl; event?: NightEvent }) {
  const { t } = useTranslation();
  const { field: venue, fieldState } = useController({ control, name: 'venueId' });
  const { field: promoter } = useController({ control, name: 'promoterId' });
  const hosts = useMyHosts();
  const managed = hosts.data?.filter((host) => host.canManage) ?? [];
  const mine = (type: HostType) => managed.filter((host) => host.type === type);
  const ifMine = (id: string | null) => managed.find((host) => host.id === id)?.id;
  const approvedPromoters = useApprovals(ifMine(venue.value)).data ?? [];
  const approvingVenues = useApprovals(ifMine(promoter.value)).data ?? [];
  const venues = distinct([event?.venue, ...mine('venue'), ...approvingVenues]);
  const promoters = distinct([event?.promoter, ...mine('promoter'), ...approvedPromoters]);

  const onlyVenueId = venues.length === 1 ? venues[0]?.id : undefined;
  const { value: venueId, onChange: chooseVenue } = venue;
  useEffect(() => {
    if (!venueId && onlyVenueId) chooseVenue(onlyVenueId);
  }, [venueId, onlyVenueId, chooseVenue]);

  const chips = (
    choices: { id: string | null; name: string }[],
    field: typeof promoter | typeof venue,
  ) => (
    <ChipRow wrap>
      {choices.map(({ id, name }) => (
        <Chip
          key={id ?? 'none'}
          inset
          role="radio"
          label={name}
          selected={field.value === id}
          onPress={() => field.onChange(id)}
          style={{ maxWidth: '100%' }}
        />
      ))}
    </ChipRow>
  );
  const problem = fieldState.error?.message;

  return (
    <>
      <Field
        label={t('events.editor.venue')}
        hint={hosts.data && venues.length === 0 ? t('events.editor.noVenue') : undefined}
        error={problem && problemMessage(problem)}
      >
        {chips(venues, venue)}
      </Field>
      {promoters.length > 0 && (
        <Field label={t('events.editor.promoter')}>
          {chips([{ id: null, name: t('events.editor.noPromoter') }, ...promoters], promoter)}
        </Field>
      )}
    </>
  );
}
