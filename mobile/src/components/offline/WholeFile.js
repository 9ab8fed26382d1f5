import { useInbox } from '../../hooks/consultations/useInbox';
import { useAssignments } from '../../hooks/followUps/useAssignments';
import { useReadings, useTrend } from '../../hooks/readings/useReadings';
import { useTimeline } from '../../hooks/records/useRecords';

/** Draws nothing. It loads every section, so that a file once opened can be read offline in full. */
export function WholeFile({ patientId }) {
  useTimeline(patientId);
  useAssignments({ patientId });
  useReadings(patientId, 'bp');
  useReadings(patientId, 'spo2');
  useTrend(patientId, 'bp');
  useTrend(patientId, 'spo2');
  useInbox({ patientId });
  return null;
}
