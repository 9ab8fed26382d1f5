import { useTranslation } from 'react-i18next';
import { DAYS_TO_ANSWER } from 'rules/followUps/dueDates.js';
import { REMARK_LIMIT, voidingSchema } from 'rules/schemas/assignments.js';
import { useClientId } from '../../../hooks/common/useClientId';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { useAssignmentAction } from '../../../hooks/followUps/useAssignments';
import { Sheet, Text } from '../../common';
import { FormActions, SwitchField, TextField } from '../../forms';

export function VoidSheet({ assignment: { id, revision, patient }, onClose }) {
  const { t } = useTranslation();
  const isActive = patient.status === 'active';
  const form = useSchemaForm(voidingSchema, { id: useClientId(), reason: '', asksAgain: isActive });
  const { attempt } = useAssignmentAction(id, 'void');
  const save = form.submitWith(values => attempt({ ...values, revision }).then(() => onClose()));
  return (
    <Sheet
      title={t('followUps.void.title')}
      onClose={onClose}
      footer={
        <FormActions form={form} isDangerous label={t('followUps.void.label')} onPress={save} />
      }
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
    </Sheet>
  );
}
