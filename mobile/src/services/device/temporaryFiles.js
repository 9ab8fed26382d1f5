// The pickers and the share sheet leave unencrypted copies in the app's temporary folder.
// A file that cannot be removed now is removed at the next start.
import { readDir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import noop from 'lodash/noop';
import { isDataUri } from './dataUri';

// iOS names the same folder with and without /private.
const pathOf = uri => uri.replace(/^(file:\/\/)?(\/private)?/, '').replace(/\/$/, '');

const FOLDER = pathOf(TemporaryDirectoryPath);

export const temporaryUri = name => `file://${FOLDER}/${encodeURI(name)}`;

/** iOS moves the app's folders at an update, after which a stored uri points at the old place. */
export const currentUriOf = uri =>
  uri.replace(/^file:.*\/Application\/[^/]+\/tmp\//, `file://${FOLDER}/`);

/** Does nothing about a file anywhere else, such as the user's own original. */
export async function removeTemporaryFile(uri) {
  if (!uri || isDataUri(uri)) return;
  const path = pathOf(currentUriOf(uri));
  if (path.startsWith(`${FOLDER}/`)) await unlink(decodeURIComponent(path)).catch(noop);
}

export async function clearTemporaryFiles(keptUris = []) {
  const entries = await readDir(FOLDER).catch(() => []);
  const unwanted = entries.filter(({ name }) => !keptUris.some(uri => uri.endsWith(`/${name}`)));
  await Promise.all(unwanted.map(({ path }) => unlink(path).catch(noop)));
}
