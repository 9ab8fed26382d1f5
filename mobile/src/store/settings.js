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

export const selectMembership = ({ session: { user } }) =>
  user?.studioId ? `${user.id} ${user.studioId}` : null;

/** The choice is one member's in one studio, so it does not pass to the next to sign in. */
export const selectStaysReachable = state =>
  Boolean(selectMembership(state)) && state.settings.staysReachableFor === selectMembership(state);

export const selectServerAddress = state => state.settings.serverAddress ?? DEFAULT_SERVER_ADDRESS;
