import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/followUps';
import { reloadSubjects } from '../../api/queryClient';
import { saveFile } from '../../services/device/fileSaving';
import { toastError } from '../../services/feedback';
import { studioToday } from '../../store/studioClock';
import { useAction } from '../common/useAction';
import { useCreate } from '../common/useCreate';
import { useQuery } from '../common/useQuery';
import { useSave } from '../common/useSave';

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
  useSave(templateId, { create: api.createTemplate, update: api.updateTemplate }, RELOADS);

export const useRetireTemplate = () => useAction(api.retireTemplate, RELOADS);

export const useStopTemplate = () =>
  useAction(api.stopTemplate, { reloads: [SUBJECTS.templates, SUBJECTS.assignments] });

/** With a `name`, copies that starter form; without one, the starter plan. */
export function useCopyStarter(starter) {
  const { attempt, isPending } = useAction(
    starter.name ? api.copyStarterForm : api.copyStarterPlan,
    {
      // Stays busy until the list shows the copy, which takes the button's place.
      onSuccess: () => reloadSubjects(RELOADS.reloads),
    },
  );
  const copy = useCreate(attempt);
  return { copy: () => copy(starter).catch(toastError), isPending };
}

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
