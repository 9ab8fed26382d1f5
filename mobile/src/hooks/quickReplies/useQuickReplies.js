import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/quickReplies';
import { useAction } from '../common/useAction';
import { useQuery } from '../common/useQuery';
import { useSave } from '../common/useSave';

const RELOADS = { reloads: [SUBJECTS.quickReplies] };

export const useQuickReplies = () =>
  useQuery({ queryKey: [SUBJECTS.quickReplies], queryFn: api.listQuickReplies });

export const useSaveQuickReply = id =>
  useSave(id, { create: api.createQuickReply, update: api.updateQuickReply }, RELOADS);

export const useDeleteQuickReply = () => useAction(api.deleteQuickReply, RELOADS);
