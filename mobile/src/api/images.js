import { request } from './client';

const SLOW_LINE_MS = 5 * 60000;

/** Resolves with the stored image's url. `onProgress` gets 0 to 1. */
export async function postImage(formFile, { patientId, onProgress }) {
  const data = new FormData();
  data.append('file', formFile);
  const { url } = await request({
    method: 'post',
    url: '/images',
    params: { patientId },
    data,
    timeout: SLOW_LINE_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return url;
}

/** Through the client, so that it is authorised and stays out of the system's image cache. */
export const getImageBlob = ({ url, size }) =>
  request({ url, params: { size }, responseType: 'blob', timeout: SLOW_LINE_MS });
