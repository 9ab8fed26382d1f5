import { useTranslation } from 'react-i18next';
import { serverAddressSchema } from 'rules/schemas/accounts.js';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { Button, Card } from '../common';
import { FormActions, TextField } from '../forms';

const SCHEMA = serverAddressSchema({ allowHttp: __DEV__ });

export function ServerStep({ address, onSave, onCancel }) {
  const { t } = useTranslation();
  const form = useSchemaForm(SCHEMA, { address });
  const save = form.submitWith(values => onSave(values.address));
  return (
    <Card gap="md">
      <TextField
        form={form}
        name="address"
        label={t('accounts.server')}
        hint={t('accounts.serverHint')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <FormActions form={form} label={t('accounts.continue')} onPress={save} />
      {Boolean(address) && <Button mode="text" label={t('common.cancel')} onPress={onCancel} />}
    </Card>
  );
}
