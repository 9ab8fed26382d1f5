// Asked for on first sign-in, and reached later from Me.
import { useTranslation } from 'react-i18next';
import { profileSchema } from 'rules/schemas/accounts.js';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { Card, Screen, ScrollPage, Text } from '../../components/common';
import { FormActions, TextField } from '../../components/forms';
import { useMe, useUpdateMe } from '../../hooks/accounts/useAccount';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { displayName, title } = useMe();
  const isFirstTime = !displayName;
  const form = useEditForm({
    schema: profileSchema,
    saved: { displayName, title },
    parts: {
      displayName: { label: t('accounts.displayName') },
      title: { label: t('accounts.title') },
    },
  });
  const { attempt } = useUpdateMe();
  const leave = useLeaveGuard(!isFirstTime && form.hasChanges);
  const save = form.submitWith((_values, patch) =>
    attempt(patch).then(() => isFirstTime || leave()),
  );
  return (
    <Screen title={t('accounts.profile')}>
      <ScrollPage>
        <Card gap="md">
          <Text color="muted">{t('accounts.profileHint')}</Text>
          <TextField
            form={form}
            name="displayName"
            label={t('accounts.displayName')}
            autoComplete="name"
          />
          <TextField
            form={form}
            name="title"
            label={t('accounts.title')}
            placeholder={t('accounts.titleExample')}
            onSubmitEditing={save}
          />
          <FormActions
            form={form}
            label={t(isFirstTime ? 'accounts.continue' : 'common.save')}
            onPress={save}
          />
        </Card>
        {isFirstTime && <SignOutButton />}
      </ScrollPage>
    </Screen>
  );
}
