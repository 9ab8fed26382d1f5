// The thread's composer with the phone's own camera and photo library.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photosForThisFile } from '../../jest/photos';
import { appForThisFile, fill, tap } from '../../jest/wholeApp';
import { endSession } from '../services/session';
import { restoreApp } from '../services/startup';
import { encryptedStorage } from '../services/storage/encryptedStorage';

const app = appForThisFile();
const folder = photosForThisFile();

async function enterThread() {
  const clinic = await app.signIn();
  await tap(/Patients/);
  await tap(/Zhang Wei/);
  await tap('Message');
  await screen.findByLabelText('Reply to Zhang Wei');
  return clinic;
}

async function choosePhotos(...names) {
  const assets = names.map(fileName => ({
    uri: folder.addPhoto(fileName),
    fileName,
    fileSize: fileName === 'huge.jpg' ? 2 ** 30 : 1,
  }));
  launchImageLibrary.mockResolvedValueOnce({ assets });
  await tap('Choose photo');
  await screen.findAllByRole('button', { name: 'Remove picture' });
}

const expectFiles = names => waitFor(() => expect(folder.files()).toEqual(names));

test.each([
  ['Take photo', launchCamera],
  ['Choose photo', launchImageLibrary],
])('"%s" without permission points to the settings and keeps the reply', async (button, launch) => {
  launch.mockResolvedValue({ errorCode: 'permission' });
  await enterThread();
  await fill('Reply to Zhang Wei', 'This is your ECG.');

  await tap(button);
  await screen.findByText('Allow camera and photos');
  expect(Linking.openSettings).not.toHaveBeenCalled();
  await tap('Open settings');

  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
  expect(await screen.findByLabelText('Reply to Zhang Wei')).toHaveDisplayValue(
    'This is your ECG.',
  );
});

const expectStored = count =>
  waitFor(async () => expect(await encryptedStorage.list('kept:')).toHaveLength(count));

const pickedPhotos = () => screen.queryAllByRole('button', { name: 'Remove picture' });

test('photos outlast Back, encrypted, and go when refused or taken out, and at sign-out', async () => {
  await enterThread();
  await choosePhotos('a.jpg', 'b.jpg', 'huge.jpg');
  await expectStored(2);
  await expectFiles([]);
  fireEvent.press(pickedPhotos()[0]);
  await expectStored(1);

  await tap('Back');
  await tap('Message');
  await waitFor(() => expect(pickedPhotos()).toHaveLength(1));

  folder.add('Download/Invite codes.csv');
  await act(endSession);
  expect(folder.files()).toEqual([]);
  await expectStored(0);
});

test('a photo stays while its reply is held, restored or edited, until it has arrived', async () => {
  const { patient } = await enterThread();
  await choosePhotos('ecg.jpg');
  await patient('POST', '/companion/messages', { text: 'One more thing.' });
  await tap('Send');
  await screen.findByText('Send anyway');

  folder.add('leftover.jpg');
  await act(restoreApp);
  await expectFiles([]);

  await tap('Edit');
  await screen.findByRole('button', { name: 'Remove picture' });
  await expectStored(1);

  await tap('Send');
  await expectStored(0);
  expect((await patient('GET', '/companion/messages')).items[0].imageUrl).toMatch(/^\/images/);
});

test('a photo whose file cannot be read is named as the cause, not the network', async () => {
  await enterThread();
  const uri = folder.addPhoto('ecg.jpg').replace('ecg', 'purged');
  launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri, fileName: 'ecg.jpg', fileSize: 1 }] });
  await tap('Choose photo');
  await screen.findByRole('button', { name: 'Remove picture' });
  await tap('Send');
  expect(await screen.findByText(/^The picture is no longer on this device/)).toBeOnTheScreen();
});
