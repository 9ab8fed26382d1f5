// A refused certificate, as it reaches axios through React Native's own XMLHttpRequest.
/* eslint-disable @react-native/no-deep-imports -- Jest leaves out the XMLHttpRequest that a phone has. */
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import { startTranslations } from '../i18n';
import { errorMessage } from '../i18n/errors';
import { store } from '../store';
import { settingsChanged } from '../store/settings';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: (...args) => require('react-native').DeviceEventEmitter.addListener(...args),
    sendRequest: jest.fn(),
    abortRequest() {},
  },
}));

// axios looks for it as it loads.
global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
const { request } = require('../api/client');
const { watchConnection } = require('../services/connection/reachability');

const UNKNOWN_AUTHORITY =
  'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.';

let lastId = 0;
const failWith = words =>
  RCTNetworking.sendRequest.mockImplementation((...args) => {
    const id = ++lastId;
    args.find(arg => typeof arg === 'function')(id);
    Promise.resolve().then(() =>
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, words, false]),
    );
  });

function failureOf(words, config) {
  failWith(words);
  return request({ url: '/auth/code', ...config }).catch(error => error);
}

beforeAll(async () => {
  await startTranslations('en', () => {});
  store.dispatch(settingsChanged({ serverAddress: 'https://clinic.example' }));
});

test.each([
  UNKNOWN_AUTHORITY,
  'Chain validation failed',
  'Hostname clinic.example not verified:\n    certificate: sha256/AAAA\n    DN: CN=other.example',
  'The certificate for this server is invalid. You might be connecting to a server that is pretending to be “clinic.example” which could put your confidential information at risk.',
  '此服务器的证书无效。您可能正在连接到一个伪装成“clinic.example”的服务器，这会威胁到您的机密信息的安全。',
])('%j is named, and what waits is still kept for later', async words => {
  const error = await failureOf(words);
  expect(error).toMatchObject({ code: 'unreachable', isTemporary: true });
  expect(errorMessage({ ...error, wasAction: true })).toMatch(/does not trust the server’s cert/);
});

test.each([
  'Failed to connect to clinic.example/10.0.0.5:443',
  'Unable to resolve host "certificate.example": No address associated with hostname',
  'The Internet connection appears to be offline.',
])('%j is not blamed on the certificate', async words => {
  expect(errorMessage(await failureOf(words))).toBe("Can't reach the server");
});

test('a request for a file, whose failure has no words, is only unreachable', async () => {
  const error = await failureOf(UNKNOWN_AUTHORITY, { responseType: 'blob' });
  expect(errorMessage(error)).toBe("Can't reach the server");
});

test('being offline is put down to it for as long as it is the cause', async () => {
  const connectionIs = state =>
    waitFor(() => expect(store.getState().connection).toMatchObject(state), { timeout: 30000 });
  failWith(UNKNOWN_AUTHORITY);
  const stop = watchConnection(() => {});
  await connectionIs({ isOffline: true, isCertificateRefused: true });
  failWith('Failed to connect to clinic.example/10.0.0.5:443');
  await connectionIs({ isOffline: true, isCertificateRefused: false });
  stop();
});
