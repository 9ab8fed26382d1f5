import { useTranslation } from 'react-i18next';
import { PatientNotice } from '../../components/broadcasts/PatientNotices';
import { Card, EmptyState, PagedList, Screen } from '../../components/common';
import { usePatientNotices } from '../../hooks/broadcasts/useBroadcasts';
import { usePatient } from '../../hooks/patients/usePatients';
import { identifyPatient } from '../../i18n/format';

const renderNotice = notice => (
  <Card>
    <PatientNotice notice={notice} />
  </Card>
);

export function PatientNoticesScreen({ route: { params } }) {
  const { t } = useTranslation();
  const patient = usePatient(params.patientId).data;
  return (
    <Screen title={t('broadcasts.file.title')} subtitle={patient && identifyPatient(patient)}>
      <PagedList
        query={usePatientNotices(params.patientId)}
        renderItem={renderNotice}
        empty={<EmptyState icon="bullhorn-outline" title={t('broadcasts.file.empty')} />}
      />
    </Screen>
  );
}
