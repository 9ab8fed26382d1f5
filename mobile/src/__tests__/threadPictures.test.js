// The thread's composer with the phone's own camera and photo library.
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { appForThisFile, fill, tap } from '../../jest/wholeApp';

const app = appForThisFile();

test.each([
  ['Take photo', launchCamera],
  ['Choose photo', launchImageLibrary],
])('"%s" without permission points to the settings and keeps the reply', async (button, launch) => {
  launch.mockResolvedValue({ errorCode: 'permission' });
  await app.signIn();
  await tap(/Patients/);
  await tap(/Zhang Wei/);
  await tap('Message');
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
