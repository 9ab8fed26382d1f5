// The owner's form: the blood pressure, pulse and oxygen values that are urgent.
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { urgentLimitsSchema } from 'rules/schemas/inboxSettings.js';
import { DEFAULT_URGENT_LIMITS, VITAL_UNITS, VITALS } from 'rules/vitals.js';
import { Banner, Card, QueryView, Screen, ScreenFooter, ScrollPage } from '../../components/common';
import { describeLimit, limitsOf } from '../../components/consultations/urgentLimits';
import { FormActions, TextField } from '../../components/forms';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import {
  useChangeUrgentLimits,
  useInboxSettings,
} from '../../hooks/consultations/useInboxSettings';

function VitalCard({ form, vital }) {
  const { t } = useTranslation();
  const title = t(`readings.vitals.${vital}`);
  return (
    <Card role="group" aria-label={title} title={title} gap="smd">
      {limitsOf(vital).map(({ name, side }) => (
        <TextField
          key={name}
          form={form}
          name={name}
          label={t(`alarms.limits.fields.${side}`, { unit: VITAL_UNITS[vital] })}
          hint={t('alarms.limits.usual', { value: DEFAULT_URGENT_LIMITS[name] })}
          inputMode="numeric"
        />
      ))}
    </Card>
  );
}

function LimitsForm({ limits }) {
  const { t } = useTranslation();
  const partOf = limit => ({
    label: t(`readings.vitals.${limit.vital}`),
    show: value => describeLimit(limit, { [limit.name]: value }),
  });
  const form = useEditForm({
    schema: urgentLimitsSchema,
    saved: limits,
    parts: mapValues(keyBy(VITALS.flatMap(limitsOf), 'name'), partOf),
  });
  const leave = useLeaveGuard(form.hasChanges);
  const saving = useChangeUrgentLimits();
  const save = form.submitWith((_values, patch) => saving.attempt(patch).then(() => leave()));

  return (
    <>
      <ScrollPage>
        <Banner tone="primary" text={t('alarms.limits.editHint')} />
        {VITALS.map(vital => (
          <VitalCard key={vital} form={form} vital={vital} />
        ))}
      </ScrollPage>
      <ScreenFooter>
        <FormActions form={form} hasLongForm label={t('common.save')} onPress={save} />
      </ScreenFooter>
    </>
  );
}

export function UrgentLimitsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('alarms.limits.title')}>
      <QueryView query={useInboxSettings()}>
        {settings => <LimitsForm limits={settings.urgentLimits} />}
      </QueryView>
    </Screen>
  );
}
