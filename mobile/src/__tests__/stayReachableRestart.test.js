// Android ends the process, and the member opens the app again.
import { bulkStorage, deviceStorage } from '../services/storage/deviceStorage';

const preferences = { encrypted: new Map(), plain: new Map() };

async function startProcess() {
  jest.resetModules();
  jest.doMock('../services/storage/deviceStorage', () => ({ bulkStorage, deviceStorage }));
  const { android } = require('../../jest/androidPhone');
  android.preferences = preferences;
  android.moveTo('active');
  require('../services/push/stayReachable').followStayReachable();
  await require('../services/startup').restoreApp();
  return android;
}

const nativeCalls = () => new Promise(resolve => setImmediate(resolve));

test('the service starts again before any screen or unlock, unless the sign-in is gone', async () => {
  await startProcess();
  const { store } = require('../store');
  const { selectMembership, settingsChanged } = require('../store/settings');
  const user = { id: 'nurse', displayName: 'Nurse Wu', studioId: 'ward' };
  await require('../services/session').beginSession({ user, accessToken: 'a', refreshToken: 'r' });
  const staysReachableFor = selectMembership(store.getState());
  store.dispatch(settingsChanged({ staysReachableFor, isAppLockOn: true }));
  await require('../services/storage/persistence').flushStore();

  const restarted = await startProcess();
  await nativeCalls();
  expect(restarted.service).toMatchObject({ title: 'Stay reachable' });

  preferences.encrypted.delete('tokens');
  const signedOut = await startProcess();
  await nativeCalls();
  expect(signedOut.service).toBeNull();
});
