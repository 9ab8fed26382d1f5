import { useTranslation } from 'react-i18next';
import { findDuplicates } from '../../api/patients';
import { identifyPatient, joinDetails } from '../../i18n/format';
import { confirm } from '../../services/feedback';
import { useIsOffline } from '../common/useOffline';

/** Gives (values, ownId) => whether to save. Without the server there is nothing to warn of. */
export function useDuplicateWarning() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const describe = patient =>
    joinDetails(
      identifyPatient(patient),
      patient.status === 'archived' && t('patients.archived'),
      t(`patients.duplicateReasons.${patient.reason}`),
    );

  return async ({ name, birthDate, idNumber }, exceptId) => {
    if (isOffline) return true;
    const { items } = await findDuplicates({ name, birthDate, idNumber, exceptId }).catch(error => {
      if (!error.isTemporary) throw error;
      return { items: [] };
    });
    return (
      items.length === 0 ||
      confirm({
        title: t('patients.duplicateTitle'),
        message: items.map(describe).join('\n\n'),
        confirmLabel: t('patients.saveAnyway'),
        cancelLabel: t('common.keepEditing'),
      })
    );
  };
}
