// An edit's picture stays on the device, under a `kept:` url, until the edit has reached the server.
import noop from 'lodash/noop';
import { v4 as uuid } from 'uuid';
import { readLocalFile } from '../dataUri';
import { sealedStorage } from '../sealedStorage';

const SCHEME = 'kept:';
const ABANDONED_AFTER_MS = 24 * 3600000;

// {picture, storing, isQueued} while a picture's form is open, or if storing it failed.
const held = new Map();

export const isKeptPicture = url => Boolean(url?.startsWith(SCHEME));

export const storedPicturesOf = edits =>
  edits.map(({ changes }) => changes.attachmentUrl).filter(isKeptPicture);

/** Takes the bytes, since the system may clear the picker's own file at any time. */
export async function holdPicture(picked) {
  const url = SCHEME + uuid();
  const uri = picked.uri.startsWith('data:') ? picked.uri : await readLocalFile(picked.uri);
  const picture = { ...picked, uri };
  // Encrypting a photo takes a phone seconds, so it starts while the form is being filled in.
  const storing = sealedStorage.write(url, picture);
  storing.catch(noop);
  held.set(url, { picture, storing });
  return url;
}

/** For the queue: resolves once the picture would survive a restart. */
export async function storePicture(url) {
  if (!held.has(url)) return;
  held.get(url).isQueued = true;
  await held.get(url).storing;
  held.delete(url);
}

/** Resolves with the picture as the picker gave it. */
export async function readPicture(url) {
  const picture = held.get(url)?.picture ?? (await sealedStorage.read(url).catch(noop))?.value;
  if (!picture) throw Object.assign(new Error('picture_lost'), { code: 'picture_lost' });
  return picture;
}

export function removePicture(url) {
  held.delete(url);
  return sealedStorage.remove(url);
}

/** For a form that is done with a picture, whether or not it was saved. */
export function releasePicture(url) {
  if (held.has(url) && !held.get(url).isQueued) removePicture(url).catch(noop);
}

/** Those whose form was open when the app was closed. A recent one may be another tab's. */
export async function removeAbandonedPictures(queue) {
  const wanted = storedPicturesOf(queue);
  for (const { name, savedAt } of await sealedStorage.list(SCHEME)) {
    if (!wanted.includes(name) && savedAt < Date.now() - ABANDONED_AFTER_MS) {
      await removePicture(name);
    }
  }
}
