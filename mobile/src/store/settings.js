// Choices that belong to the device, and outlast a sign-out.
import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SERVER_ADDRESS } from '../config/serverAddress';

export const settingsSlice = createSlice({
  name: 'settings',
  // A null language follows the device.
  initialState: { language: null, serverAddress: null },
  reducers: { settingsChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectIsAppLockOn = state => Boolean(state.settings.isAppLockOn);

export const selectServerAddress = state => state.settings.serverAddress ?? DEFAULT_SERVER_ADDRESS;
