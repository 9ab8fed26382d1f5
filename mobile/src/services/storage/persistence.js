// Keeps the store's slices on the device, and the same in all of a browser's tabs.
import { persistReducer, persistStore } from 'redux-persist';
import { addMiddleware, reportStorageFailure, rootReducer, store } from '../../store';
import { onOtherTabMessage, postToOtherTabs } from '../device/tabs';
import { createSliceStorage, STORED_SLICES } from './sliceStorage';

let persistor;

/** Resolves once the state as it is now would survive a restart, or storing it has failed. */
export const flushStore = () => persistor.flush();

// A tab that knew only its own edits and drafts would store them over another tab's.
const shareWithTabs = () => next => action => {
  if (/^(edits|drafts)\//.test(action.type) && !action.meta?.isShared) postToOtherTabs(action);
  return next(action);
};

// redux-persist would wait for timers, which a busy screen delays and Android stops in the background.
const flushOnChange = api => next => action => {
  const before = api.getState();
  const result = next(action);
  const hasChanged = STORED_SLICES.some(name => before[name] !== api.getState()[name]);
  if (hasChanged && before._persist?.rehydrated) flushStore();
  return result;
};

/** Fills the store with the slices that were read from the device. Until then it writes nothing. */
export async function startPersisting(slices) {
  const config = {
    key: 'app',
    version: 1,
    storage: createSliceStorage(slices),
    whitelist: STORED_SLICES,
    serialize: false,
    deserialize: false,
    // On a timeout, redux-persist would go on with an empty state and store that.
    timeout: 0,
    writeFailHandler: reportStorageFailure,
  };
  store.replaceReducer(persistReducer(config, rootReducer));
  addMiddleware(shareWithTabs, flushOnChange);
  await new Promise(resolve => (persistor = persistStore(store, null, resolve)));
  onOtherTabMessage(action => store.dispatch({ ...action, meta: { isShared: true } }));
}
