jest.mock('react-native-biometrics', () => {
  const sensor = {
    isSensorAvailable: jest.fn(async () => ({ available: true })),
    simplePrompt: jest.fn(async () => ({ success: true })),
  };
  return jest.fn(() => sensor);
});
