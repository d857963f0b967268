import type { NightEvent } from '@nightlife/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useQueuedToggle } from '@/hooks/data';
import { api } from '@/services/api';
import { findEntity, patchEntity, queryClient, type EntityRef } from '@/services/cache';
import { savedEventsKey } from './useEventLists';

const eventRef = (id: string): EntityRef<NightEvent> => ({ id, has: 'ticketTypes' });

const eventKey = (id: string | undefined) => ['events', 'one', id];

/** Opens at once from any list that holds the event, and always asks again, for the stock. */
export function useEvent(id: string | undefined) {
  return useQuery({
    queryKey: eventKey(id),
    queryFn: id ? ({ signal }) => api.getEvent({ params: { id }, signal }) : skipToken,
    initialData: () => (id ? findEntity(eventRef(id)) : undefined),
    initialDataUpdatedAt: 0,
    staleTime: 0,
  });
}

/** Shows a newer copy of an event wherever it is cached. */
export const showEvent = (event: NightEvent) =>
  patchEntity(eventRef(event.id), (cached) => ({ ...cached, ...event }));

export const refreshEvent = (id: string) =>
  queryClient.invalidateQueries({ queryKey: eventKey(id) });

export const useRsvp = ({ id, viewer }: NightEvent) =>
  useQueuedToggle<NightEvent>({
    name: 'rsvp',
    entity: eventRef(id),
    value: viewer.rsvped,
    apply: (event, rsvped) =>
      event.viewer.rsvped === rsvped
        ? event
        : {
            ...event,
            rsvpCount: event.rsvpCount + (rsvped ? 1 : -1),
            viewer: { ...event.viewer, rsvped },
          },
    send: (on) => (on ? api.rsvp : api.withdrawRsvp)({ params: { id } }),
  });

export const useSaveEvent = ({ id, viewer }: NightEvent) =>
  useQueuedToggle<NightEvent>({
    name: 'save',
    entity: eventRef(id),
    value: viewer.saved,
    apply: (event, saved) =>
      event.viewer.saved === saved ? event : { ...event, viewer: { ...event.viewer, saved } },
    send: (on) => (on ? api.saveEvent : api.unsaveEvent)({ params: { id } }),
    onSaved: () => void queryClient.invalidateQueries({ queryKey: savedEventsKey }),
  });
