import { useTranslation } from 'react-i18next';
import { PatientNotice } from '../../components/broadcasts/PatientNotices';
import { Card, EmptyState, PagedList } from '../../components/common';
import { PatientScreen } from '../../components/patients/PatientScreen';
import { usePatientNotices } from '../../hooks/broadcasts/useBroadcasts';

const renderNotice = notice => (
  <Card>
    <PatientNotice notice={notice} />
  </Card>
);

export function PatientNoticesScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = usePatientNotices(params.patientId);
  return (
    <PatientScreen title={t('broadcasts.file.title')} patientId={params.patientId}>
      {() => (
        <PagedList
          query={query}
          renderItem={renderNotice}
          empty={<EmptyState icon="bullhorn-outline" title={t('broadcasts.file.empty')} />}
        />
      )}
    </PatientScreen>
  );
}
