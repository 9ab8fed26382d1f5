import { useTranslation } from 'react-i18next';
import { Refusal } from 'rules/errors/index.js';
import {
  BROADCAST_TEXT_LIMIT,
  broadcastSchema,
  BROADCASTS_PER_DAY,
} from 'rules/schemas/broadcasts.js';
import { AudienceCount } from '../../components/audiences/AudienceCount';
import { AudienceField, startingAudience } from '../../components/audiences/AudienceField';
import { Card, Screen, ScrollPage } from '../../components/common';
import { FormActions, TextField } from '../../components/forms';
import { useBroadcastPreview, useSendBroadcast } from '../../hooks/broadcasts/useBroadcasts';
import { useClientId } from '../../hooks/common/useClientId';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { confirm, toast } from '../../services/feedback';

export function NewBroadcastScreen({ route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(broadcastSchema, {
    id: useClientId(),
    audience: startingAudience(route.params?.patientId),
    text: '',
  });
  const leave = useLeaveGuard(Boolean(form.formState.dirtyFields.text));
  const preview = useBroadcastPreview(form.watch('audience'));
  const { attempt } = useSendBroadcast();

  const send = form.submitWith(async values => {
    const { recipientCount, remainingToday } = (await preview.refetch({ throwOnError: true })).data;
    if (recipientCount === 0) throw new Refusal('empty_audience');
    const question = {
      title: t('broadcasts.confirmTitle', { count: recipientCount }),
      message: t('broadcasts.remaining', { count: remainingToday, max: BROADCASTS_PER_DAY }),
      confirmLabel: t('broadcasts.send'),
    };
    // At the limit there is nothing to confirm: the server's refusal says when it resets.
    if (remainingToday > 0 && !(await confirm(question))) return;
    toast(t('broadcasts.sentTo', { count: (await attempt(values)).recipientCount }));
    leave();
  });

  return (
    <Screen
      title={t('broadcasts.new')}
      footer={
        <FormActions
          form={form}
          hasLongForm
          icon="send"
          label={t('broadcasts.send')}
          onPress={send}
        />
      }
    >
      <ScrollPage>
        <Card>
          <AudienceField form={form} />
          <AudienceCount preview={preview} />
        </Card>
        <Card>
          <TextField
            form={form}
            name="text"
            label={t('broadcasts.text')}
            multiline
            limit={BROADCAST_TEXT_LIMIT}
          />
        </Card>
      </ScrollPage>
    </Screen>
  );
}
