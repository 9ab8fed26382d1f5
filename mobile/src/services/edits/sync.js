// Sends the queue, one edit at a time and in order, whenever the server answers.
import { getStudio } from '../../api/studios';
import { store } from '../../store';
import { selectIsOffline } from '../../store/connection';
import { editChanged, editSynced, timesPinned } from '../../store/edits';
import { backoffMs } from '../backoff';
import { watchOwner } from '../session';
import { learnClock, serverNow } from '../studioClock';
import { cacheAnswer, prepareChanges, sendEdit } from './delivery';
import { changeQueue, currentEdits, isRefusedAdd, retryEdit } from './queue';

// An edit that fails this often while the server answers must not hold up the rest for ever.
const TRIES = 5;

function nextEdit() {
  const edits = currentEdits();
  const heldUp = edits.filter(isRefusedAdd).map(({ targetId }) => targetId);
  return edits.find(({ refusal, targetId }) => !refusal && !heldUp.includes(targetId));
}

const refuse = ({ id }, { code, fields, max, minutes }, isTemporary = false) =>
  changeQueue(editChanged({ id, refusal: { code, fields, max, minutes, isTemporary } }));

const isWorthRetrying = ({ isTemporary, status }) => isTemporary || [401, 429].includes(status);

/** One step for the edit at the head of the queue. Nothing goes out for a user who has since left. */
async function advance(edit, isCurrent) {
  if (!edit.isPinned) {
    // The phone's clock may have been changed since the server last told the time.
    const studio = await getStudio();
    if (!isCurrent()) return;
    learnClock(studio);
    return changeQueue(timesPinned({ owner: edit.owner, now: serverNow() }));
  }
  const changes = await prepareChanges(edit);
  const answer = isCurrent() && (await sendEdit(edit, changes));
  if (!isCurrent()) return;
  await cacheAnswer(edit, answer);
  await changeQueue(editSynced(edit));
}

/** Sends until nothing is left to send, or resolves with the {edit, error} that should be retried. */
export async function sendWaitingEdits() {
  const isCurrent = watchOwner();
  for (let edit = nextEdit(); edit && isCurrent(); edit = nextEdit()) {
    try {
      await advance(edit, isCurrent);
    } catch (error) {
      if (isWorthRetrying(error)) return { edit, error };
      await refuse(edit, error);
    }
  }
  return null;
}

/** `resume` is for when the server is back. */
export function startSyncing() {
  let isSending = false;
  let isStopped = false;
  let retryTimer = null;
  let failing = {};

  async function send() {
    if (isSending || isStopped || retryTimer) return;
    if (selectIsOffline(store.getState()) || !nextEdit()) return;
    isSending = true;
    const stall = await sendWaitingEdits();
    const count = stall && (failing.id === stall.edit.id ? failing.count + 1 : 1);
    failing = { id: stall?.edit.id, count };
    if (count >= TRIES) {
      failing = {};
      await refuse(stall.edit, stall.error, true);
    } else if (stall && !isStopped) retryTimer = setTimeout(sendNow, backoffMs(count - 1));
    isSending = false;
    send();
  }

  function sendNow() {
    clearTimeout(retryTimer);
    retryTimer = null;
    send();
  }

  const unsubscribe = store.subscribe(send);
  send();

  return {
    resume() {
      failing = {};
      currentEdits()
        .filter(({ refusal }) => refusal?.isTemporary)
        .forEach(retryEdit);
      sendNow();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(retryTimer);
    },
  };
}
