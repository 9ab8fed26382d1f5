import map from 'lodash/map';
import { z } from 'zod';
import { startTranslations } from '../i18n';
import { reportStorageFailure, store } from '../store';
import { sendingInterrupted } from '../store/outbox';
import { selectUser, userChanged } from '../store/session';
import { startSavingQueries } from './cache/savedQueries';
import { deviceLanguage, setDocumentLanguage } from './device/locale';
import { registerServiceWorker } from './device/page';
import { restartOnStoredChange } from './device/tabs';
import { clearTemporaryFiles } from './device/temporaryFiles';
import { resumePhotos } from './messagePhotos';
import { readSavedState, restoreSavedState } from './session/savedState';
import { getTokens, saveTokens } from './session/tokens';
import { removeAbandonedPictures } from './storage/localPictures';
import { storedNameOf } from './storage/sliceStorage';

// Neither Hermes nor the page's security policy lets zod compile code at run time.
z.config({ jitless: true });

// Android can start the screens again without starting the JavaScript again.
let restoring = null;

const dataOwner = () => store.getState().session.dataOwner;

async function startServices() {
  if (!getTokens()) store.dispatch(userChanged(null));
  // iOS keeps the keychain, and so the tokens, after an uninstall.
  else if (!selectUser(store.getState())) await saveTokens(null);
  store.dispatch(sendingInterrupted());
  startSavingQueries();
  restartOnStoredChange(storedNameOf('session'), session => session?.dataOwner !== dataOwner());
  registerServiceWorker();
  const photos = resumePhotos();
  clearTemporaryFiles(photos.flatMap(({ uri }) => uri ?? []));
  removeAbandonedPictures(store.getState().edits.queue, map(photos, 'url')).catch(
    reportStorageFailure,
  );
}

/**
 * Starts from what the device has saved, without the network, and resolves with []. If parts of
 * that cannot be read, it changes nothing and resolves with their names, unless the user has
 * agreed to `discard` them all.
 */
export async function restoreApp({ discard = [] } = {}) {
  if (!restoring) {
    const saved = await readSavedState();
    await startTranslations(saved.values.settings?.language ?? deviceLanguage, setDocumentLanguage);
    if (saved.unreadable.some(part => !discard.includes(part))) return saved.unreadable;
    restoring ??= restoreSavedState(saved);
  }
  await restoring;
  await startServices();
  return [];
}
