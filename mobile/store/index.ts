import { combineSlices, configureStore, createAction, type Action } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { areaSlice } from './area';
import { draftsSlice } from './drafts';
import { sessionSlice, signedOut } from './session';
import { ticketsSlice } from './tickets';
import { uploadsSlice } from './uploads';
import { venueFiltersSlice } from './venueFilters';

/** These survive a restart. Like every slice, they are emptied at sign-out. */
export const persistedSlices = [
  areaSlice,
  venueFiltersSlice,
  draftsSlice,
  uploadsSlice,
  ticketsSlice,
] as const;

const slices = combineSlices(sessionSlice, ...persistedSlices);

export type RootState = ReturnType<typeof slices>;

export const restored = createAction<Partial<RootState>>('store/restored');

function reducer(state: RootState | undefined, action: Action): RootState {
  if (signedOut.match(action)) return slices(undefined, action);
  if (restored.match(action)) return slices({ ...state, ...action.payload }, action);
  return slices(state, action);
}

export const store = configureStore({ reducer });

export type AppDispatch = typeof store.dispatch;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
