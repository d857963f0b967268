import { createSlice } from '@reduxjs/toolkit';

export const venueFiltersSlice = createSlice({
  name: 'venueFilters',
  initialState: {},
  reducers: {},
});
