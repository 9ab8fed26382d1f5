import { store } from '../store';
import { messageRemoved } from '../store/outbox';

export const unsentMessage = id => store.getState().outbox.find(entry => entry.id === id);

export const removeUnsentMessage = id => void store.dispatch(messageRemoved(id));
