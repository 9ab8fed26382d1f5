import { useQuery } from '@tanstack/react-query';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/inbox';
import { patchQuery } from '../../api/queryClient';
import { useAction } from '../common/useAction';

const KEY = [SUBJECTS.inboxSettings];

export const useInboxSettings = () => useQuery({ queryKey: KEY, queryFn: api.getInboxSettings });

const useChange = change =>
  useAction(change, { onSuccess: settings => patchQuery(KEY, () => settings) });

export const useSaveInboxSettings = () => useChange(api.saveInboxSettings);
export const useAddAlarmPhrase = () => useChange(api.addAlarmPhrase);
export const useRemoveAlarmPhrase = () => useChange(api.removeAlarmPhrase);
