// When Android's Keystore fails, the storage library carries on with plain preferences.
import { android } from '../../jest/androidPhone';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import { App } from '../App';
import { bulkStorage, deviceStorage } from '../services/storage/deviceStorage';

const contentsOf = async storage => storage.getMany(await storage.getAllKeys());
const everything = async () => ({
  plain: await contentsOf(deviceStorage),
  bulk: await contentsOf(bulkStorage),
  encrypted: Object.fromEntries(android.preferences.encrypted),
});

/** The storage modules as a new process loads them, on the same disk. */
function restart() {
  let modules;
  const reactNative = { NativeModules, Platform };
  jest.isolateModules(() => {
    jest.doMock('react-native', () => reactNative);
    jest.doMock('../services/storage/deviceStorage', () => ({ bulkStorage, deviceStorage }));
    modules = {
      ...require('../services/storage/encryptedStorage'),
      ...require('../services/storage/secureStorage'),
      ...require('../services/storage/cipher'),
    };
  });
  return modules;
}

beforeEach(() => {
  android.hasKeystoreFailed = false;
});

test('the app stops and says why, wipes nothing, and finds it all once the Keystore is back', async () => {
  const before = restart();
  const drafts = { 'thread:1': 'Dear Mr Zhang' };
  await before.encryptedStorage.wipe('owner');
  await before.encryptedStorage.write('store/drafts', drafts);
  await before.secureStorage.setItem('tokens', '{"accessToken":"secret"}');
  const stored = await everything();
  expect(Object.keys(stored.encrypted)).toEqual(['storageKey', 'tokens']);

  android.hasKeystoreFailed = true;
  render(<App />);
  await screen.findByText('Secure storage is not working', {}, { timeout: 30000 });
  expect(screen.queryByText(/Discard/)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: /Try again|Retry/ }));
  expect(NativeModules.KeystoreCheck.restart).toHaveBeenCalled();
  expect(await everything()).toEqual(stored);
  expect(android.preferences.plain.size).toBe(0);

  android.hasKeystoreFailed = false;
  expect((await restart().encryptedStorage.read('store/drafts')).value).toEqual(drafts);
});

test('no key or token is ever stored plainly, or taken for missing', async () => {
  android.hasKeystoreFailed = true;
  const { secureStorage, renewKey } = restart();
  await expect(renewKey()).rejects.toThrow('Keystore');
  await expect(secureStorage.setItem('tokens', 'secret')).rejects.toThrow('Keystore');
  await expect(secureStorage.getItem('tokens')).rejects.toThrow('Keystore');
  expect(android.preferences.plain.size).toBe(0);
});

test('a full disk is not taken for a failed Keystore', async () => {
  android.preferences.encrypted.set('tokens', 'secret');
  jest
    .spyOn(NativeModules.RNEncryptedStorage, 'setItem')
    .mockRejectedValueOnce(new Error('An error occurred while saving'));
  expect(await restart().secureStorage.getItem('tokens')).toBe('secret');
});
