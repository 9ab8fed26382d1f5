// Several phones in one test, without screens. Each has its own storage, clock and Wi-Fi, and a
// restart loads the app's modules afresh, so that only what was stored comes back.
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { startPoorWifi } from './poorWifi';
import { startRealServer } from './realServer';

const trueNow = Date.now;

// Android cannot read a larger row back.
const ROW_LIMIT = 2 * 2 ** 20;

// They hold no state of ours, and are slow to load.
const SHARED_LIBRARIES = {
  '@reduxjs/toolkit': require('@reduxjs/toolkit'),
  '@tanstack/react-query': require('@tanstack/react-query'),
  axios: require('axios'),
  'libphonenumber-js/min': require('libphonenumber-js/min'),
  'react-native': require('react-native'),
  zod: require('zod'),
};

/** A test makes it fail by setting `isFull` or `failsToRead(key)` on `items`. */
function storageOn(items) {
  function read(key) {
    if (items.failsToRead?.(key)) throw new Error('The database is locked.');
    return items.get(key) ?? null;
  }
  const storage = {
    getItem: async key => read(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, read(key)])),
    getAllKeys: async () => [...items.keys()],
    setItem: (key, value) => storage.setMany({ [key]: value }),
    async setMany(entries) {
      if (items.isFull || Object.values(entries).some(value => value.length > ROW_LIMIT)) {
        throw new Error('No room.');
      }
      Object.entries(entries).forEach(([key, value]) => items.set(key, value));
    },
    removeMany: async keys => keys.forEach(key => items.delete(key)),
    clear: async () => items.clear(),
  };
  return storage;
}

function loadApp({ plain, bulk, keychain }) {
  jest.resetModules();
  Object.entries(SHARED_LIBRARIES).forEach(([name, library]) => jest.doMock(name, () => library));
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    __esModule: true,
    default: storageOn(plain),
    createAsyncStorage: () => storageOn(bulk),
  }));
  jest.doMock('react-native-encrypted-storage', () => storageOn(keychain));
  // Node's FormData takes files as a browser's does.
  jest.doMock('../src/services/device/imagePicker', () =>
    require('../src/services/device/imagePicker.web'),
  );
  return {
    backoff: jest.spyOn(require('../src/services/connection/backoff'), 'backoffMs'),
    ...require('../src/api/client'),
    ...require('../src/api/queryClient'),
    ...require('../src/services/cache/purge'),
    ...require('../src/services/cache/patientCopy'),
    ...require('../src/services/cache/savedQueries'),
    ...require('../src/services/cache/eviction'),
    ...require('../src/services/connection/reachability'),
    ...require('../src/services/edits/overlay'),
    ...require('../src/services/storage/localPictures'),
    ...require('../src/services/edits/queue'),
    ...require('../src/services/edits/sync'),
    ...require('../src/services/storage/encryptedStorage'),
    ...require('../src/services/session'),
    ...require('../src/services/startup'),
    ...require('../src/store/studioClock'),
    ...require('../src/services/session/tokens'),
    ...require('../src/services/storage/persistence'),
    ...require('../src/store'),
    ...require('../src/store/settings'),
  };
}

async function createDevice(server) {
  const device = {
    wifi: await startPoorWifi(server.url),
    disk: { plain: new Map(), bulk: new Map(), keychain: new Map() },
    clockErrorMs: 0,

    /** Runs `work(app)` by this phone's clock. */
    use(work) {
      Date.now = () => trueNow() + device.clockErrorMs;
      return work(device.app);
    },

    /** Resolves with the saved parts that could not be read. */
    async restart() {
      device.app?.queryClient.clear();
      device.app = loadApp(device.disk);
      const { queryKeyHashFn } = device.app.queryClient.getDefaultOptions().queries;
      device.app.queryClient.setDefaultOptions({ queries: { gcTime: Infinity, queryKeyHashFn } });
      return device.use(app => app.restoreApp());
    },

    signIn: email =>
      device.use(async app => {
        app.store.dispatch(app.settingsChanged({ serverAddress: device.wifi.url }));
        await app.beginSession(await server.signIn(email));
        app.syncClock(await app.get('/studio'));
      }),

    edit: (kind, patient, targetId, values) =>
      device.use(app =>
        app.queueEdit({ kind, patient, targetId, values, changedFields: Object.keys(values) }),
      ),

    sync: () => device.use(app => app.sendWaitingEdits()),

    /** Loads a list as a screen would, and lets the device save it. */
    openList: (queryKey, url) =>
      device.use(async app => {
        await app.queryClient.fetchInfiniteQuery({ queryKey, queryFn: () => app.get(url) });
        await app.flushQueries();
      }),

    /** What a screen would show of a query without the server. */
    cached: queryKey =>
      device.use(async app => {
        await app.patchSavedQuery(queryKey, data => data);
        return app.queryClient.getQueryData(queryKey);
      }),

    /** Everything outside the keychain, with each value also read as base64. */
    storedText: () =>
      [...device.disk.plain, ...device.disk.bulk]
        .map(([key, value]) => `${key} ${value} ${Buffer.from(value, 'base64')}`)
        .join('\n'),
  };
  await device.restart();
  return device;
}

export function devicesForThisFile() {
  const devices = [];
  const world = {
    /** A new clinic, with `count` phones on which its owner has signed in. */
    async createClinic(count) {
      const email = `${randomUUID()}@clinic.example`;
      const clinic = { ...(await world.server.createClinic(email)), email, phones: [] };
      while (clinic.phones.length < count) {
        const device = await createDevice(world.server);
        await device.signIn(email);
        clinic.phones.push(device);
        devices.push(device);
      }
      return clinic;
    },
  };
  beforeAll(async () => {
    world.server = await startRealServer();
  });
  afterEach(() => {
    Date.now = trueNow;
    jest.restoreAllMocks();
    devices.splice(0).forEach(({ app, wifi }) => {
      app.queryClient.clear();
      wifi.stop();
    });
  });
  afterAll(() => world.server.stop());
  return world;
}

/**
 * Waits until the phone's idea of the server's time has passed the present. That idea lags by the
 * time one answer took, and a test's edits follow each other faster than that.
 */
export async function waitForClockTick(device) {
  const present = trueNow() + 2;
  while (device.use(app => app.serverNow()) <= present) {
    await new Promise(resolve => setTimeout(resolve, 2));
  }
}

export const PICTURE = {
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  name: 'ecg.png',
  type: 'image/png',
  size: 70,
};
