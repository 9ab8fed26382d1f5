import { errorCodes, pick, types } from '@react-native-documents/picker';

/** Resolves with {name, size, asFormFile()}, or null if the user backs out. */
export async function pickDocument() {
  try {
    // Any type: chat apps and mail hand a CSV over under many, and the server reads the content.
    const [{ uri, name, size }] = await pick({ type: types.allFiles });
    return {
      name,
      size,
      asFormFile: async () => ({ uri, name: 'file', type: 'application/octet-stream' }),
    };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
