import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { verifyCodeSchema } from 'rules/schemas/accounts.js';
import { useRequestCode, useVerifyCode } from '../../hooks/accounts/useSignIn';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { errorMessage } from '../../i18n/errors';
import { Banner, Button, Card, Stack, Text } from '../common';
import { FormActions, TextField } from '../forms';

/** Takes the e-mailed code, at sign-in and at the lock, where no toast can show. */
export function CodeStep({ email, title, onVerified, backLabel, onBack }) {
  const { t } = useTranslation();
  const form = useSchemaForm(verifyCodeSchema, { email, code: '' });
  const { attempt } = useVerifyCode();
  const verify = form.submitWith(values => attempt(values).then(onVerified));
  const request = useRequestCode();
  const [notice, setNotice] = useState(null);
  const resend = () =>
    request.attempt({ email }).then(
      () => {
        form.reset();
        setNotice({ tone: 'primary', text: t('accounts.resent') });
      },
      error => setNotice({ tone: 'danger', text: errorMessage(error) }),
    );
  return (
    <Card title={title} gap="md">
      <Text color="muted">{t('accounts.codeSent', { email })}</Text>
      <TextField
        form={form}
        name="code"
        label={t('accounts.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={verify}
      />
      {notice && <Banner {...notice} />}
      <Stack gap="xs">
        <FormActions form={form} label={title} onPress={verify} />
        <Button
          mode="text"
          label={t('accounts.resend')}
          isBusy={request.isPending}
          onPress={resend}
        />
        <Button mode="text" label={backLabel} onPress={onBack} />
      </Stack>
    </Card>
  );
}
