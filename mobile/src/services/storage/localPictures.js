// The picture of an edit, draft or message stays on the device, under a `kept:` url, until it is sent.
import noop from 'lodash/noop';
import { v4 as uuid } from 'uuid';
import { isDataUri, readLocalFile } from '../device/dataUri';
import { currentUriOf } from '../device/temporaryFiles';
import { encryptedStorage } from './encryptedStorage';

const SCHEME = 'kept:';
const ABANDONED_AFTER_MS = 24 * 3600000;

// {reading, storing, isQueued} while a picture is being stored or its form is open, or if storing failed.
const staged = new Map();

export const isLocalPicture = url => Boolean(url?.startsWith(SCHEME));

export const localPicturesOf = edits =>
  edits.map(({ changes }) => changes.attachmentUrl).filter(isLocalPicture);

export const newPictureUrl = () => SCHEME + uuid();

const pictureError = (code, isTemporary) => Object.assign(new Error(code), { code, isTemporary });

/** Takes the bytes, since the system may clear the picker's own file at any time. */
export async function readPickedPicture(picked) {
  if (isDataUri(picked.uri)) return picked;
  const uri = await readLocalFile(currentUriOf(picked.uri)).catch(() => {
    throw pictureError('picture_lost', false);
  });
  return { ...picked, uri };
}

/** `reading` resolves with the picture, or with nothing if its file is gone. */
function stage(url, reading) {
  const storing = reading.then(
    picture => picture && staged.has(url) && encryptedStorage.write(url, picture),
  );
  storing.catch(noop);
  staged.set(url, { reading, storing });
}

/** Encrypting a photo takes a phone seconds, so it starts while the form is being filled in. */
export async function stagePicture(picked) {
  const url = newPictureUrl();
  stage(url, Promise.resolve(await readPickedPicture(picked)));
  return url;
}

/** For the queue: resolves once the picture would survive a restart. */
export async function storePicture(url) {
  if (!staged.has(url)) return;
  staged.get(url).isQueued = true;
  await staged.get(url).storing;
  staged.delete(url);
}

/** Stores a picked picture, which can be read at once. Resolves with whether its file could be read. */
export async function keepPicture(url, picked) {
  if (!staged.has(url)) stage(url, readPickedPicture(picked).catch(noop));
  const { reading } = staged.get(url);
  await storePicture(url);
  return Boolean(await reading);
}

/** Resolves with the picture as the picker gave it. */
export async function readPicture(url) {
  const picture = await staged.get(url)?.reading;
  if (picture) return picture;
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
export async function removeAbandonedPictures(queue, otherUrls) {
  const wanted = [...localPicturesOf(queue), ...otherUrls];
  for (const { name, savedAt } of await encryptedStorage.list(SCHEME)) {
    if (!wanted.includes(name) && savedAt < Date.now() - ABANDONED_AFTER_MS) {
      await removePicture(name);
    }
  }
}
