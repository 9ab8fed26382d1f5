import { useTranslation } from 'react-i18next';
import { confirm } from '../../services/feedback';
import { useAction } from '../common/useAction';

/** Deletes a tag or diagnosis {id, name}, once told how many patients have it at this moment. */
export function useGroupRemoval(subject, { get, remove }) {
  const { t } = useTranslation();
  const counting = useAction(get);
  const removing = useAction(remove, { reloads: [subject, 'patients'] });
  return async ({ id, name }) => {
    const group = await counting.run(id);
    const isConfirmed =
      group &&
      (await confirm({
        title: t('tags.deleteTitle', { name }),
        message: group.patientCount
          ? t('tags.deleteHint', { count: group.patientCount })
          : t('tags.unused'),
        confirmLabel: t('common.delete'),
        isDangerous: true,
      }));
    if (isConfirmed) await removing.run(id);
  };
}
