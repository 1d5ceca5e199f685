import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type CustomerSummary } from '../services/api';

/** Equals the number of charts that stay readable offline. */
const MAX_RECENT_CUSTOMERS = 50;

interface RecentCustomersState {
  /** The charts opened on this device, latest first. */
  customers: CustomerSummary[];
}

const initialState: RecentCustomersState = { customers: [] };

export const recentCustomersSlice = createSlice({
  name: 'recentCustomers',
  initialState,
  reducers: {
    recordChartOpened(state, { payload }: PayloadAction<CustomerSummary>) {
      // The payload may be a whole Customer, whose other fields must not be stored.
      const { id, chart_no, name, birth_date, phone } = payload;
      state.customers = [
        { id, chart_no, name, birth_date, phone },
        ...state.customers.filter(customer => customer.id !== id),
      ].slice(0, MAX_RECENT_CUSTOMERS);
    },
  },
  extraReducers: builder =>
    // Applies later edits, and drops the customers that the desktop program has deleted.
    builder.addMatcher(
      api.endpoints.listCustomerSummaries.matchFulfilled,
      (state, { payload: summaries, meta }) => {
        const requestedIds = meta.arg.originalArgs.ids.split(',');
        state.customers = state.customers.flatMap(customer =>
          requestedIds.includes(customer.id)
            ? summaries.filter(summary => summary.id === customer.id)
            : customer,
        );
      },
    ),
});

export const { recordChartOpened } = recentCustomersSlice.actions;
