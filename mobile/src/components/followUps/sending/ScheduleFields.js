// When a form is due, or when a plan starts for each patient.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { identifyPatient } from '../../../i18n/format';
import { Card, ChoiceChips, Stack, Text } from '../../common';
import { DateField, TextField } from '../../forms';
import { PlanSteps } from '../plans/PlanCard';
import { StartDateField } from '../plans/StartDateField';

const USUAL_DAYS = [7, 14, 30, 90];

export function DueFields({ form }) {
  const { t } = useTranslation();
  const [days, endsOn] = useWatch({ control: form.control, name: ['recurrenceDays', 'endsOn'] });
  const pickDays = picked =>
    form.setValue('recurrenceDays', picked ?? '', { shouldDirty: true, shouldValidate: true });
  return (
    <Card gap="md">
      <DateField form={form} name="dueDate" label={t('followUps.sending.dueDate')} />
      <Stack gap="xs">
        <TextField
          form={form}
          name="recurrenceDays"
          label={t('followUps.sending.recurrence')}
          isOptional
          inputMode="numeric"
        />
        <ChoiceChips
          isClearable
          label={t('followUps.sending.usualRepeats')}
          options={USUAL_DAYS.map(count => ({
            value: String(count),
            label: t('followUps.plans.offsets.day', { count }),
          }))}
          value={days}
          onChange={pickDays}
        />
      </Stack>
      {Boolean(days || endsOn) && (
        <DateField form={form} name="endsOn" label={t('followUps.sending.endsOn')} isOptional />
      )}
    </Card>
  );
}

/** `patients` are those of the `recipientCount` whose dates can be typed here. */
export function StartDates({ form, plan, patients, recipientCount }) {
  const { t } = useTranslation();
  return (
    <Card title={plan.startLabel} gap="smd">
      <Stack gap="xxs">
        <PlanSteps plan={plan} />
      </Stack>
      {patients.map(patient => (
        <StartDateField
          key={patient.id}
          form={form}
          name={`dates.${patient.id}`}
          plan={plan}
          label={identifyPatient(patient)}
        />
      ))}
      <Text variant="detail" color="muted">
        {t(`followUps.sending.${recipientCount > patients.length ? 'moreDates' : 'blankDates'}`)}
      </Text>
    </Card>
  );
}
