// The phone's side of choosing a patient list, up to the upload.
import { pick } from '@react-native-documents/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { appForThisFile, tap } from '../../jest/wholeApp';

const app = appForThisFile();

test('backing out of the picker is no error, unlike a failure or a file over the limit', async () => {
  await app.signIn();
  await tap(/^Patients/);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Import patients' }))[0]);

  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  await tap('Choose a file');
  await waitFor(() => expect(pick).toHaveBeenCalled());
  expect(screen.queryByText(/could not be opened/)).toBeNull();

  pick.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  await tap('Choose a file');
  await screen.findByText(/could not be opened/);

  pick.mockResolvedValueOnce([{ uri: 'content://list', name: 'All.xlsx', size: 11 * 2 ** 20 }]);
  await tap('Choose a file');
  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
});
