import { useTranslation } from 'react-i18next';
import { patientDeleteSchema } from 'rules/schemas/patients.js';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useDeletePatient } from '../../hooks/patients/usePatientActions';
import { identifyPatient } from '../../i18n/format';
import { Banner, Sheet, Text } from '../common';
import { FormActions, TextField } from '../forms';

export function DeletePatientSheet({ patient, onDeleted, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(patientDeleteSchema, { confirmName: '' });
  const { attempt } = useDeletePatient(patient.id);
  const remove = form.submitWith(values => attempt(values).then(onDeleted));
  return (
    <Sheet
      title={t('patients.delete')}
      onClose={onClose}
      footer={
        <FormActions form={form} isDangerous label={t('patients.deleteForGood')} onPress={remove} />
      }
    >
      <Text variant="strong">{identifyPatient(patient)}</Text>
      <Banner tone="danger" icon="alert-outline" text={t('patients.deleteHint')} />
      <Text variant="detail" color="muted">
        {t('dependents.ownNotices')}
      </Text>
      <TextField
        form={form}
        name="confirmName"
        label={t('patients.typeName', { name: patient.name })}
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
}
