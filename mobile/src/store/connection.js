import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    // Our server does not answer, whatever the device thinks of its network.
    isOffline: false,
    isCertificateRefused: false,
    isSocketDown: false,
    // Android would not start the service behind "Stay reachable".
    hasServiceFailed: false,
    isStorageFailing: false,
    // {screenKey, updatedAt} of each view whose data cannot be refreshed, by the view's id.
    shownData: {},
  },
  reducers: {
    connectionChanged: (state, { payload }) => void Object.assign(state, payload),
    dataShown(state, { payload: { id, ...shown } }) {
      state.shownData[id] = shown;
    },
    dataHidden(state, { payload: id }) {
      delete state.shownData[id];
    },
  },
});

export const { connectionChanged, dataShown, dataHidden } = connectionSlice.actions;

export const selectIsOffline = state => state.connection.isOffline;
