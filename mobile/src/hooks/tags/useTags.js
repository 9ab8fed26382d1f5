import { useQuery } from '@tanstack/react-query';
import { SUBJECTS } from 'rules/subjects.js';
import { reloadSubjects } from '../../api/queryClient';
import * as api from '../../api/tags';
import { useAction } from '../common/useAction';
import { useGroupRemoval } from './useGroupRemoval';

export const useTags = () => useQuery({ queryKey: [SUBJECTS.tags], queryFn: api.listTags });

export const useCreateTag = () =>
  useAction(api.createTag, { onSuccess: () => reloadSubjects([SUBJECTS.tags]) });

export const useUpdateTag = () => useAction(api.updateTag, { reloads: [SUBJECTS.tags] });

export const useDeleteTag = () =>
  useGroupRemoval(SUBJECTS.tags, { get: api.getTag, remove: api.deleteTag });
