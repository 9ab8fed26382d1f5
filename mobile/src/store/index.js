import { combineSlices, configureStore } from '@reduxjs/toolkit';
import once from 'lodash/once';
import { persistReducer, persistStore } from 'redux-persist';
import { hearOtherTabs, tellOtherTabs } from '../services/tabs';
import { connectionChanged, connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { editsSlice } from './edits';
import { outboxSlice } from './outbox';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';
import { createSliceStorage } from './sliceStorage';

const STORED_SLICES = [sessionSlice, settingsSlice, draftsSlice, outboxSlice, editsSlice];
const STORED_NAMES = STORED_SLICES.map(({ name }) => name);

// A tab that knew only its own edits and drafts would store them over another tab's.
const shareWithTabs = () => next => action => {
  if (/^(edits|drafts)\//.test(action.type) && !action.meta?.isShared) tellOtherTabs(action);
  return next(action);
};

// redux-persist would wait for timers, which a busy screen delays and Android stops in the background.
const storeAtOnce = api => next => action => {
  const before = api.getState();
  const result = next(action);
  const hasChanged = STORED_NAMES.some(name => before[name] !== api.getState()[name]);
  if (hasChanged && before._persist?.rehydrated) flushStore();
  return result;
};

export const reportStorageFailure = () =>
  void store.dispatch(connectionChanged({ isStorageFailing: true }));

export const store = configureStore({
  reducer: persistReducer(
    {
      key: 'app',
      version: 1,
      storage: createSliceStorage(STORED_NAMES),
      whitelist: STORED_NAMES,
      serialize: false,
      deserialize: false,
      // Giving up on slow storage would overwrite unsent edits with an empty state.
      timeout: 0,
      writeFailHandler: reportStorageFailure,
    },
    combineSlices(...STORED_SLICES, connectionSlice),
  ),
  middleware: defaults => defaults({ serializableCheck: false }).concat(shareWithTabs, storeAtOnce),
});

let persistor;

// Android can start the screens again without starting the JavaScript again.
export const restoreStore = once(async () => {
  await new Promise(resolve => (persistor = persistStore(store, null, resolve)));
  hearOtherTabs(action => store.dispatch({ ...action, meta: { isShared: true } }));
});

/** Resolves once the state as it is now would survive a restart, or storing it has failed. */
export const flushStore = () => persistor.flush();
