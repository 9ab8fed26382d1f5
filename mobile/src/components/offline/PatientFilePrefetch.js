import { usePatientConcerns } from '../../hooks/concerns/useConcerns';
import { useInbox } from '../../hooks/consultations/useInbox';
import { useEpisodes } from '../../hooks/consultations/useThread';
import { useAssignments, useTrends } from '../../hooks/followUps/useAssignments';
import { usePatient } from '../../hooks/patients/usePatients';
import { useReadings, useTrend } from '../../hooks/readings/useReadings';
import { useTimeline } from '../../hooks/records/useRecords';

function Sections({ patientId }) {
  usePatientConcerns(patientId);
  useTimeline(patientId);
  useAssignments({ patientId, state: 'pending' });
  useAssignments({ patientId, past: true });
  useTrends(patientId);
  useReadings(patientId, 'bp');
  useReadings(patientId, 'spo2');
  useTrend(patientId, 'bp');
  useTrend(patientId, 'spo2');
  useInbox({ patientId });
  useEpisodes(patientId);
  return null;
}

/** Draws nothing. It loads every section, so that a file once opened can be read offline in full. */
export function PatientFilePrefetch({ patientId }) {
  // The sections load after the file, so that they do not delay it on a slow connection.
  return usePatient(patientId).data ? <Sections patientId={patientId} /> : null;
}
