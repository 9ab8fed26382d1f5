// Who is signed in. The tokens themselves are in encrypted storage.
import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // `notice` is `expired` or `removed` while the user has to be told so.
  initialState: { user: null, dataOwner: null, clock: null, notice: null },
  reducers: {
    userChanged(state, { payload }) {
      state.user = payload;
      if (payload?.studioId) state.notice = null;
    },
    noticeChanged(state, { payload }) {
      state.notice = payload;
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

export const { userChanged, noticeChanged, dataOwnerChanged, clockSynced } = sessionSlice.actions;

export const selectUser = state => state.session.user;

export function selectStage({ session: { user } }) {
  if (!user) return 'signedOut';
  if (!user.displayName) return 'withoutProfile';
  return user.studioId ? 'inStudio' : 'withoutStudio';
}
