// An edit's picture stays on the device, under a `kept:` url, until the edit has reached the server.
import noop from 'lodash/noop';
import { v4 as uuid } from 'uuid';
import { readLocalFile } from '../device/dataUri';
import { encryptedStorage } from './encryptedStorage';

const SCHEME = 'kept:';
const ABANDONED_AFTER_MS = 24 * 3600000;

// {picture, storing, isQueued} while a picture's form is open, or if storing it failed.
const staged = new Map();

export const isLocalPicture = url => Boolean(url?.startsWith(SCHEME));

export const localPicturesOf = edits =>
  edits.map(({ changes }) => changes.attachmentUrl).filter(isLocalPicture);

/** Takes the bytes, since the system may clear the picker's own file at any time. */
export async function stagePicture(picked) {
  const url = SCHEME + uuid();
  const uri = picked.uri.startsWith('data:') ? picked.uri : await readLocalFile(picked.uri);
  const picture = { ...picked, uri };
  // Encrypting a photo takes a phone seconds, so it starts while the form is being filled in.
  const storing = encryptedStorage.write(url, picture);
  storing.catch(noop);
  staged.set(url, { picture, storing });
  return url;
}

/** For the queue: resolves once the picture would survive a restart. */
export async function storePicture(url) {
  if (!staged.has(url)) return;
  staged.get(url).isQueued = true;
  await staged.get(url).storing;
  staged.delete(url);
}

const pictureError = (code, isTemporary) => Object.assign(new Error(code), { code, isTemporary });

/** Resolves with the picture as the picker gave it. */
export async function readPicture(url) {
  if (staged.has(url)) return staged.get(url).picture;
  const stored = await encryptedStorage.read(url).catch(() => {
    throw pictureError('picture_unreadable', true);
  });
  if (!stored) throw pictureError('picture_lost', false);
  return stored.value;
}

export function removePicture(url) {
  staged.delete(url);
  return encryptedStorage.remove(url);
}

/** For a form that is done with a picture, whether or not it was saved. */
export function releasePicture(url) {
  if (staged.has(url) && !staged.get(url).isQueued) removePicture(url).catch(noop);
}

/** Removes pictures whose form was open when the app closed. A recent one may be another tab's. */
export async function removeAbandonedPictures(queue) {
  const wanted = localPicturesOf(queue);
  for (const { name, savedAt } of await encryptedStorage.list(SCHEME)) {
    if (!wanted.includes(name) && savedAt < Date.now() - ABANDONED_AFTER_MS) {
      await removePicture(name);
    }
  }
}
