import { useTranslation } from 'react-i18next';
import { useUpdatePatient } from '../../hooks/patients/usePatients';
import { confirm } from '../../services/feedback';
import { Button } from '../common';

/** Archives a patient, or restores an archived one. */
export function ArchiveButton({ patient: { id, name, status } }) {
  const { t } = useTranslation();
  const { run, isPending } = useUpdatePatient(id);
  const isArchived = status === 'archived';
  async function archive() {
    const question = {
      title: t('patients.archiveTitle', { name }),
      message: t('patients.archiveHint'),
      confirmLabel: t('patients.archive'),
      isDangerous: true,
    };
    if (await confirm(question)) run({ status: 'archived' });
  }
  return (
    <Button
      mode="outlined"
      icon={isArchived ? 'archive-arrow-up-outline' : 'archive-outline'}
      label={t(isArchived ? 'patients.restore' : 'patients.archive')}
      isBusy={isPending}
      onPress={isArchived ? () => run({ status: 'active' }) : archive}
    />
  );
}
