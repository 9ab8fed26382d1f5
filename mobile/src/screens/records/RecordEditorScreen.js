import { useTranslation } from 'react-i18next';
import { RECORD_TYPES, recordSchema, RHYTHMS } from 'rules/schemas/records.js';
import { Card, Screen, ScrollPage } from '../../components/common';
import { ChoiceField, DateField, FormActions, TextField } from '../../components/forms';
import { ImageField } from '../../components/images/ImageField';
import { useClientId } from '../../hooks/common/useClientId';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useUploadImage } from '../../hooks/images/useImages';
import { usePatient } from '../../hooks/patients/usePatients';
import { useCreateRecord } from '../../hooks/records/useRecords';
import { describePatient, joinDetails, optionsFrom } from '../../i18n/format';
import { studioToday } from '../../services/studioClock';

export function RecordEditorScreen({
  route: {
    params: { patientId },
  },
}) {
  const { t } = useTranslation();
  const patient = usePatient(patientId).data;
  const form = useSchemaForm(recordSchema, {
    id: useClientId(),
    date: studioToday(),
    type: 'visit',
    rhythm: null,
    symptoms: '',
    medications: '',
    attachmentUrl: null,
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const upload = useUploadImage();
  const { attempt } = useCreateRecord(patientId);
  const save = form.submitWith(values => attempt(values).then(() => leave()));

  return (
    <Screen
      title={t('records.add')}
      subtitle={patient && joinDetails(patient.name, describePatient(patient))}
      footer={
        <FormActions
          form={form}
          hasLongForm
          label={t('common.save')}
          disabled={upload.isPending}
          onPress={save}
        />
      }
    >
      <ScrollPage>
        <Card gap="md">
          <DateField form={form} name="date" label={t('records.date')} />
          <ChoiceField
            form={form}
            name="type"
            label={t('records.type')}
            options={optionsFrom(RECORD_TYPES, 'records.types')}
          />
          <ChoiceField
            form={form}
            name="rhythm"
            label={t('records.rhythm')}
            isOptional
            options={optionsFrom(RHYTHMS, 'records.rhythms')}
          />
          <TextField form={form} name="symptoms" label={t('records.symptoms')} multiline />
          <TextField form={form} name="medications" label={t('records.medications')} multiline />
          <ImageField
            form={form}
            name="attachmentUrl"
            label={t('records.attachment')}
            upload={upload}
          />
        </Card>
      </ScrollPage>
    </Screen>
  );
}
