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
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),

  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('react-native-skeleton-placeholder', () => require('react-native').View);

// Nothing is laid out here, so lists are told that they have a phone's room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

jest.mock('../src/services/connection/realtime', () => require('./inProcessRealtime'));

require('./mocks/biometrics');
require('./mocks/files');
require('./mocks/imagePicker');
require('./mocks/notifications');
require('./mocks/secureStorage');
