import { usePatient } from '../../hooks/patients/usePatients';
import { identifyBriefly } from '../../i18n/format';
import { QueryPlaceholder, Screen } from '../common';

/** A screen about one patient, which shows nothing without their name above it. */
export function PatientScreen({ title, patientId, footer, children }) {
  const query = usePatient(patientId);
  const patient = query.data;
  return (
    <Screen title={title} subtitle={patient && identifyBriefly(patient)} footer={patient && footer}>
      {/* A patient deleted meanwhile must not take the open form with them. */}
      {patient ? children(patient) : <QueryPlaceholder query={query} />}
    </Screen>
  );
}
