// A phone has no server until its user names the clinic's.
export const DEFAULT_SERVER_ADDRESS = __DEV__ ? 'http://localhost:3000' : '';
