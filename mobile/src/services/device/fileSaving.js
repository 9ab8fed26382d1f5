// Hands a CSV file to the system's share sheet, from which it is saved or opened in another app.
// We write the file: the library would name it by its type, which old Androids do not know.
import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { readDataUri } from './dataUri';
import { removeTemporaryFile, temporaryUri } from './temporaryFiles';

// The sheet closes before the app that was picked in it has read the file.
const READ_WITHIN_MS = 5 * 60000;

const removals = new Map();

export async function saveFile(name, blob) {
  const [, base64] = (await readDataUri(blob)).split('base64,');
  // Each of these would end the name in a uri.
  const url = temporaryUri(name.replace(/[/?#]/g, ' '));
  clearTimeout(removals.get(url));
  try {
    await writeFile(decodeURIComponent(url), base64, 'base64');
    await Share.open({ url, type: 'text/csv', failOnCancel: false });
  } finally {
    removals.set(
      url,
      setTimeout(() => removeTemporaryFile(url), READ_WITHIN_MS),
    );
  }
}
