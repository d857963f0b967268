import { limits, type Position } from '@nightlife/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fix, LocationProblem } from '@/services/device/location';

/** What the lists are centred on: the phone, a place chosen by name, or a spot on the map. */
export type Centre = Position & ({ source: 'device' | 'map' } | { source: 'place'; name: string });

interface AreaState {
  centre: Centre | null;
  radiusKm: number;
  /** Where the phone last was. */
  fix: Fix | null;
  locating: boolean;
  problem: LocationProblem | null;
  /** The system's permission prompt has been shown. */
  asked: boolean;
  demoOfferDeclined: boolean;
}

const initialState: AreaState = {
  centre: null,
  radiusKm: limits.defaultRadiusKm,
  fix: null,
  locating: false,
  problem: null,
  asked: false,
  demoOfferDeclined: false,
};

export const areaSlice = createSlice({
  name: 'area',
  initialState,
  reducers: {
    centreChosen(state, { payload }: PayloadAction<Centre>) {
      state.centre = payload;
      state.locating = false;
      state.problem = null;
    },
    radiusChosen(state, { payload }: PayloadAction<number>) {
      state.radiusKm = payload;
    },
    locatingStarted(state) {
      state.locating = true;
      state.asked = true;
      state.problem = null;
    },
    // An answer that comes after the user gave up waiting and chose a place changes nothing.
    locatingFailed(state, { payload }: PayloadAction<LocationProblem>) {
      if (state.locating) state.problem = payload;
      state.locating = false;
    },
    located(state, { payload }: PayloadAction<Fix>) {
      state.fix = payload;
      if (state.locating || !state.centre || state.centre.source === 'device') {
        state.centre = { source: 'device', lat: payload.lat, lng: payload.lng };
      }
      state.locating = false;
      state.problem = null;
    },
    demoOfferDeclined(state) {
      state.demoOfferDeclined = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase('store/restored', (state) => ({ ...initialState, ...state, locating: false })),
});

export const areaActions = areaSlice.actions;
