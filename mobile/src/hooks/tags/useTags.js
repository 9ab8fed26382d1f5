import { SUBJECTS } from 'rules/subjects.js';
import { reloadSubjects } from '../../api/queryClient';
import * as api from '../../api/tags';
import { useQuery } from '../common/useQuery';
import { useSave } from '../common/useSave';
import { useGroupRemoval } from './useGroupRemoval';

export const useTags = () => useQuery({ queryKey: [SUBJECTS.tags], queryFn: api.listTags });

// Waits for the list, so that a new tag has its chip by the time it is ticked.
export const useSaveTag = id =>
  useSave(
    id,
    { create: api.createTag, update: api.updateTag },
    { onSuccess: () => reloadSubjects([SUBJECTS.tags]) },
  );

export const useDeleteTag = () => useGroupRemoval(SUBJECTS.tags, api.deleteTag);
