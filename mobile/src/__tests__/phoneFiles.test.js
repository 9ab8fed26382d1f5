// Files on their way between the phone's other apps and this one.
import { unlink } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { temporaryFolderForThisFile } from '../../jest/temporaryFolder';
import { pickDocument } from '../services/device/documentPicker';
import { saveFile } from '../services/device/fileSaving';

const folder = temporaryFolderForThisFile();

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

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(global, 'fetch').mockResolvedValue({ blob: () => new Blob([]) });
});

test('a download without a type, as on Android, is shared as CSV', async () => {
  await saveFile('Invite codes.csv', new Blob([]));
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'data:text/csv;base64,77u/', type: 'text/csv' }),
  );
});

test.each([
  ['ios', '邀请码 100%.csv'],
  ['android', 'Download/邀请码 100%.csv'],
])('on %s an export outlasts its share sheet by five minutes', async (system, copy) => {
  const platform = jest.replaceProperty(Platform, 'OS', system);
  Share.open.mockImplementationOnce(async () => folder.add(copy));
  await saveFile('邀请码 100%.csv', new Blob([]));
  platform.restore();

  jest.advanceTimersByTime(4 * 60000);
  expect(folder.files()).toEqual([copy]);
  jest.advanceTimersByTime(60000);
  expect(folder.files()).toEqual([]);
});

test.each(['content://drive/list', 'file:///Documents/All.csv'])(
  'a list picked at %s is read whole before it is sent, and left alone',
  async uri => {
    unlink.mockClear();
    pick.mockResolvedValueOnce([{ uri, name: 'All.csv', size: 3 }]);
    expect((await pickDocument(10)).formFile.uri).toBe(BYTES);
    expect(fetch).toHaveBeenCalledWith(uri);
    expect(unlink).not.toHaveBeenCalled();
  },
);

test.each([3, 11])('the copy that iOS makes of a list of %i bytes is removed', async size => {
  pick.mockResolvedValueOnce([{ uri: folder.add('Inbox/全部 患者.csv'), name: 'All.csv', size }]);
  await pickDocument(10);
  expect(folder.files()).toEqual([]);
});
