// An edit's picture stays on the device, under a `kept:` url, until the edit has reached the server.
import { v4 as uuid } from 'uuid';
import { readDataUri } from '../dataUri';
import { sealedStorage } from '../sealedStorage';

const SCHEME = 'kept:';

// Pictures that are not in storage: their form is still open, or storing them failed.
const held = new Map();

export const isKeptPicture = url => Boolean(url?.startsWith(SCHEME));

export const storedPicturesOf = edits =>
  edits.map(({ changes }) => changes.attachmentUrl).filter(isKeptPicture);

/** Takes the bytes, since the system may clear the picker's own file at any time. */
export async function holdPicture(picked) {
  const url = SCHEME + uuid();
  const uri = picked.uri.startsWith('data:')
    ? picked.uri
    : await readDataUri(await (await fetch(picked.uri)).blob());
  held.set(url, { ...picked, uri });
  return url;
}

export const releasePicture = url => held.delete(url);

export async function storePicture(url) {
  if (!held.has(url)) return;
  await sealedStorage.write(url, held.get(url));
  held.delete(url);
}

/** Resolves with the picture as the picker gave it. */
export async function readPicture(url) {
  const picture = held.get(url) ?? (await sealedStorage.read(url).catch(() => null))?.value;
  if (!picture) throw Object.assign(new Error('picture_lost'), { code: 'picture_lost' });
  return picture;
}

export function removePicture(url) {
  held.delete(url);
  return sealedStorage.remove(url);
}
