import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/duty';
import { patchQuery } from '../../api/queryClient';
import { useAction } from '../common/useAction';
import { useQuery } from '../common/useQuery';

const KEY = [SUBJECTS.duty];

// The clock changes who is on duty, and no event says so.
const REFRESH_MS = 60000;

export const useDuty = options =>
  useQuery({ queryKey: KEY, queryFn: api.getDuty, refetchInterval: REFRESH_MS, ...options });

const reloads = [SUBJECTS.duty, SUBJECTS.studio];

const useDutyChange = change =>
  useAction(change, { reloads, onSuccess: duty => patchQuery(KEY, () => duty) });

export const useUpdateEscalation = () => useDutyChange(api.updateEscalation);
export const useGoAway = () => useDutyChange(api.goAway);
export const useComeBack = () => useDutyChange(api.comeBack);

export const useSaveShift = list => useAction(body => api.saveShift(list, body), { reloads });
export const useDeleteShift = list => useAction(id => api.deleteShift(list, id), { reloads });
