// Stand-ins for what only a phone has. Everything else in these tests is real.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The stack navigator asks for it if it is there, which prints a deprecation warning.
Object.defineProperty(require('react-native'), 'InteractionManager', { value: undefined });

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({})) }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),

  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { readdirSync, rmSync } = require('node:fs');
  const folder = `${require('node:os').tmpdir()}/afib-phone-${process.pid}`;
  return {
    TemporaryDirectoryPath: `${folder}/`,
    readDir: async path => readdirSync(path).map(name => ({ name, path: `${path}/${name}` })),
    unlink: jest.fn(async path => rmSync(path, { recursive: true })),
  };
});
jest.mock('react-native-biometrics', () => {
  const sensor = {
    isSensorAvailable: jest.fn(async () => ({ available: true })),
    simplePrompt: jest.fn(async () => ({ success: true })),
  };
  return jest.fn(() => sensor);
});
jest.mock('react-native-skeleton-placeholder', () => require('react-native').View);

jest.mock('react-native-encrypted-storage', () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key),
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
});

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
  default: {
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
}));

// Nothing is laid out here, so lists are told that they have a phone's room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

jest.mock('../src/services/connection/realtime', () => require('./inProcessRealtime'));
