// Files on their way between the phone's other apps and this one.
import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { pickDocument } from '../services/documentPicker';
import { saveFile } from '../services/fileSaving';

// Reading bytes is the phone's own work. This is how Android answers for a blob without a type.
const BYTES = 'data:application/octet-stream;base64,77u/';
beforeAll(() => {
  global.FileReader = class {
    readAsDataURL() {
      this.result = BYTES;
      this.onload();
    }
  };
});

test('a download without a type, as on Android, is shared as CSV', async () => {
  await saveFile('Invite codes.csv', new Blob([]));
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'data:text/csv;base64,77u/', type: 'text/csv' }),
  );
});

test('a picked list is read whole before it is sent', async () => {
  const reading = jest.spyOn(global, 'fetch').mockResolvedValue({ blob: () => new Blob([]) });
  pick.mockResolvedValueOnce([{ uri: 'content://drive/list', name: 'All.csv', size: 3 }]);
  const { uri } = await (await pickDocument()).asFormFile();
  expect(reading).toHaveBeenCalledWith('content://drive/list');
  expect(uri).toBe(BYTES);
});
