import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { escalationDelaySchema } from 'rules/schemas/duty.js';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useUpdateEscalation } from '../../hooks/duty/useDuty';
import { confirm } from '../../services/feedback';
import { Banner, Card, Icon, ListItem, Text } from '../common';
import { FormSheet, SwitchRow, TextField } from '../forms';

function DelaySheet({ duty, onClose }) {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: escalationDelaySchema,
    saved: duty,
    toValues: ({ escalationMinutes }) => ({ escalationMinutes }),
    parts: { escalationMinutes: { label: t('duty.escalation.minutesLabel') } },
  });
  const { attempt } = useUpdateEscalation();
  const save = form.submitWith((_values, patch) => attempt(patch).then(onClose));
  return (
    <FormSheet title={t('duty.escalation.delay')} form={form} onSave={save} onClose={onClose}>
      <TextField
        form={form}
        name="escalationMinutes"
        label={t('duty.escalation.minutesLabel')}
        hint={t('duty.escalation.minutesHint')}
        inputMode="numeric"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}

export function EscalationCard({ duty, canChange }) {
  const { t } = useTranslation();
  const { isEscalationOn, escalationMinutes } = duty;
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
      {isChanging && <DelaySheet duty={duty} onClose={() => setIsChanging(false)} />}
    </Card>
  );
}
