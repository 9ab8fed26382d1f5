// Files on their way between the phone's other apps and this one.
import { unlink } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { temporaryFolderForThisFile } from '../../jest/temporaryFolder';
import { pickDocument } from '../services/device/documentPicker';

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
