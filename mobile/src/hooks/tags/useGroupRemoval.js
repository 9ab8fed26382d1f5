import { useTranslation } from 'react-i18next';
import { SUBJECTS } from 'rules/subjects.js';
import { confirmDelete } from '../../services/feedback';
import { useAction } from '../common/useAction';

/** Deletes a tag or diagnosis {id, name}, once told how many patients have it at this moment. */
export function useGroupRemoval(subject, { get, remove }) {
  const { t } = useTranslation();
  const counting = useAction(get);
  const removing = useAction(remove, { reloads: [subject, SUBJECTS.patients] });
  return async ({ id, name }) => {
    const group = await counting.run(id);
    if (!group) return;
    const count = group.patientCount;
    const hint = count ? t('tags.deleteHint', { count }) : t('tags.unused');
    if (await confirmDelete(t('tags.deleteTitle', { name }), hint)) await removing.run(id);
  };
}
