import { errorCodes, pick, types } from '@react-native-documents/picker';
import { readLocalFile } from './dataUri';

/** Resolves with {name, size, asFormFile()}, or null if the user backs out. */
export async function pickDocument() {
  try {
    // Any type: chat apps and mail hand a CSV over under many, and the server reads the content.
    const [{ uri, name, size }] = await pick({ type: types.allFiles });
    return {
      name,
      size,
      // A copy: Android sends only as much of a cloud drive's file as has already arrived.
      asFormFile: async () => ({
        uri: await readLocalFile(uri),
        name: 'file',
        type: 'application/octet-stream',
      }),
    };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
