import { z } from 'zod';
import { startTranslations } from '../i18n';
import { restoreStore, store } from '../store';
import { sendingInterrupted } from '../store/outbox';
import { userChanged } from '../store/session';
import { getTokens, restoreTokens } from './tokens';

// Neither Hermes nor the page's security policy lets zod compile code at run time.
z.config({ jitless: true });

/** Brings back what the device remembers. It needs no network. */
export async function restoreApp() {
  await restoreStore();
  await startTranslations(store.getState().settings.language);
  await restoreTokens();
  if (!getTokens()) store.dispatch(userChanged(null));
  store.dispatch(sendingInterrupted());
}
