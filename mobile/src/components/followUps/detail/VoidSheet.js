import { useTranslation } from 'react-i18next';
import { DAYS_TO_ANSWER } from 'rules/followUps/dueDates.js';
import { REMARK_LIMIT, voidingSchema } from 'rules/schemas/assignments.js';
import { useCreate } from '../../../hooks/common/useCreate';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { useAssignmentAction } from '../../../hooks/followUps/useAssignments';
import { Text } from '../../common';
import { FormSheet, SwitchField, TextField } from '../../forms';

export function VoidSheet({ assignment: { id, revision, patient }, onClose }) {
  const { t } = useTranslation();
  const isActive = patient.status === 'active';
  const form = useSchemaForm(voidingSchema, { reason: '', asksAgain: isActive });
  const voidForm = useCreate(useAssignmentAction(id, 'void').attempt);
  const save = form.submitWith(values => voidForm(values, { revision }).then(() => onClose()));
  return (
    <FormSheet
      title={t('followUps.void.title')}
      onClose={onClose}
      form={form}
      isDangerous
      label={t('followUps.void.label')}
      onSave={save}
    >
      <Text color="muted">{t('followUps.void.hint')}</Text>
      <TextField form={form} name="reason" label={t('followUps.reason')} limit={REMARK_LIMIT} />
      {isActive && (
        <SwitchField
          form={form}
          name="asksAgain"
          label={t('followUps.void.askAgain', { days: DAYS_TO_ANSWER })}
        />
      )}
    </FormSheet>
  );
}
