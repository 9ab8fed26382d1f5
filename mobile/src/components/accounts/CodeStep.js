import { useTranslation } from 'react-i18next';
import { verifyCodeSchema } from 'rules/schemas/accounts.js';
import { useRequestCode, useVerifyCode } from '../../hooks/accounts/useSignIn';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { toast } from '../../services/feedback';
import { Button, Card, Stack, Text } from '../common';
import { FormActions, TextField } from '../forms';

export function CodeStep({ email, onOtherEmail }) {
  const { t } = useTranslation();
  const form = useSchemaForm(verifyCodeSchema, { email, code: '' });
  const verify = form.submitWith(useVerifyCode().attempt);
  const request = useRequestCode();
  const resend = async () => (await request.run({ email })) && toast(t('accounts.resent'));
  return (
    <Card title={t('accounts.signIn')} gap="md">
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
      <Stack gap="xs">
        <FormActions form={form} label={t('accounts.signIn')} onPress={verify} />
        <Button
          mode="text"
          label={t('accounts.resend')}
          isBusy={request.isPending}
          onPress={resend}
        />
        {onOtherEmail && (
          <Button mode="text" label={t('accounts.otherEmail')} onPress={onOtherEmail} />
        )}
      </Stack>
    </Card>
  );
}
