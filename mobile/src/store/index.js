import { combineSlices, configureStore } from '@reduxjs/toolkit';
import once from 'lodash/once';
import { persistReducer, persistStore } from 'redux-persist';
import { deviceStorage } from '../services/deviceStorage';
import { connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { outboxSlice } from './outbox';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';

const reducer = combineSlices(
  sessionSlice,
  settingsSlice,
  draftsSlice,
  outboxSlice,
  connectionSlice,
);

export const store = configureStore({
  reducer: persistReducer(
    // No timeout: giving up on slow storage would overwrite unsent messages with an empty state.
    { key: 'app', version: 1, storage: deviceStorage, blacklist: ['connection'], timeout: 0 },
    reducer,
  ),
  middleware: defaults => defaults({ serializableCheck: false }),
});

// Android can start the screens again without starting the JavaScript again.
export const restoreStore = once(() => new Promise(resolve => persistStore(store, null, resolve)));
