import { z } from 'zod';
import { startTranslations } from '../i18n';
import { reportStorageFailure, restoreStore, store } from '../store';
import { sendingInterrupted } from '../store/outbox';
import { selectUser, userChanged } from '../store/session';
import { storedNameOf } from '../store/sliceStorage';
import { startSavingQueries } from './cache/savedQueries';
import { removeAbandonedPictures } from './edits/pictures';
import { keepAppOnDevice } from './page';
import { sealedStorage } from './sealedStorage';
import { wipeDevice } from './session';
import { restartOnStoredChange } from './tabs';
import { clearTemporaryFiles } from './temporaryFiles';
import { getTokens, restoreTokens, saveTokens } from './tokens';

// Neither Hermes nor the page's security policy lets zod compile code at run time.
z.config({ jitless: true });

const dataOwner = () => store.getState().session.dataOwner;

/** Finishes a wipe that the app did not live to finish. */
async function wipeOthersData() {
  if (!(await sealedStorage.belongsTo(dataOwner()))) await wipeDevice(dataOwner());
}

/** Brings back what the device remembers. It needs no network. */
export async function restoreApp() {
  await sealedStorage.open().catch(reportStorageFailure);
  await restoreStore();
  await startTranslations(store.getState().settings.language);
  await wipeOthersData().catch(reportStorageFailure);
  await restoreTokens();
  if (!getTokens()) store.dispatch(userChanged(null));
  // iOS keeps the keychain, and so the tokens, after an uninstall.
  else if (!selectUser(store.getState())) await saveTokens(null);
  store.dispatch(sendingInterrupted());
  startSavingQueries();
  restartOnStoredChange(storedNameOf('session'), session => session?.dataOwner !== dataOwner());
  keepAppOnDevice();
  clearTemporaryFiles(store.getState().outbox.flatMap(({ picked }) => picked?.uri ?? []));
  removeAbandonedPictures(store.getState().edits.queue).catch(reportStorageFailure);
}
