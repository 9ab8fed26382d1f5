import { useTranslation } from 'react-i18next';
import { requestCodeSchema } from 'rules/schemas/accounts.js';
import { useRequestCode } from '../../hooks/accounts/useSignIn';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { Card } from '../common';
import { FormActions, TextField } from '../forms';

export function EmailStep({ email, onSent }) {
  const { t } = useTranslation();
  const form = useSchemaForm(requestCodeSchema, { email });
  const { attempt } = useRequestCode();
  const send = form.submitWith(values => attempt(values).then(() => onSent(values.email)));
  return (
    <Card title={t('accounts.signIn')} gap="md">
      <TextField
        form={form}
        name="email"
        label={t('accounts.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={send}
      />
      <FormActions form={form} label={t('accounts.sendCode')} onPress={send} />
    </Card>
  );
}
