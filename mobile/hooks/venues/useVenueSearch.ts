import type { SearchRemedy } from '@nightlife/contract';
import { useState } from 'react';
import { useDebounced } from '@/hooks/data';
import { useAppDispatch, useAppSelector } from '@/store';
import { areaActions } from '@/store/area';
import { venueChoicesChanged, type VenueChoices } from '@/store/venueFilters';
import type { VenueFilters } from './useVenueList';

/** What the Venues tab is looking for. All but the typed name is remembered. */
export function useVenueSearch() {
  const dispatch = useAppDispatch();
  const choices = useAppSelector((state) => state.venueFilters);
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const filters: VenueFilters = { mood: choices.moods, openNow: choices.openNow, q };
  const choose = (changes: Partial<VenueChoices>) => void dispatch(venueChoicesChanged(changes));

  function applyRemedy({ drop, radiusKm }: SearchRemedy) {
    if (drop.includes('q')) setTyped('');
    if (drop.includes('mood')) choose({ moods: [] });
    if (drop.includes('openNow')) choose({ openNow: false });
    if (radiusKm) dispatch(areaActions.radiusChosen(radiusKm));
  }

  return { choices, choose, typed, setTyped, filters, applyRemedy };
}

export type VenueSearch = ReturnType<typeof useVenueSearch>;
