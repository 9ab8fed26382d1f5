// The user's edits that lost to a later one. The server keeps them until they are dismissed.
import { useSelector } from 'react-redux';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/versions';
import { queueChanges } from '../../services/edits/queue';
import { selectStage } from '../../store/session';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';

export const useOvertakenEdits = () =>
  usePagedQuery(SUBJECTS.overtakenEdits, {}, api.listOvertakenEdits, {
    enabled: useSelector(selectStage) === 'inStudio',
  });

export const kindOf = ({ targetId, patientId }) =>
  targetId === patientId ? 'editPatient' : 'editRecord';

const RELOADS = { reloads: [SUBJECTS.overtakenEdits] };

export const useDismissal = ({ id }) => useAction(() => api.dismissOvertakenEdit(id), RELOADS);

export const useReapplying = edit =>
  useAction(async () => {
    const { id, patientId, patientName, targetId, changes, standing } = edit;
    await api.dismissOvertakenEdit(id);
    const kind = kindOf(edit);
    await queueChanges({ kind, patientId, patientName, targetId, changes, basedOn: standing });
  }, RELOADS);
