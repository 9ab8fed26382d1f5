import i18next, { t } from 'i18next';
import { diagnosisName } from 'rules/diagnosisTerms.js';
import { SUBJECTS } from 'rules/subjects.js';
import { v4 as uuid } from 'uuid';
import * as api from '../../api/diagnoses';
import { describeEffects } from '../../i18n/dependents';
import { confirm } from '../../services/feedback';
import { useAction } from '../common/useAction';

const RELOADS = { reloads: [SUBJECTS.diagnoses, SUBJECTS.patients] };

function confirmOutcome(diagnosis, { outcome, result, items }) {
  const [from, to] = [diagnosis, result].map(one => diagnosisName(one, i18next.language));
  const words = { from, to, code: diagnosis.code };
  return confirm({
    title: t(`tags.${outcome}.title`, words),
    message: describeEffects(t(`tags.${outcome}.hint`, words), items),
    confirmLabel: t(`tags.${outcome}.confirm`),
    isDangerous: true,
  });
}

/**
 * Gives `rename(diagnosis, patch)`, which asks first if the name makes it another condition or calls
 * for a merge, and resolves with whether it was done.
 */
export function useRenameDiagnosis(id) {
  const previewing = useAction(patch => api.previewRenaming(id, patch));
  const renaming = useAction(patch => api.renameDiagnosis(id, patch), RELOADS);
  const merging = useAction(body => api.mergeDiagnosis(id, body), RELOADS);
  return async (diagnosis, { seen, ...changes }) => {
    const preview = await previewing.attempt(changes);
    if (preview.outcome !== 'renamed' && !(await confirmOutcome(diagnosis, preview))) return false;
    await (preview.outcome === 'merge'
      ? merging.attempt({ id: uuid(), intoId: preview.result.id })
      : renaming.attempt({ ...changes, seen }));
    return true;
  };
}
