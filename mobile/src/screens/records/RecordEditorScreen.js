// Add record and Edit record. Both save into the queue, online or not.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  editRecordFormSchema,
  isEditableRecord,
  newRecordFormSchema,
} from 'rules/schemas/records.js';
import { EmptyState, QueryView } from '../../components/common';
import { PatientScreen } from '../../components/patients/PatientScreen';
import { RecordForm } from '../../components/records/RecordForm';
import { useClientId } from '../../hooks/common/useClientId';
import { useRecord } from '../../hooks/records/useRecords';
import { errorMessage } from '../../i18n/errors';
import { queueEdit } from '../../services/edits/queue';
import { studioToday } from '../../store/studioClock';

export function AddRecordScreen({ route: { params } }) {
  const { t } = useTranslation();
  const targetId = useClientId();
  const [blank] = useState(() => ({
    date: studioToday(),
    type: 'visit',
    rhythm: null,
    symptoms: '',
    medications: '',
    attachmentUrl: null,
  }));
  const add = (patient, { values }) =>
    queueEdit({ kind: 'addRecord', patient, targetId, values, changedFields: Object.keys(blank) });
  return (
    <PatientScreen title={t('records.add')} patientId={params.patientId}>
      {patient => (
        <RecordForm
          schema={newRecordFormSchema}
          record={blank}
          onSave={edit => add(patient, edit)}
        />
      )}
    </PatientScreen>
  );
}

function EditRecordForm({ patient, record }) {
  // A form that is open stays if the record is retracted meanwhile, so that what was typed is kept.
  const [wasRetracted] = useState(Boolean(record.retractedAt));
  const update = edit => queueEdit({ ...edit, kind: 'editRecord', patient, targetId: record.id });
  if (isEditableRecord(record) && !wasRetracted) {
    return <RecordForm schema={editRecordFormSchema(record)} record={record} onSave={update} />;
  }
  const code = wasRetracted ? 'record_retracted' : 'record_not_editable';
  return <EmptyState icon="lock-outline" title={errorMessage({ code })} />;
}

export function EditRecordScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useRecord(params.patientId, params.recordId);
  return (
    <PatientScreen title={t('records.edit')} patientId={params.patientId}>
      {patient => (
        <QueryView query={query}>
          {record => <EditRecordForm patient={patient} record={record} />}
        </QueryView>
      )}
    </PatientScreen>
  );
}
