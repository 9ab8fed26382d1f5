// In a browser, the server is the one that served the page.
export const DEFAULT_SERVER_ADDRESS = __DEV__ ? 'http://localhost:3000' : window.location.origin;
