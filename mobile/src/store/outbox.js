// Messages that the server has not yet confirmed. One with a `failure` waits for a retry.
import { createSlice } from '@reduxjs/toolkit';
import { dataOwnerChanged } from './session';

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    messageQueued(state, { payload }) {
      state.push(payload);
    },
    messageChanged: (state, { payload }) =>
      state.map(entry => (entry.id === payload.id ? { ...entry, ...payload } : entry)),
    messageRemoved: (state, { payload: id }) => state.filter(entry => entry.id !== id),
    sendingInterrupted: state =>
      state.map(entry => ({ ...entry, failure: entry.failure ?? { code: 'unreachable' } })),
  },
  extraReducers: builder => builder.addCase(dataOwnerChanged, () => []),
});

export const { messageQueued, messageChanged, messageRemoved, sendingInterrupted } =
  outboxSlice.actions;
