// What the user has typed or picked and not sent, by a key such as `thread:<id>`.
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

const PHOTOS = 'photos:';

export const photosKeyOf = roomId => PHOTOS + roomId;
export const replyKeyOf = threadId => `thread:${threadId}`;
export const noteKeyOf = threadId => `note:${threadId}`;

export const selectDraftPhotos = ({ drafts }) =>
  Object.entries(drafts).flatMap(([key, photos]) => (key.startsWith(PHOTOS) ? photos : []));

/** Whether a thread's composer holds a reply, a note or photos. */
export const selectHasThreadDraft = ({ drafts }, threadId) =>
  photosKeyOf(threadId) in drafts ||
  [replyKeyOf, noteKeyOf].some(keyOf => drafts[keyOf(threadId)]?.trim());
