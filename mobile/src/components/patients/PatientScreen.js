import { usePatient } from '../../hooks/patients/usePatients';
import { identifyBriefly } from '../../i18n/format';
import { QueryPlaceholder, Screen } from '../common';

/** A screen about one patient, whose content waits until the header can name them. */
export function PatientScreen({ title, patientId, footer, children }) {
  const query = usePatient(patientId);
  const patient = query.data;
  return (
    <Screen title={title} subtitle={patient && identifyBriefly(patient)} footer={patient && footer}>
      {/* The open form stays even if the patient is deleted meanwhile. */}
      {patient ? children(patient) : <QueryPlaceholder query={query} />}
    </Screen>
  );
}
