// The phone's temporary folder, filled as the pickers and the share sheet fill it.
import { TemporaryDirectoryPath as FOLDER } from '@dr.pogodin/react-native-fs';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

export function temporaryFolderForThisFile() {
  beforeEach(() => fs.mkdirSync(FOLDER, { recursive: true }));
  afterEach(() => fs.rmSync(FOLDER, { recursive: true }));
  return {
    /** Gives the file's uri. */
    add(name) {
      const file = path.join(FOLDER, name);
      fs.mkdirSync(path.dirname(file), { recursive: true });
      fs.writeFileSync(file, name);
      return pathToFileURL(file).href;
    },
    files: () =>
      fs
        .readdirSync(FOLDER, { recursive: true })
        .filter(name => path.extname(name))
        .sort(),
  };
}
