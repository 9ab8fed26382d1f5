import { useTranslation } from 'react-i18next';
import { addDays } from 'rules/calendar.js';
import { sendFollowUpSchema } from 'rules/schemas/assignments.js';
import { AudienceCount } from '../../components/audiences/AudienceCount';
import { AudienceField, startingAudience } from '../../components/audiences/AudienceField';
import { Button, Card, QueryView, Screen, ScrollPage, Text } from '../../components/common';
import { ChoiceField, DateField, FormActions, TextField } from '../../components/forms';
import { useClientId } from '../../hooks/common/useClientId';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useFollowUpPreview, useSendFollowUp } from '../../hooks/followUps/useAssignments';
import { useTemplates } from '../../hooks/followUps/useTemplates';
import { toast } from '../../services/feedback';
import { studioToday } from '../../services/studioClock';

const DAYS_TO_ANSWER = 7;

export function SendFollowUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(sendFollowUpSchema, {
    id: useClientId(),
    templateId: null,
    audience: startingAudience(route.params?.patientId),
    dueDate: addDays(studioToday(), DAYS_TO_ANSWER),
    recurrenceDays: '',
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const preview = useFollowUpPreview(form.watch('audience'));
  const unlinkedCount = preview.data?.unlinkedCount;
  const { attempt } = useSendFollowUp();
  const send = form.submitWith(async values => {
    toast(t('followUps.sentTo', { count: (await attempt(values)).createdCount }));
    leave();
  });

  return (
    <Screen
      title={t('followUps.send')}
      footer={
        <FormActions
          form={form}
          hasLongForm
          icon="send"
          label={t('followUps.sendNow')}
          onPress={send}
        />
      }
    >
      <ScrollPage>
        <Card>
          <QueryView query={useTemplates()} rows={1}>
            {templates => (
              <ChoiceField
                form={form}
                name="templateId"
                label={t('followUps.template')}
                options={templates.map(({ id, title }) => ({ value: id, label: title }))}
              />
            )}
          </QueryView>
          <Button
            mode="text"
            icon="plus"
            label={t('followUps.templates.new')}
            onPress={() => navigation.navigate('NewTemplate')}
          />
        </Card>
        <Card>
          <AudienceField form={form} />
          <AudienceCount preview={preview}>
            {unlinkedCount > 0 && (
              <Text variant="detail" color="muted">
                {t('followUps.byPhone', { count: unlinkedCount })}
              </Text>
            )}
          </AudienceCount>
        </Card>
        <Card gap="md">
          <DateField form={form} name="dueDate" label={t('followUps.dueDate')} />
          <TextField
            form={form}
            name="recurrenceDays"
            label={t('followUps.recurrence')}
            isOptional
            inputMode="numeric"
          />
        </Card>
      </ScrollPage>
    </Screen>
  );
}
