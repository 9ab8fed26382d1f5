import { useTranslation } from 'react-i18next';
import { startDateSchema } from 'rules/schemas/plans.js';
import { useClientId } from '../../../hooks/common/useClientId';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { usePlan } from '../../../hooks/followUps/usePlans';
import { useDismissStartDate, useGiveStartDate } from '../../../hooks/followUps/useSending';
import { confirm, toast } from '../../../services/feedback';
import { Button, QueryView, Sheet } from '../../common';
import { FormActions } from '../../forms';
import { PatientLine } from '../PatientLine';
import { StartDateField } from '../plans/StartDateField';

/** For a row of the needsDate list. */
export function StartDateSheet({ row: { id, title, patient, headline }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(startDateSchema, { id: useClientId(), startDate: '' });
  const { attempt } = useGiveStartDate(id);
  const dismissal = useDismissStartDate();
  const start = form.submitWith(async values => {
    const { createdCount } = await attempt(values);
    onClose();
    toast(t('followUps.plans.stepsScheduled', { count: createdCount }));
  });

  async function dismiss() {
    const isAgreed = await confirm({
      title: t('followUps.plans.dismissQuestion', { name: patient.name }),
      confirmLabel: t('followUps.plans.dismissConfirm'),
    });
    if (isAgreed) await dismissal.run(id).then(() => onClose());
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<FormActions form={form} label={t('followUps.plans.start')} onPress={start} />}
    >
      <PatientLine patient={patient} />
      <QueryView query={usePlan(headline.planId)} rows={1}>
        {plan => (
          <StartDateField form={form} name="startDate" plan={plan} label={plan.startLabel} />
        )}
      </QueryView>
      <Button
        mode="text"
        label={t('followUps.plans.dismiss')}
        isBusy={dismissal.isPending}
        onPress={dismiss}
      />
    </Sheet>
  );
}
