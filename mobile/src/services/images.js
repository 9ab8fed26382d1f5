// Pictures between the server and the forms in which the device picks and draws them.
import { getImageBlob, postImage } from '../api/images';
import { readDataUri } from './device/dataUri';
import { asFormFile } from './device/imagePicker';

/** Resolves with the stored image's url. `options` are `postImage`'s. */
export const uploadImage = async (picked, options) => postImage(await asFormFile(picked), options);

export const downloadImage = async image => readDataUri(await getImageBlob(image));
