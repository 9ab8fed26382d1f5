// Reads a picture's size from its header, as Android's Image.getSize refuses a data uri.
/* global atob */
const JPEG = '\xff\xd8';
const PNG = '\x89PNG';
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

/** Decodes only the bytes that are asked for. Past the end there are none. */
function bytesOf(dataUri, offset, length) {
  const start = dataUri.indexOf(',') + 1 + Math.floor(offset / 3) * 4;
  const groups = Math.ceil(((offset % 3) + length) / 3);
  return atob(dataUri.slice(start, start + groups * 4))
    .slice(offset % 3)
    .slice(0, length);
}

const numberAt = (dataUri, offset, length) =>
  [...bytesOf(dataUri, offset, length)].reduce((sum, byte) => sum * 256 + byte.charCodeAt(0), 0);

/** {width, height} of a JPEG or PNG, before any rotation that it asks for. Otherwise null. */
export function imageSizeOf(dataUri) {
  const read = (offset, length) => numberAt(dataUri, offset, length);
  const signature = bytesOf(dataUri, 0, 4);
  if (signature === PNG) return { width: read(16, 4), height: read(20, 4) };
  if (!signature.startsWith(JPEG)) return null;
  // Each segment is 0xff, a marker and its length.
  for (let at = 2; read(at, 1) === 0xff; at += 2 + read(at + 2, 2)) {
    if (FRAME_MARKERS.includes(read(at + 1, 1))) {
      return { width: read(at + 7, 2), height: read(at + 5, 2) };
    }
  }
  return null;
}
