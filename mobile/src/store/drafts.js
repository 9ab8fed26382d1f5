// What the user has typed and not sent, by a key such as `thread:<id>`.
import { createSlice } from '@reduxjs/toolkit';
import { dataOwnerChanged } from './session';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftSaved(state, { payload: { key, value } }) {
      if (value) state[key] = value;
      else delete state[key];
    },
  },
  extraReducers: builder => builder.addCase(dataOwnerChanged, () => ({})),
});

export const { draftSaved } = draftsSlice.actions;
