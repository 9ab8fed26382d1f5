import { useQuery } from '@tanstack/react-query';
import * as api from '../../api/followUps';
import { useAction } from '../common/useAction';

export const useTemplates = () => useQuery({ queryKey: ['templates'], queryFn: api.listTemplates });

// Never from the cache: an editor that opened on an old version would save over a newer one.
export const useTemplate = templateId =>
  useQuery({
    queryKey: ['templates', { templateId }],
    queryFn: () => api.getTemplate(templateId),
    enabled: Boolean(templateId),
    gcTime: 0,
  });

export const useSaveTemplate = templateId =>
  useAction(
    body => (templateId ? api.updateTemplate(templateId, body) : api.createTemplate(body)),
    { reloads: ['templates'] },
  );
