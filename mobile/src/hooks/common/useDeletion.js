import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDependents } from '../../api/dependents';
import { describeEffects } from '../../i18n/dependents';
import { confirmDelete, toastError } from '../../services/feedback';
import { useAction } from './useAction';
import { useIsCovered, useIsInFront } from './useIsInFront';

/**
 * Deletes one of `list` after a confirmation that names what depends on it at this moment. If the
 * server cannot say, nothing is asked or deleted. `remove(id)` rejects on failure. `hint` opens the
 * message, and `unusedHint` is the whole of it when nothing depends on the thing.
 *
 * `run({id, name})` resolves with whether it is gone; `busyId` is the one being waited for.
 */
export function useDeletion(list, remove, { hint, unusedHint = hint }) {
  const { t } = useTranslation();
  const lookup = useAction(id => getDependents(list, id));
  const [busyId, setBusyId] = useState(null);
  // A slow answer must not put its question over whatever the user has gone on to.
  const awaitedTap = useRef(null);
  const [isInFront, isCovered] = [useIsInFront(), useIsCovered()];
  useEffect(() => () => void (awaitedTap.current = null), [isInFront, isCovered]);

  function whileBusy(id, request) {
    setBusyId(id);
    return request(id).finally(() => setBusyId(busy => (busy === id ? null : busy)));
  }

  async function askAndRemove({ id, name }) {
    const tap = (awaitedTap.current = {});
    const { items } = await whileBusy(id, lookup.attempt);
    if (awaitedTap.current !== tap) return false;
    const message = items.length > 0 ? describeEffects(hint, items) : unusedHint;
    if (!(await confirmDelete(t('dependents.deleteTitle', { name }), message))) return false;
    await whileBusy(id, remove).catch(error => {
      // A colleague was quicker, or this is the repeat of a try whose answer was lost.
      if (error.code !== 'not_found') throw error;
    });
    return true;
  }

  return { busyId, run: thing => askAndRemove(thing).catch(toastError) };
}
