// Makes a test's phone an Android one. Import it first. The JavaScript of notify-kit and of
// encrypted-storage is real here, and only their native halves are stand-ins.
import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';

jest.unmock('react-native-notify-kit');
jest.unmock('react-native-encrypted-storage');

Platform.OS = 'android';

const tasks = new Map();
AppRegistry.registerHeadlessTask = (name, provider) => tasks.set(name, provider);

export const android = {
  channels: new Map([['alerts', { id: 'alerts' }]]),
  alerts: [],
  /** The foreground service's notification, while it runs. */
  service: null,
  runningTasks: 0,
  isAwake: false,
  isBatteryOptimised: false,
  /** Both kinds are one file on a phone, but neither can read the other's entries. */
  preferences: { encrypted: new Map(), plain: new Map() },
  hasKeystoreFailed: false,

  moveTo(state) {
    AppState.currentState = state;
    [...appStateListeners].forEach(listener => listener(state));
  },

  tapNotification: notification =>
    tasks.get('app.notifee.notification-event')()({ type: 1, detail: { notification } }),
};

const appStateListeners = new Set();
AppState.addEventListener = (event, listener) => {
  if (event === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

async function runServiceTask(notification) {
  android.runningTasks += 1;
  await tasks.get('app.notifee.foreground-service-headless-task')()({ notification });
  android.runningTasks -= 1;
}

function startService(notification) {
  const isRunning = Boolean(android.service);
  if (!isRunning && AppState.currentState !== 'active') {
    throw new Error('startForegroundService() not allowed');
  }
  android.service = notification;
  if (!isRunning) setTimeout(() => runServiceTask(notification));
}

const allowed = async () => ({ authorizationStatus: 1, android: { alarm: 1 } });

NativeModules.NotifeeApiModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},
  requestPermission: allowed,
  getNotificationSettings: allowed,
  getInitialNotification: async () => null,
  // All but the name is fixed once a channel exists.
  createChannels: async channels =>
    channels.forEach(({ id, name, ...fixed }) =>
      android.channels.set(id, { ...(android.channels.get(id) ?? fixed), name }),
    ),
  deleteChannel: async id => void android.channels.delete(id),
  async displayNotification(notification) {
    if (notification.android.asForegroundService) startService(notification);
    else android.alerts.push(notification);
  },
  stopForegroundService: jest.fn(async () => void (android.service = null)),
  isBatteryOptimizationEnabled: async () => android.isBatteryOptimised,
  openBatteryOptimizationSettings: jest.fn(async () => {}),
};

NativeModules.WakeLock = {
  acquire: () => void (android.isAwake = true),
  release: () => void (android.isAwake = false),
};

const preferences = () => android.preferences[android.hasKeystoreFailed ? 'plain' : 'encrypted'];

NativeModules.RNEncryptedStorage = {
  getItem: async key => preferences().get(key) ?? null,
  setItem: async (key, value) => void preferences().set(key, value),
  removeItem: async key => void preferences().delete(key),
};

NativeModules.KeystoreCheck = {
  isStoredPlainly: async key => android.preferences.plain.has(key),
  restart: jest.fn(),
};
