jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AndroidImportance: { LOW: 2, HIGH: 4 },
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
  default: {
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    createChannels: jest.fn(async () => {}),
    deleteChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async ({ id }) => id),
    getInitialNotification: jest.fn(async () => null),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    isBatteryOptimizationEnabled: jest.fn(async () => false),
  },
}));
