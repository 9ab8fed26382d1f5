import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { diagnosisName, termNamed } from 'rules/diagnosisTerms.js';
import { diagnosisPatchSchema } from 'rules/schemas/diagnoses.js';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { useRenameDiagnosis } from '../../hooks/diagnoses/useRenameDiagnosis';
import { FormSheet, SwitchField, TextField } from '../forms';

export function RenameDiagnosisSheet({ diagnosis, onClose }) {
  const { t, i18n } = useTranslation();
  const saved = useDiagnoses().data?.find(({ id }) => id === diagnosis.id) ?? diagnosis;
  const form = useEditForm({
    schema: diagnosisPatchSchema,
    saved,
    toValues: one => ({ label: diagnosisName(one, i18n.language), keepsCode: false }),
    parts: { label: { label: t('tags.diagnosisName') } },
  });
  const label = useWatch({ control: form.control, name: 'label' });
  const rename = useRenameDiagnosis(diagnosis.id);
  const save = form.submitWith(async ({ keepsCode }, patch, { latest }) => {
    if (!patch.label || (await rename(latest, { ...patch, keepsCode }))) onClose();
  });
  return (
    <FormSheet title={t('tags.renameDiagnosis')} form={form} onSave={save} onClose={onClose}>
      <TextField
        form={form}
        name="label"
        label={t('tags.diagnosisName')}
        hint={t('tags.renameHint')}
        autoFocus
        onSubmitEditing={save}
      />
      {/* A term's own name says which condition it is. */}
      {Boolean(saved.code) && label !== saved.name && !termNamed(label) && (
        <SwitchField
          form={form}
          name="keepsCode"
          label={t('tags.keepsCode')}
          detail={t('tags.keepsCodeHint', { code: saved.code })}
        />
      )}
    </FormSheet>
  );
}
