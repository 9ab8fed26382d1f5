import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

/** Resolves with [{uri, name, type, size}], empty if the user backs out. */
export async function pickImages({ source, limit }) {
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets = [], errorCode } = await launch({ mediaType: 'photo', selectionLimit: limit });
  if (errorCode) {
    throw Object.assign(new Error(errorCode), {
      code: errorCode === 'permission' ? 'photo_permission' : 'picker_failed',
    });
  }
  return assets.map(({ uri, fileName, type, fileSize }) => ({
    uri,
    name: fileName,
    type,
    size: fileSize,
  }));
}

/** A picked image as FormData takes it. */
export const asFormFile = async ({ uri, name, type }) => ({ uri, name, type });
