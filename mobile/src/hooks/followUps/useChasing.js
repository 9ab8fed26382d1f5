// What members do about open forms. Each action takes ids and resolves with whether it was done.
import { t } from 'i18next';
import { v4 as uuid } from 'uuid';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/followUps';
import { callPhone } from '../../services/device/dialler';
import { confirm, toast, toastError } from '../../services/feedback';
import { useAction } from '../common/useAction';

const RELOADS = { reloads: [SUBJECTS.assignments] };

/** Its `run` and `attempt` take {id, ids, …}, and say what came of it. */
export const useSelectionAction = action =>
  useAction(body => api.actOnSelection(action, body), {
    ...RELOADS,
    onSuccess: ({ changedCount, unchangedCount }) =>
      toast(
        [
          t(`followUps.${action}.done`, { count: changedCount }),
          unchangedCount > 0 && t(`followUps.${action}.left`, { count: unchangedCount }),
        ]
          .filter(Boolean)
          .join(' '),
      ),
  });

const confirmAction = (action, count) =>
  confirm({
    title: t(`followUps.${action}.question`, { count }),
    message: t(`followUps.${action}.hint`),
    confirmLabel: t(`followUps.${action}.label`),
    isDangerous: action === 'stop',
  });

/** `action` is remind, skip or stop. Only reminding one patient needs no confirmation. */
export function useChasing(action) {
  const { run, isPending } = useSelectionAction(action);
  async function act(ids) {
    const isAgreed =
      (action === 'remind' && ids.length === 1) || (await confirmAction(action, ids.length));
    return isAgreed && Boolean(await run({ id: uuid(), ids }));
  }
  return { act, isPending };
}

/** Dials at once: a call must not wait for the network that logs it. */
export function useCall() {
  const { run } = useAction(
    ({ assignmentId, id }) => api.actOnAssignment(assignmentId, 'calls', { id }),
    RELOADS,
  );
  return (assignmentId, phone) => {
    run({ assignmentId, id: uuid() });
    callPhone(phone).catch(toastError);
  };
}
