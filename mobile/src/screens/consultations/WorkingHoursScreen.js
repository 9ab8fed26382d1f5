// The owner's form: target time, working hours and the out-of-hours notice.
import pick from 'lodash/pick';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DEFAULT_INBOX_SETTINGS,
  inboxSettingsSchema,
  MAX_PERIODS,
  NOTICE_LIMIT,
} from 'rules/schemas/inboxSettings.js';
import { WEEKDAYS } from 'rules/workingHours.js';
import {
  Button,
  Card,
  IconButton,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollPage,
} from '../../components/common';
import { describeShift } from '../../components/duty/wording';
import {
  ChoiceField,
  describeSwitch,
  FormActions,
  SwitchField,
  TextField,
  TimeField,
} from '../../components/forms';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useInboxSettings, useSaveInboxSettings } from '../../hooks/consultations/useInboxSettings';
import { optionsFrom } from '../../i18n/format';

function PeriodCard({ form, position, onRemove }) {
  const { t } = useTranslation();
  const field = name => ({
    form,
    name: `workingHours.${position}.${name}`,
    label: t(`inbox.settings.${name}`),
  });
  const title = t('inbox.settings.period', { number: position + 1 });
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      action={
        <IconButton
          label={t('common.removeNamed', { name: title })}
          icon="trash-can-outline"
          color="danger"
          onPress={onRemove}
        />
      }
    >
      <ChoiceField
        {...field('days')}
        picks="many"
        options={optionsFrom(WEEKDAYS, 'inbox.weekdays')}
      />
      <TimeField {...field('from')} />
      <TimeField {...field('to')} />
    </Card>
  );
}

function HoursForm({ settings }) {
  const { t } = useTranslation();
  const parts = {
    targetMinutes: { label: t('inbox.settings.targetMinutes') },
    workingHours: {
      label: t('inbox.settings.hours'),
      show: hours => hours.map(describeShift).join('\n'),
    },
    sendsNotice: { label: t('inbox.settings.notice'), show: describeSwitch },
    noticeText: { label: t('inbox.settings.noticeText') },
    emergencyLine: { label: t('inbox.settings.emergencyLine') },
  };
  const editedIn = saved => pick(saved, Object.keys(parts));
  const form = useEditForm({
    schema: inboxSettingsSchema,
    saved: settings,
    toValues: saved => ({
      ...editedIn(saved),
      noticeText: saved.noticeText || t('inbox.settings.starterNotice'),
    }),
    parts,
  });
  const periods = useFieldArray({ control: form.control, name: 'workingHours' });
  const leave = useLeaveGuard(form.hasChanges);
  const saving = useSaveInboxSettings();
  // The parts are checked against each other, so they go together.
  const save = form.submitWith((values, _patch, { latest }) =>
    saving.attempt({ ...values, seen: editedIn(latest) }).then(() => leave()),
  );
  return (
    <>
      <ScrollPage>
        <Card>
          <TextField
            form={form}
            name="targetMinutes"
            label={t('inbox.settings.targetMinutes')}
            hint={t('inbox.settings.targetHint')}
            inputMode="numeric"
          />
        </Card>
        {periods.fields.map(({ id }, position) => (
          <PeriodCard
            key={id}
            form={form}
            position={position}
            onRemove={() => periods.remove(position)}
          />
        ))}
        <Button
          mode="outlined"
          icon="plus"
          label={t('inbox.settings.addPeriod')}
          disabled={periods.fields.length >= MAX_PERIODS}
          onPress={() => periods.append(DEFAULT_INBOX_SETTINGS.workingHours[0])}
        />
        <Card gap="md">
          <SwitchField
            form={form}
            name="sendsNotice"
            label={t('inbox.settings.notice')}
            detail={t('inbox.settings.noticeHint')}
          />
          <TextField
            form={form}
            name="noticeText"
            label={t('inbox.settings.noticeText')}
            limit={NOTICE_LIMIT}
            multiline
          />
          <TextField
            form={form}
            name="emergencyLine"
            label={t('inbox.settings.emergencyLine')}
            hint={t('inbox.settings.emergencyLineHint')}
          />
        </Card>
      </ScrollPage>
      <ScreenFooter>
        <FormActions form={form} hasLongForm label={t('common.save')} onPress={save} />
      </ScreenFooter>
    </>
  );
}

export function WorkingHoursScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('inbox.settings.hours')}>
      <QueryView query={useInboxSettings()}>
        {settings => <HoursForm settings={settings} />}
      </QueryView>
    </Screen>
  );
}
