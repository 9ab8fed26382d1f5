import { useTranslation } from 'react-i18next';
import { diagnosisPatchSchema } from 'rules/schemas/diagnoses.js';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useRenameDiagnosis } from '../../hooks/diagnoses/useDiagnoses';
import { Sheet } from '../common';
import { FormActions, TextField } from '../forms';

export function RenameDiagnosisSheet({ diagnosis, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(diagnosisPatchSchema, { label: diagnosis.name });
  const { attempt } = useRenameDiagnosis(diagnosis.id);
  const save = form.submitWith(values => attempt(values).then(onClose));
  return (
    <Sheet
      title={t('tags.renameDiagnosis')}
      onClose={onClose}
      footer={<FormActions form={form} label={t('common.save')} onPress={save} />}
    >
      <TextField
        form={form}
        name="label"
        label={t('tags.diagnosisName')}
        hint={t('tags.renameHint')}
        autoFocus
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
