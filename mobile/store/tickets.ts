import type { Ticket } from '@nightlife/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Kept apart from the query cache, which may drop things: a ticket must open with no signal. */
const initialState: { items: Ticket[] } = { items: [] };

export const ticketsSlice = createSlice({
  name: 'tickets',
  initialState,
  reducers: {
    walletFetched(state, { payload }: PayloadAction<Ticket[]>) {
      state.items = payload;
    },
    ticketsReceived(state, { payload }: PayloadAction<Ticket[]>) {
      for (const ticket of payload) {
        const index = state.items.findIndex((each) => each.id === ticket.id);
        state.items[index < 0 ? state.items.length : index] = ticket;
      }
    },
  },
});

export const { walletFetched, ticketsReceived } = ticketsSlice.actions;
