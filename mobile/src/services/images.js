// Pictures between the server and the forms in which the device picks and draws them.
import { Platform } from 'react-native';
import { SUBJECTS } from 'rules/subjects.js';
import { getImageBlob, postImage } from '../api/images';
import { queryClient } from '../api/queryClient';
import { readDataUri } from './device/dataUri';
import { asFormFile } from './device/imagePicker';
import { isLocalPicture } from './storage/localPictures';

const SERVER_SIZES = { thumb: 'thumb', full: Platform.select({ web: 'full', native: 'screen' }) };

/** A picture as a data uri. `size` is thumb or full; one kept on the device has only the full. */
export const imageQueryOf = (url, size) => ({
  queryKey: [SUBJECTS.images, { url, size: isLocalPicture(url) ? 'full' : size }],
  queryFn: async () => readDataUri(await getImageBlob({ url, size: SERVER_SIZES[size] })),
  staleTime: Infinity,
  gcTime: 60000,
});

/** Resolves with the stored image's url. `options` are `postImage`'s. */
export const uploadImage = async (picked, options) => postImage(await asFormFile(picked), options);

/** For a message's photo. Through the cache, so that one on screen is not decrypted again. */
export async function uploadPhoto({ url, name, type }, options) {
  const uri = await queryClient.fetchQuery({ ...imageQueryOf(url, 'full'), retry: false });
  return uploadImage({ uri, name, type }, options);
}
