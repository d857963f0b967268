import type { Mood, VenueSort } from '@nightlife/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface VenueChoices {
  moods: Mood[];
  openNow: boolean;
  sort: VenueSort;
  view: 'list' | 'map';
}

const initialState: VenueChoices = { moods: [], openNow: false, sort: 'distance', view: 'list' };

export const venueFiltersSlice = createSlice({
  name: 'venueFilters',
  initialState,
  reducers: {
    venueChoicesChanged: (state, { payload }: PayloadAction<Partial<VenueChoices>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { venueChoicesChanged } = venueFiltersSlice.actions;
