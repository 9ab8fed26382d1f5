import { useTranslation } from 'react-i18next';
import { startDateSchema } from 'rules/schemas/plans.js';
import { useCreate } from '../../../hooks/common/useCreate';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { usePlan } from '../../../hooks/followUps/usePlans';
import { useDismissStartDate, useGiveStartDate } from '../../../hooks/followUps/useSending';
import { confirm, toast } from '../../../services/feedback';
import { Button, QueryView } from '../../common';
import { FormSheet } from '../../forms';
import { PatientLine } from '../PatientLine';
import { StartDateField } from '../plans/StartDateField';

/** For a row of the needsDate list. */
export function StartDateSheet({ row: { id, title, patient, headline }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(startDateSchema, { startDate: '' });
  const giveDate = useCreate(useGiveStartDate(id).attempt);
  const dismissal = useDismissStartDate();
  const start = form.submitWith(async values => {
    const { createdCount } = await giveDate(values);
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
    <FormSheet
      title={title}
      onClose={onClose}
      form={form}
      label={t('followUps.plans.start')}
      onSave={start}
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
    </FormSheet>
  );
}
