import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { escalationDelaySchema } from 'rules/schemas/duty.js';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useUpdateEscalation } from '../../hooks/duty/useDuty';
import { confirm } from '../../services/feedback';
import { Banner, Card, Icon, ListItem, Sheet, Text } from '../common';
import { FormActions, SwitchRow, TextField } from '../forms';

function DelaySheet({ minutes, onClose }) {
  const { t } = useTranslation();
  const [minutesAtFirst] = useState(minutes);
  const form = useSchemaForm(escalationDelaySchema, { escalationMinutes: String(minutes) });
  const { attempt } = useUpdateEscalation();
  const save = form.submitWith(values => attempt(values).then(onClose));
  return (
    <Sheet
      title={t('duty.escalation.delay')}
      onClose={onClose}
      footer={<FormActions form={form} label={t('common.save')} onPress={save} />}
    >
      {minutes !== minutesAtFirst && !form.formState.isSubmitting && (
        <Banner text={t('duty.escalation.changedMeanwhile', { count: minutes })} />
      )}
      <TextField
        form={form}
        name="escalationMinutes"
        label={t('duty.escalation.minutesLabel')}
        hint={t('duty.escalation.minutesHint')}
        inputMode="numeric"
        onSubmitEditing={save}
      />
    </Sheet>
  );
}

export function EscalationCard({ duty: { isEscalationOn, escalationMinutes }, canChange }) {
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  const { run } = useUpdateEscalation();

  async function switchTo(isOn) {
    const question = {
      title: t('duty.escalation.turnOffTitle'),
      message: t('duty.escalation.turnOffHint'),
      confirmLabel: t('duty.escalation.turnOff'),
      isDangerous: true,
    };
    if (isOn || (await confirm(question))) run({ isEscalationOn: isOn });
  }

  return (
    <Card title={t('duty.escalation.title')} gap="xs">
      {isEscalationOn ? (
        <Text variant="detail" color="muted">
          {t('duty.escalation.how', { count: escalationMinutes })}
        </Text>
      ) : (
        <Banner icon="email-off-outline" text={t('duty.escalation.off')} />
      )}
      {canChange && (
        <SwitchRow label={t('duty.escalation.isOn')} value={isEscalationOn} onChange={switchTo} />
      )}
      {canChange && isEscalationOn && (
        <ListItem
          title={t('duty.escalation.delay')}
          detail={t('duty.escalation.minutes', { count: escalationMinutes })}
          right={<Icon name="pencil-outline" />}
          onPress={() => setIsChanging(true)}
        />
      )}
      {isChanging && (
        <DelaySheet minutes={escalationMinutes} onClose={() => setIsChanging(false)} />
      )}
    </Card>
  );
}
