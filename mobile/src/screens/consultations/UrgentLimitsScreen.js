// The owner's form: the blood pressure, pulse and oxygen values that are urgent.
import pickBy from 'lodash/pickBy';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { urgentLimitsSchema } from 'rules/schemas/inboxSettings.js';
import { DEFAULT_URGENT_LIMITS, VITAL_UNITS, VITALS } from 'rules/vitals.js';
import { Banner, Card, QueryView, Screen, ScreenFooter, ScrollPage } from '../../components/common';
import { describeLimit, limitsOf } from '../../components/consultations/urgentLimits';
import { FormActions, TextField } from '../../components/forms';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import {
  useChangeUrgentLimits,
  useInboxSettings,
} from '../../hooks/consultations/useInboxSettings';
import { confirm } from '../../services/feedback';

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
  const [opened] = useState(limits);
  const form = useSchemaForm(urgentLimitsSchema, opened);
  const leave = useLeaveGuard(form.formState.isDirty);
  const saving = useChangeUrgentLimits();
  // A save whose answer was lost may have been made, so its fields go again even if put back.
  const sent = useRef({});

  function mayOverwrite(changes) {
    const clashes = VITALS.flatMap(limitsOf).filter(
      ({ name }) =>
        name in changes &&
        ![opened, sent.current, changes].some(known => known[name] === limits[name]),
    );
    const describe = limit =>
      t('alarms.limits.both', {
        name: t(`readings.vitals.${limit.vital}`),
        theirs: describeLimit(limit, limits),
        mine: describeLimit(limit, changes),
      });
    return (
      clashes.length === 0 ||
      confirm({
        title: t('alarms.limits.conflict'),
        message: clashes.map(describe).join('\n'),
        confirmLabel: t('alarms.limits.saveMine'),
        cancelLabel: t('common.keepEditing'),
      })
    );
  }

  const save = form.submitWith(async values => {
    const changes = pickBy(values, (value, name) => value !== opened[name] || name in sent.current);
    if (!(await mayOverwrite(changes))) return;
    sent.current = changes;
    await saving.attempt(changes);
    leave();
  });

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
