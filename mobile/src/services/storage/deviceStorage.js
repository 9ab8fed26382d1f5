import AsyncStorage, { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** For a few small values that say nothing about patients. */
export const deviceStorage = AsyncStorage;

/** A database of its own, free of the default one's cap: 6 MB on Android, 5 MB in a browser. */
export const bulkStorage = createAsyncStorage('sealed');
