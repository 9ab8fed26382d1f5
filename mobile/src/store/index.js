// The app's own state, in memory. services/storage/persistence.js saves and restores it.
import { combineSlices, configureStore, createDynamicMiddleware } from '@reduxjs/toolkit';
import { connectionChanged, connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { editsSlice } from './edits';
import { outboxSlice } from './outbox';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';

export const rootReducer = combineSlices(
  sessionSlice,
  settingsSlice,
  draftsSlice,
  outboxSlice,
  editsSlice,
  connectionSlice,
);

const { middleware, addMiddleware } = createDynamicMiddleware();

export { addMiddleware };

export const store = configureStore({
  reducer: rootReducer,
  middleware: defaults => defaults({ serializableCheck: false }).concat(middleware),
});

export const reportStorageFailure = () =>
  void store.dispatch(connectionChanged({ isStorageFailing: true }));
