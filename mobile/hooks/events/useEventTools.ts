import type { EventChanges, NewEvent, NightEvent } from '@nightlife/contract';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshMe } from '@/hooks/session';
import { api, newIdempotencyKey } from '@/services/api';
import { queryClient } from '@/services/cache';
import { showError } from '@/services/errorMessages';
import { showEvent } from './useEvent';

function onEventSaved(event: NightEvent): NightEvent {
  showEvent(event);
  void queryClient.invalidateQueries({ queryKey: ['events'] });
  return event;
}

/** Saves over the event with this id, or else creates one: once, however often a lost reply is retried. */
export function useEventSaver(id: string | undefined) {
  const [idempotencyKey] = useState(newIdempotencyKey);
  return async (body: NewEvent) =>
    onEventSaved(
      await (id
        ? api.updateEvent({ params: { id }, body })
        : api.createEvent({ body, idempotencyKey })),
    );
}

export const useSetEventStatus = (id: string) =>
  useMutation({
    mutationFn: (status: NonNullable<EventChanges['status']> | 'cancelled') =>
      status === 'cancelled'
        ? api.cancelEvent({ params: { id } })
        : api.updateEvent({ params: { id }, body: { status } }),
    onSuccess: onEventSaved,
    onError: showError,
  });

export const useSales = (id: string) =>
  useQuery({
    queryKey: ['events', 'sales', id],
    queryFn: ({ signal }) => api.getSales({ params: { id }, signal }),
    staleTime: 0,
  });

export const useVenueTimeZone = (id: string) =>
  useQuery({
    queryKey: ['events', 'venueTimeZone', id],
    queryFn: id
      ? async ({ signal }) => (await api.getVenue({ params: { id }, signal })).timeZone
      : skipToken,
    staleTime: 0,
  }).data;

export function useScanners(id: string) {
  const queryKey = ['door', 'scanners', id];
  // The organiser may have added or removed their own number, and with it the scanner role.
  const onSuccess = () => {
    void refreshMe();
    return queryClient.invalidateQueries({ queryKey: ['door'] });
  };
  return {
    list: useQuery({
      queryKey,
      queryFn: async ({ signal }) => (await api.listScanners({ params: { id }, signal })).items,
    }),
    add: useMutation({
      mutationFn: (mobile: string) => api.addScanner({ params: { id }, body: { mobile } }),
      onSuccess,
    }),
    remove: useMutation({
      mutationFn: (scannerId: string) => api.removeScanner({ params: { id, scannerId } }),
      onSuccess,
      onError: showError,
    }),
  };
}
