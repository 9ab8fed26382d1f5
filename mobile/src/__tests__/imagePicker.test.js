import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { pickImages } from '../services/device/imagePicker';

beforeEach(() => {
  jest.clearAllMocks();
  launchCamera.mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockResolvedValue({ didCancel: true });
});
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test.each([
  ['ios', 'camera', [['ios.permission.CAMERA']], launchCamera],
  ['ios', 'library', [], launchImageLibrary],
  ['android', 'camera', [], launchCamera],
  ['android', 'library', [], launchImageLibrary],
])('on %s the %s opens after asking for %j', async (system, source, asked, launch) => {
  jest.replaceProperty(Platform, 'OS', system);
  expect(await pickImages({ source, limit: 1 })).toEqual([]);
  expect(request.mock.calls).toEqual(asked);
  expect(launch).toHaveBeenCalledTimes(1);
});

test.each([
  [RESULTS.BLOCKED, 'photo_permission'],
  [RESULTS.UNAVAILABLE, 'picker_failed'],
])('a camera that is %s stays shut, with %s', async (status, code) => {
  request.mockResolvedValueOnce(status);
  await expect(pickImages({ source: 'camera', limit: 1 })).rejects.toMatchObject({ code });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a phone without a camera says that it could not be opened', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(pickImages({ source: 'camera', limit: 1 })).rejects.toMatchObject({
    code: 'picker_failed',
  });
});
