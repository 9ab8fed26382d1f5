import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false },
  reducers: {
    offlineChanged(state, { payload }) {
      state.isOffline = payload;
    },
  },
});

export const { offlineChanged } = connectionSlice.actions;
