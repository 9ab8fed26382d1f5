// Who is signed in. The tokens themselves are in encrypted storage.
import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, dataOwner: null, clock: null },
  reducers: {
    userChanged(state, { payload }) {
      state.user = payload;
    },
    /** Every slice that holds studio data empties itself on this action. */
    dataOwnerChanged(state, { payload }) {
      Object.assign(state, { dataOwner: payload, clock: null });
    },
    clockSynced(state, { payload }) {
      state.clock = payload;
    },
  },
});

export const { userChanged, dataOwnerChanged, clockSynced } = sessionSlice.actions;

export const selectUser = state => state.session.user;

export function selectStage({ session: { user } }) {
  if (!user) return 'signedOut';
  if (!user.displayName) return 'withoutProfile';
  return user.studioId ? 'inStudio' : 'withoutStudio';
}
