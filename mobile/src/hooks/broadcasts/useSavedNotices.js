import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/savedNotices';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';

const reloads = [SUBJECTS.savedNotices];

export const useSavedNotices = () => usePagedQuery(SUBJECTS.savedNotices, {}, api.listSavedNotices);

export const useSaveNotice = isNew =>
  useAction(isNew ? api.saveNotice : api.editSavedNotice, { reloads });

export const useDeleteSavedNotice = () => useAction(api.deleteSavedNotice, { reloads });
