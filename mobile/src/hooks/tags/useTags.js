import { useQuery } from '@tanstack/react-query';
import { reloadSubjects } from '../../api/queryClient';
import * as api from '../../api/tags';
import { useAction } from '../common/useAction';
import { useGroupRemoval } from './useGroupRemoval';

export const useTags = () => useQuery({ queryKey: ['tags'], queryFn: api.listTags });

export const useCreateTag = () =>
  useAction(api.createTag, { onSuccess: () => reloadSubjects(['tags']) });

export const useUpdateTag = () => useAction(api.updateTag, { reloads: ['tags'] });

export const useDeleteTag = () =>
  useGroupRemoval('tags', { get: api.getTag, remove: api.deleteTag });
