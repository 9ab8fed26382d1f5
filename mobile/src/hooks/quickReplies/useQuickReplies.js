import { useQuery } from '@tanstack/react-query';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/quickReplies';
import { useAction } from '../common/useAction';

const RELOADS = { reloads: [SUBJECTS.quickReplies] };

export const useQuickReplies = () =>
  useQuery({ queryKey: [SUBJECTS.quickReplies], queryFn: api.listQuickReplies });

/** Edits the quick reply with this id or, without one, adds a new one. */
export const useSaveQuickReply = id =>
  useAction(body => (id ? api.updateQuickReply(id, body) : api.createQuickReply(body)), RELOADS);

export const useDeleteQuickReply = () => useAction(api.deleteQuickReply, RELOADS);
