// The versions of a record, and those of a patient's details.
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/common';
import { PatientScreen } from '../../components/patients/PatientScreen';
import { VersionCard } from '../../components/versions/VersionCard';
import { usePatientVersions, useRecordVersions } from '../../hooks/versions/useVersions';

const renderVersion = version => <VersionCard version={version} />;
const numberOf = ({ number }) => String(number);

const History = ({ title, patientId, query }) => (
  <PatientScreen title={title} patientId={patientId}>
    {() => <PagedList query={query} renderItem={renderVersion} keyOf={numberOf} />}
  </PatientScreen>
);

export function RecordHistoryScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useRecordVersions(params.patientId, params.recordId);
  return <History title={t('versions.ofRecord')} patientId={params.patientId} query={query} />;
}

export function PatientHistoryScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = usePatientVersions(params.patientId);
  return <History title={t('versions.ofPatient')} patientId={params.patientId} query={query} />;
}
