import { store } from '../store';
import { messageRemoved } from '../store/outbox';
import { removeTemporaryFile } from './device/temporaryFiles';

export const unsentMessage = id => store.getState().outbox.find(entry => entry.id === id);

/** Removes a delivered or discarded message, and its photo. */
export function removeUnsentMessage(id) {
  removeTemporaryFile(unsentMessage(id)?.picked?.uri);
  store.dispatch(messageRemoved(id));
}
