import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const failure = (code, reason) => Object.assign(new Error(reason), { code });

// The picker does not ask, and without the permission iOS shows a black viewfinder. Android's
// camera app and both systems' photo pickers need none.
async function requireCamera() {
  if (Platform.OS !== 'ios') return;
  const status = await request(PERMISSIONS.IOS.CAMERA);
  if (status === RESULTS.GRANTED) return;
  // Otherwise it is restricted, as on a managed phone, and the app's settings have no switch.
  throw failure(status === RESULTS.BLOCKED ? 'photo_permission' : 'picker_failed', status);
}

/** Resolves with [{uri, name, type, size}], empty if the user backs out. */
export async function pickImages({ source, limit }) {
  if (source === 'camera') await requireCamera();
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets = [], errorCode } = await launch({ mediaType: 'photo', selectionLimit: limit });
  if (errorCode) throw failure('picker_failed', errorCode);
  return assets.map(({ uri, fileName, type, fileSize }) => ({
    uri,
    name: fileName,
    type,
    size: fileSize,
  }));
}

/** A picked image as FormData takes it. */
export const asFormFile = async ({ uri, name, type }) => ({ uri, name, type });
