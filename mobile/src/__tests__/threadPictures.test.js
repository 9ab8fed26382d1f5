// The thread's composer with the phone's own camera and photo library.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { PICTURE } from '../../jest/devices';
import { temporaryFolderForThisFile } from '../../jest/temporaryFolder';
import { appForThisFile, fill, tap } from '../../jest/wholeApp';
import * as imagePicker from '../services/device/imagePicker';
import { asFormFile } from '../services/device/imagePicker.web';
import { endSession } from '../services/session';
import { restoreApp } from '../services/startup';

const app = appForThisFile();
const folder = temporaryFolderForThisFile();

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
    uri: folder.add(fileName),
    fileName,
    fileSize: fileName === 'huge.jpg' ? 2 ** 30 : 1,
  }));
  launchImageLibrary.mockResolvedValueOnce({ assets });
  await tap('Choose photo');
  await screen.findAllByRole('button', { name: 'Remove picture' });
}

const expectFiles = names => waitFor(() => expect(folder.files()).toEqual(names));

test('a denied camera points to the settings and keeps the reply', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);
  await enterThread();
  await fill('Reply to Zhang Wei', 'This is your ECG.');

  await tap('Take photo');
  await screen.findByText('Allow camera and photos');
  expect(launchCamera).not.toHaveBeenCalled();
  expect(Linking.openSettings).not.toHaveBeenCalled();
  await tap('Open settings');

  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
  expect(await screen.findByLabelText('Reply to Zhang Wei')).toHaveDisplayValue(
    'This is your ECG.',
  );
});

test('a photo’s file goes when it is refused, taken out or left behind, and at sign-out', async () => {
  await enterThread();
  await choosePhotos('a.jpg', 'b.jpg', 'huge.jpg');
  await expectFiles(['a.jpg', 'b.jpg']);
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove picture' })[0]);
  await expectFiles(['b.jpg']);
  await tap('Back');
  await expectFiles([]);

  folder.add('Download/Invite codes.csv');
  await act(endSession);
  expect(folder.files()).toEqual([]);
});

test('a photo’s file stays while its reply is held, restored or edited, until it has arrived', async () => {
  const { patient } = await enterThread();
  // Node's FormData takes files as a browser's does.
  jest.spyOn(imagePicker, 'asFormFile').mockImplementation(() => asFormFile(PICTURE));
  await choosePhotos('ecg.jpg');
  await patient('POST', '/companion/messages', { text: 'One more thing.' });
  await tap('Send');
  await screen.findByText('Send anyway');

  folder.add('leftover.jpg');
  await act(restoreApp);
  await expectFiles(['ecg.jpg']);

  await tap('Edit');
  await screen.findByRole('button', { name: 'Remove picture' });
  expect(folder.files()).toEqual(['ecg.jpg']);

  await tap('Send');
  await expectFiles([]);
  expect((await patient('GET', '/companion/messages')).items[0].imageUrl).toMatch(/^\/images/);
});
