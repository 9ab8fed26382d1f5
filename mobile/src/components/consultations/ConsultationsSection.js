import { useTranslation } from 'react-i18next';
import { useInbox } from '../../hooks/consultations/useInbox';
import { EmptyState, PagedList } from '../common';
import { renderConsultation } from './ConsultationRow';

export function ConsultationsSection({ patient, header }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useInbox({ patientId: patient.id })}
      header={header}
      renderItem={renderConsultation}
      empty={<EmptyState icon="message-text-outline" title={t('consultations.empty')} />}
    />
  );
}
