import { useQuery } from '@tanstack/react-query';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/followUps';
import { saveFile } from '../../services/device/fileSaving';
import { studioToday } from '../../store/studioClock';
import { useAction } from '../common/useAction';

const RELOADS = { reloads: [SUBJECTS.templates] };

export const useTemplates = () =>
  useQuery({ queryKey: [SUBJECTS.templates], queryFn: api.listTemplates });

export const useTemplate = templateId =>
  useQuery({
    queryKey: [SUBJECTS.templates, { templateId }],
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
  useAction(api.stopTemplate, { reloads: [SUBJECTS.templates, SUBJECTS.assignments] });

/** With a `name`, copies that starter form; without one, the starter plan. */
export const useCopyStarter = () =>
  useAction(body => (body.name ? api.copyStarterForm(body) : api.copyStarterPlan(body)), RELOADS);

export const useStarterUpdate = () => useAction(api.applyStarterUpdate, RELOADS);

// Read afresh on each visit, but not on each answer that arrives: it walks every submission.
export const useReport = (templateId, days) =>
  useQuery({
    queryKey: [SUBJECTS.templates, { templateId, view: 'report', days }],
    queryFn: () => api.getReport(templateId, { days }),
    staleTime: 0,
  });

const fileNameOf = title => `${title.replace(/[\\/:*?"<>|.]/g, ' ').trim()} ${studioToday()}.csv`;

export const useExportAnswers = ({ id, title }) =>
  useAction(async days => saveFile(fileNameOf(title), await api.exportAnswers(id, { days })));
