// The queue of edits that the server has not yet confirmed, oldest first. An edit is
//
//   id, owner            the owner is a server, user and studio, as in the session's `dataOwner`
//   kind                 addRecord, editRecord or editPatient
//   patientId, patientName, targetId
//   changes, editedAt    the changed fields, and when, by the server's clock
//   basedOn              those fields as their writer saw them
//   isPinned             its time is final, so that sending it again changes nothing
//   uploadedUrl          where its picture went
//   refusal              why it waits for the user
import { createSelector, createSlice } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { GROUP_EDIT_FIELDS } from 'rules/groupEdits.js';

export const editsSlice = createSlice({
  name: 'edits',
  initialState: { queue: [], lastPinnedAt: 0, lostCount: 0 },
  reducers: {
    editQueued(state, { payload: { edit, replacedIds } }) {
      state.queue = [...state.queue.filter(({ id }) => !replacedIds.includes(id)), edit];
    },
    editChanged(state, { payload }) {
      state.queue = state.queue.map(edit =>
        edit.id === payload.id ? { ...edit, ...payload } : edit,
      );
    },
    /** Whatever the phone's clock did, times rise in the queue's order and never pass `now`. */
    timesPinned(state, { payload: { owner, now } }) {
      for (const edit of state.queue) {
        if (edit.owner !== owner || edit.isPinned) continue;
        state.lastPinnedAt = Math.min(Math.max(edit.editedAt, state.lastPinnedAt + 1), now);
        Object.assign(edit, { editedAt: state.lastPinnedAt, isPinned: true });
      }
    },
    /** Removes the edit, and drops its fields from earlier refused edits, which it supersedes. */
    editSynced(state, { payload: { id, targetId, changes } }) {
      // Additions and removals supersede nothing: they may be of other tags.
      const superseded = difference(Object.keys(changes), GROUP_EDIT_FIELDS);
      const position = state.queue.findIndex(edit => edit.id === id);
      state.queue = state.queue
        .map((edit, index) =>
          index < position && edit.targetId === targetId
            ? { ...edit, changes: omit(edit.changes, superseded) }
            : edit,
        )
        .filter(edit => edit.id !== id && !isEmpty(edit.changes));
    },
    editsDiscarded(state, { payload: ids }) {
      state.queue = state.queue.filter(({ id }) => !ids.includes(id));
    },
    lossReported(state, { payload: count }) {
      state.lostCount = count;
    },
  },
});

export const { editQueued, editChanged, timesPinned, editSynced, editsDiscarded, lossReported } =
  editsSlice.actions;

/** The signed-in user's own edits. Another's, left by a session that expired, stay out of sight. */
export const selectEdits = createSelector(
  [state => state.edits.queue, ({ session }) => session.user && session.dataOwner],
  (queue, owner) => queue.filter(edit => edit.owner === owner),
);
