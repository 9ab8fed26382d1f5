import { useTranslation } from 'react-i18next';
import { Pill } from '../common';

/** Labels a patient or record whose edit has not reached the server. */
export function SyncStatusPill({ item: { isPending, refusedEdit } }) {
  const { t } = useTranslation();
  if (refusedEdit) {
    return <Pill tone="danger" icon="alert-circle-outline" label={t('offline.notSynced')} />;
  }
  return isPending ? (
    <Pill tone="caution" icon="cloud-upload-outline" label={t('offline.pending')} />
  ) : null;
}
