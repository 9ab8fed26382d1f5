jest.mock('react-native-biometrics', () => {
  const sensor = {
    isSensorAvailable: jest.fn(async () => ({ available: true, biometryType: 'Biometrics' })),
    simplePrompt: jest.fn(async () => ({ success: true })),
  };
  return jest.fn(() => sensor);
});

// The app's own Android module.
require('react-native').NativeModules.DeviceCredential = {
  isSet: jest.fn(async () => true),
  confirm: jest.fn(async () => true),
};
