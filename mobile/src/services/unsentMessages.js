import { store } from '../store';
import { messageRemoved } from '../store/outbox';
import { removeTemporaryFile } from './temporaryFiles';

export const unsentMessage = id => store.getState().outbox.find(entry => entry.id === id);

/** For one that has arrived or is given up. Its photo goes with it. */
export function removeUnsentMessage(id) {
  removeTemporaryFile(unsentMessage(id)?.picked?.uri);
  store.dispatch(messageRemoved(id));
}
