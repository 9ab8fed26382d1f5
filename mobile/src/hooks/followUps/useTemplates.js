import { useQuery } from '@tanstack/react-query';
import * as api from '../../api/followUps';
import { saveFile } from '../../services/fileSaving';
import { studioToday } from '../../services/studioClock';
import { useAction } from '../common/useAction';

const RELOADS = { reloads: ['templates'] };

export const useTemplates = () => useQuery({ queryKey: ['templates'], queryFn: api.listTemplates });

export const useTemplate = templateId =>
  useQuery({
    queryKey: ['templates', { templateId }],
    queryFn: () => api.getTemplate(templateId),
    enabled: Boolean(templateId),
  });

export const useSaveTemplate = templateId =>
  useAction(
    body => (templateId ? api.updateTemplate(templateId, body) : api.createTemplate(body)),
    RELOADS,
  );

export const useRetireTemplate = () => useAction(api.retireTemplate, RELOADS);

export const useStopTemplate = () =>
  useAction(api.stopTemplate, { reloads: ['templates', 'assignments'] });

/** With a `name`, copies that starter form; without one, the starter plan. */
export const useCopyStarter = () =>
  useAction(body => (body.name ? api.copyStarterForm(body) : api.copyStarterPlan(body)), RELOADS);

// Read afresh on each visit, but not on each answer that arrives: it walks every submission.
export const useReport = (templateId, days) =>
  useQuery({
    queryKey: ['templates', { templateId, view: 'report', days }],
    queryFn: () => api.getReport(templateId, { days }),
    staleTime: 0,
  });

const fileNameOf = title => `${title.replace(/[\\/:*?"<>|.]/g, ' ').trim()} ${studioToday()}.csv`;

export const useExportAnswers = ({ id, title }) =>
  useAction(async days => saveFile(fileNameOf(title), await api.exportAnswers(id, { days })));
