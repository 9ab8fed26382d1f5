import { useTranslation } from 'react-i18next';
import { AudienceField, startingAudience } from '../../components/audiences/AudienceField';
import { Card, Screen, ScrollPage } from '../../components/common';
import { FormOrPlanField } from '../../components/followUps/sending/FormOrPlanField';
import { DueFields, StartDates } from '../../components/followUps/sending/ScheduleFields';
import { SendingPreview } from '../../components/followUps/sending/SendingPreview';
import { FormActions, SwitchField } from '../../components/forms';
import { useSendingForm } from '../../hooks/followUps/useSendingForm';
import { usePatient } from '../../hooks/patients/usePatients';
import { identifyBriefly } from '../../i18n/format';

/** Its `patientId` param may list several ids, with commas between. */
export function SendFollowUpScreen({ route: { params: { patientId, templateId = null } = {} } }) {
  const { t } = useTranslation();
  const { form, request, preview, plan, datedPatients, send } = useSendingForm({
    templateId,
    audience: patientId ? { type: 'list', ids: patientId.split(',') } : startingAudience(),
  });
  const { type, ids } = request.audience;
  // The recipients are below the forms, and may be out of sight.
  const onlyPatient = usePatient(type === 'list' && ids.length === 1 ? ids[0] : null).data;

  return (
    <Screen
      title={t('followUps.send')}
      subtitle={onlyPatient && identifyBriefly(onlyPatient)}
      footer={
        <FormActions
          form={form}
          hasLongForm
          icon="send"
          label={t(plan ? 'followUps.plans.start' : 'followUps.sending.send')}
          // Start dates are read for the patients that the preview names.
          disabled={Boolean(plan) && preview.isLoading}
          onPress={send}
        />
      }
    >
      <ScrollPage>
        <Card>
          <FormOrPlanField form={form} />
        </Card>
        <Card>
          <AudienceField form={form} />
          {type !== 'list' && (
            <SwitchField
              form={form}
              name="follows"
              label={t(`followUps.sending.follows.${type}`)}
            />
          )}
          <SendingPreview form={form} preview={preview} request={request} />
        </Card>
        {plan ? (
          <StartDates
            form={form}
            plan={plan}
            patients={datedPatients}
            recipientCount={preview.data?.recipientCount}
          />
        ) : (
          <DueFields form={form} />
        )}
      </ScrollPage>
    </Screen>
  );
}
