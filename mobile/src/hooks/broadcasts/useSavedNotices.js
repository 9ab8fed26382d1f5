import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/savedNotices';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';
import { useSave } from '../common/useSave';

const reloads = [SUBJECTS.savedNotices];

export const useSavedNotices = () => usePagedQuery(SUBJECTS.savedNotices, {}, api.listSavedNotices);

export const useSaveNotice = id =>
  useSave(id, { create: api.saveNotice, update: api.editSavedNotice }, { reloads });

export const useDeleteSavedNotice = () => useAction(api.deleteSavedNotice, { reloads });
