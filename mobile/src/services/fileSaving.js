// Hands a CSV file to the system's share sheet, from which it is saved or opened in another app.
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { readDataUri } from './dataUri';

// Android gives a downloaded blob no type.
const type = 'text/csv';

export async function saveFile(name, blob) {
  const [, base64] = (await readDataUri(blob)).split('base64,');
  await Share.open({
    url: `data:${type};base64,${base64}`,
    type,
    // Android adds the ending that belongs to the type.
    filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
