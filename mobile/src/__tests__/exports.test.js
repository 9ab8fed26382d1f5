// An export on its way to the share sheet.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';
import { temporaryFolderForThisFile } from '../../jest/temporaryFolder';
import { saveFile } from '../services/device/fileSaving';

const folder = temporaryFolderForThisFile();
const CSV = '\uFEFFName\n张伟\n';
const save = name => saveFile(name, new Blob([]));

beforeAll(() => {
  // Reading bytes is the phone's own work. This is how Android answers for a blob without a type.
  global.FileReader = class {
    readAsDataURL() {
      this.result = 'data:application/octet-stream;base64,77u/TmFtZQrlvKDkvJ8K';
      this.onload();
    }
  };
  // The library drops "file://" and decodes nothing.
  require('@dr.pogodin/react-native-fs').writeFile = async (path, content, encoding) =>
    fs.writeFileSync(path.replace(/^file:\/\//, ''), content, encoding);
});
beforeEach(() => jest.useFakeTimers());

test.each([
  ['Invite codes.csv', 'Invite codes.csv'],
  ['邀请码 100%.csv', '邀请码 100%.csv'],
  ['Form #2 a/b?.csv', 'Form  2 a b .csv'],
])('%s is shared as a CSV file named %s', async (name, written) => {
  await save(name);
  const [{ url, type }] = Share.open.mock.lastCall;
  expect(type).toBe('text/csv');
  expect(folder.files()).toEqual([written]);
  expect(fs.readFileSync(fileURLToPath(url), 'utf8')).toBe(CSV);
});

test('an export outlasts its last share sheet by five minutes', async () => {
  await save('邀请码 100%.csv');
  jest.advanceTimersByTime(3 * 60000);
  await save('邀请码 100%.csv');

  jest.advanceTimersByTime(4 * 60000);
  expect(folder.files()).toEqual(['邀请码 100%.csv']);
  jest.advanceTimersByTime(60000);
  expect(folder.files()).toEqual([]);
});

test('it is removed even if the sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));
  await expect(save('Answers.csv')).rejects.toThrow('not_available');
  jest.advanceTimersByTime(5 * 60000);
  expect(folder.files()).toEqual([]);
});
