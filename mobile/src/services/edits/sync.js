// Sends the queue, one edit at a time and in order, whenever the server answers.
import pick from 'lodash/pick';
import { afterSuccess } from '../../api/queryClient';
import { getStudio } from '../../api/studios';
import { store } from '../../store';
import { selectIsOffline } from '../../store/connection';
import { editChanged, editSynced, timesPinned } from '../../store/edits';
import { syncClock, serverNow } from '../../store/studioClock';
import { backoffMs } from '../connection/backoff';
import { createSameOwnerCheck } from '../session';
import { cacheAnswer, prepareChanges, sendEdit } from './delivery';
import { changeQueue, currentEdits, isRefusedAdd, liveEdits, retryEdit } from './queue';

// An edit that fails this often while the server answers must not hold up the rest for ever.
const TRIES = 5;

function nextEdit() {
  const edits = currentEdits();
  const heldUp = edits.filter(isRefusedAdd).map(({ targetId }) => targetId);
  return edits.find(({ refusal, targetId }) => !refusal && !heldUp.includes(targetId));
}

function refuse(
  { id, basedOn },
  { code, fields, max, minutes, date, theirs },
  isTemporary = false,
) {
  const conflict = theirs && { theirs: pick(theirs, Object.keys(basedOn)) };
  const refusal = { code, fields, max, minutes, date, isTemporary, ...conflict };
  return changeQueue(editChanged({ id, refusal }));
}

/** Only the server's refusal and a lost picture are final. An exception in the app is neither. */
const isFinal = ({ code, status }) =>
  code === 'picture_lost' || (status < 500 && ![401, 429].includes(status));

/** Fixes the edit's time or, once that is done, sends it. Sends nothing after a change of user. */
async function advance(edit, isCurrent) {
  if (!edit.isPinned) {
    // The phone's clock may have been changed since the server last told the time.
    const studio = await getStudio();
    if (!isCurrent()) return;
    syncClock(studio);
    return changeQueue(timesPinned({ owner: edit.owner, now: serverNow() }));
  }
  const changes = await prepareChanges(edit);
  const answer = isCurrent() && (await sendEdit(edit, changes));
  if (!isCurrent()) return;
  await afterSuccess(() => cacheAnswer(edit, answer));
  await changeQueue(editSynced(edit));
}

/** Sends until nothing is left to send, or resolves with the {edit, error} that should be retried. */
export async function sendWaitingEdits() {
  const isCurrent = createSameOwnerCheck();
  for (let edit = nextEdit(); edit && isCurrent(); edit = nextEdit()) {
    try {
      await advance(edit, isCurrent);
    } catch (error) {
      if (!isFinal(error)) {
        liveEdits.clear();
        return { edit, error };
      }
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
