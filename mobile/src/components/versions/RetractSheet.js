import { useTranslation } from 'react-i18next';
import { RETRACTION_REASON_LIMIT, retractionSchema } from 'rules/schemas/retraction.js';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { identifyPatient } from '../../i18n/format';
import { Stack, Text } from '../common';
import { FormSheet, TextField } from '../forms';

/** Asks why. `what` names the record or reading, and `retract({reason})` sends it. */
export function RetractSheet({ title, hint, patient, what, retract, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(retractionSchema, { reason: '' });
  return (
    <FormSheet
      title={title}
      form={form}
      label={t('versions.retract')}
      isDangerous
      onSave={form.submitWith(values => retract(values).then(() => onClose()))}
      onClose={onClose}
    >
      <Stack gap="xxs">
        <Text variant="detail">{identifyPatient(patient)}</Text>
        <Text variant="strong" numberOfLines={3}>
          {what}
        </Text>
      </Stack>
      <Text color="muted">{hint}</Text>
      <TextField
        form={form}
        name="reason"
        label={t('versions.reason')}
        limit={RETRACTION_REASON_LIMIT}
      />
    </FormSheet>
  );
}
