import { useTranslation } from 'react-i18next';
import { joinStudioSchema, studioSchema } from 'rules/schemas/accounts.js';
import { SessionNotice } from '../../components/accounts/SessionNotice';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { Card, Screen, ScrollPage } from '../../components/common';
import { FormActions, TextField } from '../../components/forms';
import { TimeZoneField } from '../../components/studios/TimeZoneField';
import { useClientId } from '../../hooks/common/useClientId';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useCreateStudio, useJoinStudio } from '../../hooks/studios/useStudio';
import { deviceTimeZone } from '../../services/device/locale';

export function StudioSetupScreen() {
  const { t } = useTranslation();
  const creating = useSchemaForm(studioSchema, {
    id: useClientId(),
    name: '',
    timeZone: deviceTimeZone,
  });
  const joining = useSchemaForm(joinStudioSchema, { inviteCode: '' });
  const create = creating.submitWith(useCreateStudio().attempt);
  const join = joining.submitWith(useJoinStudio().attempt);
  return (
    <Screen title={t('accounts.studioSetup')} subtitle={t('accounts.studioHint')}>
      <ScrollPage>
        <SessionNotice reason="removed" />
        <Card title={t('accounts.joinTitle')} gap="md">
          <TextField
            form={joining}
            name="inviteCode"
            label={t('accounts.inviteCode')}
            hint={t('accounts.inviteCodeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={join}
          />
          <FormActions form={joining} label={t('accounts.join')} onPress={join} />
        </Card>
        <Card title={t('accounts.createTitle')} gap="md">
          <TextField
            form={creating}
            name="name"
            label={t('accounts.studioName')}
            onSubmitEditing={create}
          />
          <TimeZoneField form={creating} name="timeZone" />
          <FormActions form={creating} label={t('accounts.create')} onPress={create} />
        </Card>
        <SignOutButton />
      </ScrollPage>
    </Screen>
  );
}
