// Short messages and confirmations, callable from anywhere. The topmost FeedbackHost draws them.
import { errorMessage } from '../i18n/errors';
import { createEmitter } from './emitter';
import { haptics } from './haptics';

const changes = createEmitter();
let shown = { toast: null, question: null, hosts: [] };

function show(parts) {
  shown = { ...shown, ...parts };
  changes.emit('change');
}

export const getFeedback = () => shown;
export const onFeedback = listener => changes.on('change', listener);

/** Puts a host on top until the returned function is called. */
export function addFeedbackHost(id) {
  show({ hosts: [...shown.hosts, id] });
  return () => show({ hosts: shown.hosts.filter(host => host !== id) });
}

export const toast = text => show({ toast: text });

export function toastError(error) {
  haptics.error();
  toast(errorMessage(error));
}

/** Asks {title, message, confirmLabel, cancelLabel, isDangerous}. An unanswered one counts as no. */
export function confirm(question) {
  shown.question?.onAnswer(false);
  return new Promise(resolve => {
    const onAnswer = isConfirmed => {
      show({ question: null });
      resolve(isConfirmed);
    };
    show({ question: { ...question, onAnswer } });
  });
}
