import { useQuery } from '@tanstack/react-query';
import { reloadSubjects } from '../../api/queryClient';
import * as api from '../../api/tags';
import { useAction } from '../common/useAction';

export const useTags = () => useQuery({ queryKey: ['tags'], queryFn: api.listTags });

export const useCreateTag = () =>
  useAction(api.createTag, { onSuccess: () => reloadSubjects(['tags']) });
