import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/inbox';
import { patchQuery, reloadSubjects } from '../../api/queryClient';
import { useAction } from '../common/useAction';
import { useQuery } from '../common/useQuery';

const KEY = [SUBJECTS.inboxSettings];

export const useInboxSettings = () => useQuery({ queryKey: KEY, queryFn: api.getInboxSettings });

const useChange = change =>
  useAction(change, {
    // A change may have been made although its answer was lost.
    onError: () => void reloadSubjects(KEY),
    onSuccess: settings => patchQuery(KEY, () => settings),
  });

export const useSaveInboxSettings = () => useChange(api.saveInboxSettings);
export const useAddAlarmPhrase = () => useChange(api.addAlarmPhrase);
export const useRemoveAlarmPhrase = () => useChange(api.removeAlarmPhrase);
export const useSwitchAlarmKind = () => useChange(api.switchAlarmKind);
export const useChangeUrgentLimits = () => useChange(api.changeUrgentLimits);
