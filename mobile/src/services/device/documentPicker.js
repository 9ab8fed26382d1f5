import { errorCodes, pick, types } from '@react-native-documents/picker';
import { readLocalFile } from './dataUri';
import { removeTemporaryFile } from './temporaryFiles';

// Read into memory first: Android would upload only the downloaded part of a cloud drive's file.
const asFormFile = async uri => ({
  uri: await readLocalFile(uri),
  name: 'file',
  type: 'application/octet-stream',
});

/** Resolves with {name, formFile}, or null if the user backs out. One over `maxBytes` has no `formFile`. */
export async function pickDocument(maxBytes) {
  let picked;
  try {
    // Any type: chat apps and mail hand a CSV over under many, and the server reads the content.
    [picked] = await pick({ type: types.allFiles });
    const { uri, name, size } = picked;
    return size > maxBytes ? { name } : { name, formFile: await asFormFile(uri) };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  } finally {
    await removeTemporaryFile(picked?.uri);
  }
}
