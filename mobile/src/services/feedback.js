// Short messages and confirmations, callable from anywhere. FeedbackHost draws them.
import { errorMessage } from '../i18n/errors';
import { createEmitter } from './emitter';
import { haptics } from './haptics';

export const feedbackEvents = createEmitter();

export const toast = text => feedbackEvents.emit('toast', text);

export function toastError(error) {
  haptics.error();
  toast(errorMessage(error));
}

/** Asks {title, message, confirmLabel, cancelLabel, isDangerous}. Close any open sheet first. */
export const confirm = question =>
  new Promise(answer => feedbackEvents.emit('confirm', { ...question, answer }));
