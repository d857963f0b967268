import { createSlice } from '@reduxjs/toolkit';

export const areaSlice = createSlice({ name: 'area', initialState: {}, reducers: {} });
