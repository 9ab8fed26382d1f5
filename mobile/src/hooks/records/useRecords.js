import { useMemo } from 'react';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/records';
import { applyRecordEdits } from '../../services/edits/overlay';
import { useMe } from '../accounts/useAccount';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';
import { useQuery } from '../common/useQuery';
import { useEdits } from '../offline/useEdits';

const NONE = [];

function useWithEdits(records, patientId) {
  const edits = useEdits();
  const authorName = useMe().displayName;
  return useMemo(
    () => applyRecordEdits(records, edits, { patientId, authorName }),
    [records, edits, patientId, authorName],
  );
}

/** The timeline's query, and its `records` with the user's waiting edits applied. */
export function useTimeline(patientId) {
  const query = usePagedQuery(SUBJECTS.records, { patientId }, api.listRecords);
  return { query, records: useWithEdits(query.data ?? NONE, patientId) };
}

export const useRetractRecord = id =>
  useAction(body => api.retractRecord(id, body), { reloads: [SUBJECTS.records] });

/** From the timeline if it is there, as it is offline; otherwise from the server. */
export function useRecord(patientId, recordId) {
  const isWanted = ({ id }) => id === recordId;
  const timeline = useTimeline(patientId);
  const listed = timeline.records.find(isWanted);
  const query = useQuery({
    queryKey: [SUBJECTS.records, { patientId, recordId }],
    queryFn: () => api.getRecord(recordId),
    enabled: !listed && !timeline.query.isPending,
  });
  const fetched = useWithEdits(query.data ? [query.data] : NONE, patientId).find(isWanted);
  return listed
    ? { data: listed, dataUpdatedAt: timeline.query.dataUpdatedAt }
    : { ...query, data: fetched };
}
