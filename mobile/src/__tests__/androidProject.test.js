// What the Android project takes for granted about the libraries. No compiler checks these names.
import fs from 'node:fs';
import path from 'node:path';

const read = file => fs.readFileSync(path.join(__dirname, '../../..', file), 'utf8');
const ours = file => read(`mobile/android/app/src/main/${file}`);
const manifest = ours('AndroidManifest.xml');

test('the Keystore check looks in the preferences that the library writes', () => {
  const [, name] = /SHARED_PREFERENCES_FILENAME = ("\w+")/.exec(
    read(
      'node_modules/react-native-encrypted-storage/android/src/main/java/com/emeraldsanto/encryptedstorage/RNEncryptedStorageModule.java',
    ),
  );
  expect(ours('java/org/afibdoctor/app/KeystoreCheckModule.kt')).toContain(name);
});

test('the library’s service has a type without a time limit, and that type’s permissions', () => {
  const [, service] = /<service\s+android:name=("[\w.]+")[^>]*Type="specialUse"/.exec(manifest);
  expect(
    read('node_modules/react-native-notify-kit/android/src/main/AndroidManifest.xml'),
  ).toContain(service);
  ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE', 'WAKE_LOCK'].forEach(permission => {
    const lines = manifest.split('\n').filter(line => line.includes(`permission.${permission}"`));
    expect(lines).toEqual([expect.not.stringContaining('remove')]);
  });
});

test.each([true, false])('a build with cleartext %s trusts the owner’s authorities', allowed => {
  const [, name] = /networkSecurityConfig="@(.+)\$\{usesCleartextTraffic\}"/.exec(manifest);
  const config = ours(`res/${name}${allowed}.xml`);
  expect(config).toContain(`cleartextTrafficPermitted="${allowed}"`);
  expect(config.match(/src="\w+"/g)).toEqual(['src="system"', 'src="user"']);
});
