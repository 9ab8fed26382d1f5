// Short messages and confirmations, callable from anywhere. The topmost FeedbackHost draws them.
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { createEmitter } from '../api/emitter';
import { errorMessage } from '../i18n/errors';
import { haptics } from './device/haptics';

const TOAST_MS = 4000;

const changes = createEmitter();
let shown = { toast: null, toastTop: 0, question: null, hosts: [] };
let toastTimer;

function show(parts) {
  shown = { ...shown, ...parts };
  changes.emit('change');
}

export const getFeedback = () => shown;
export const onFeedback = listener => changes.on('change', listener);

/** Puts a host on top until the returned function is called. */
export function addFeedbackHost(id) {
  show({ hosts: [...shown.hosts, id] });
  return () => {
    show({ hosts: shown.hosts.filter(host => host !== id) });
    if (shown.hosts.length === 0) hideToast();
  };
}

function hideToast() {
  clearTimeout(toastTimer);
  show({ toast: null });
}

export function toast(text) {
  show({ toast: text });
  AccessibilityInfo.announceForAccessibility(text);
  // Timed here, since each sheet that opens or closes draws the toast anew.
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, TOAST_MS);
}

export const placeToasts = toastTop => show({ toastTop });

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
