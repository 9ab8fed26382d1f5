// Short messages and confirmations, callable from anywhere. FeedbackHost draws them.
import { t } from 'i18next';
import uniqueId from 'lodash/uniqueId';
import { createEmitter } from '../api/emitter';
import { errorMessage } from '../i18n/errors';
import { store } from '../store';
import { selectStage } from '../store/session';
import { haptics } from './device/haptics';

const TOAST_MS = 4000;

const changes = createEmitter();
let shown = { toast: null, toastTop: 0, question: null };
let toastTimer;

function show(parts) {
  shown = { ...shown, ...parts };
  changes.emit('change');
}

export const getFeedback = () => shown;
export const onFeedback = listener => changes.on('change', listener);

function hideToast() {
  clearTimeout(toastTimer);
  show({ toast: null });
}

function showToast(text) {
  show({ toast: { id: uniqueId(), text } });
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, TOAST_MS);
}

/** Shown only in a studio: it may name a patient, and its request may have outlasted the session. */
export function toast(text) {
  if (selectStage(store.getState()) === 'inStudio') showToast(text);
}

/** Answers an open question with no. */
export const declineQuestion = () => shown.question?.onAnswer(false);

export function dismissFeedback() {
  hideToast();
  declineQuestion();
}

export const placeToasts = toastTop => show({ toastTop });

export function toastError(error) {
  haptics.error();
  showToast(errorMessage(error));
}

/** Asks {title, message, confirmLabel, cancelLabel, isDangerous}. An unanswered one counts as no. */
export function confirm(question) {
  declineQuestion();
  return new Promise(resolve => {
    const id = uniqueId();
    const onAnswer = isConfirmed => {
      if (shown.question?.id === id) show({ question: null });
      resolve(isConfirmed);
    };
    show({ question: { ...question, id, onAnswer } });
  });
}

export const confirmDiscard = () =>
  confirm({
    title: t('common.discardTitle'),
    message: t('common.discardHint'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDangerous: true,
  });

export const confirmDelete = (title, message) =>
  confirm({ title, message, confirmLabel: t('common.delete'), isDangerous: true });
