// Hands a CSV file to the system's share sheet, from which it is saved or opened in another app.
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { readDataUri } from './dataUri';
import { removeTemporaryFile, temporaryUri } from './temporaryFiles';

// Android gives a downloaded blob no type.
const type = 'text/csv';

// The sheet closes before the app that was picked in it has read the file.
const READ_WITHIN_MS = 5 * 60000;

const removals = new Map();

export async function saveFile(name, blob) {
  const isAndroid = Platform.OS === 'android';
  const [, base64] = (await readDataUri(blob)).split('base64,');
  const copy = temporaryUri(isAndroid ? `Download/${name}` : name);
  clearTimeout(removals.get(copy));
  await Share.open({
    url: `data:${type};base64,${base64}`,
    type,
    // Android adds the ending that belongs to the type.
    filename: isAndroid ? name.replace(/\.\w+$/, '') : name,
    useInternalStorage: true,
    failOnCancel: false,
  }).finally(() => {
    removals.set(
      copy,
      setTimeout(() => removeTemporaryFile(copy), READ_WITHIN_MS),
    );
  });
}
