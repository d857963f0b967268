import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { signedIn: false },
  reducers: {
    signedIn: () => ({ signedIn: true }),
    signedOut: () => ({ signedIn: false }),
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
