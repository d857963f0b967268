import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Field, MenuGroup, SwitchRow } from '@/components/ui';
import { DateTimeField } from '@/components/ui/forms';
import { VenuePicker } from '@/components/venues/VenuePicker';
import { useEvent } from '@/hooks/events/useEvent';
import { useEvents } from '@/hooks/events/useEventLists';
import { usualSpecialEnd } from '@/hooks/feed/useComposer';
import { useMe } from '@/hooks/session';
import { useMyHosts } from '@/hooks/teams/useMyHosts';
import { useVenue } from '@/hooks/venues/useVenue';
import type { Draft } from '@/store/drafts';

interface Props {
  draft: Draft;
  onChange: (changes: Partial<Draft>) => void;
}

const OFFERED_EVENTS = 3;

export function VoiceChoice({ draft, onChange }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const hosts = useMyHosts().data?.filter(({ canManage }) => canManage) ?? [];
  if (!me || (!hosts.length && !draft.host)) return null;
  return (
    <Field label={t('feed.compose.postAs')}>
      <ChipRow wrap>
        <Chip
          inset
          icon="person"
          label={me.name}
          selected={!draft.host}
          onPress={() => onChange({ host: null, endsAt: null })}
        />
        {hosts.map(({ type, id, name }) => (
          <Chip
            key={id}
            inset
            icon={type === 'venue' ? 'business' : 'megaphone'}
            label={name}
            selected={draft.host?.id === id}
            onPress={() => onChange({ host: { type, id } })}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function TagChoice({ draft, onChange }: Props) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { venueId, eventId, host } = draft;
  const eventsAt = venueId ?? (host?.type === 'venue' ? host.id : null);
  const upcoming = useEvents(eventsAt ? { venueId: eventsAt, when: 'not_ended' } : null).items;
  const tagged = useEvent(eventId ?? undefined).data;
  const events = tagged ? [tagged] : upcoming.slice(0, eventsAt ? OFFERED_EVENTS : 0);
  return (
    <>
      <ChipRow wrap>
        {venueId ? (
          <TaggedVenue id={venueId} onRemove={() => onChange({ venueId: null, eventId: null })} />
        ) : (
          <Chip
            inset
            icon="location-outline"
            label={t('feed.compose.tagVenue')}
            onPress={() => setPicking(true)}
          />
        )}
        {events.map(({ id, title }) => (
          <Chip
            key={id}
            inset
            icon="calendar-outline"
            label={title}
            selected={id === eventId}
            onPress={() => onChange({ eventId: id === eventId ? null : id })}
          />
        ))}
      </ChipRow>
      <VenuePicker
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={({ id }) => onChange({ venueId: id, eventId: null })}
      />
    </>
  );
}

function TaggedVenue({ id, onRemove }: { id: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const name = useVenue(id).venue?.name ?? t('feed.compose.venue');
  return (
    <Chip
      selected
      icon="close"
      label={name}
      aria-label={t('feed.compose.untag', { name })}
      onPress={onRemove}
    />
  );
}

export function SpecialChoice({ draft: { endsAt }, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <MenuGroup>
        <SwitchRow
          label={t('feed.compose.special')}
          detail={t('feed.compose.specialDetail')}
          value={endsAt !== null}
          onChange={(on) => onChange({ endsAt: on ? usualSpecialEnd() : null })}
        />
      </MenuGroup>
      {endsAt !== null && (
        <DateTimeField
          label={t('feed.compose.endsAt')}
          mode="datetime"
          value={endsAt}
          onChange={(chosen) => chosen && onChange({ endsAt: chosen })}
        />
      )}
    </>
  );
}
