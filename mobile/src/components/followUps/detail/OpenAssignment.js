// What can be done about a form that has not been answered.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChasing } from '../../../hooks/followUps/useChasing';
import { formatDay, formatDayAndTime } from '../../../i18n/format';
import { studioToday } from '../../../store/studioClock';
import { Banner, Card, ListItem, Text } from '../../common';
import { ChaseButtons } from '../ChaseButtons';
import { RescheduleSheet } from '../RescheduleSheet';

export function OpenStatus({ assignment: { id, patient, opensOn, remindedAt } }) {
  const { t } = useTranslation();
  const hasOpened = opensOn <= studioToday();
  return (
    <>
      {!patient.linkedPatientUserId && (
        <Banner icon="phone-outline" text={t('followUps.detail.byPhone')} />
      )}
      {Boolean(patient.linkedPatientUserId) && !hasOpened && (
        <Text variant="detail" color="muted">
          {t('followUps.detail.opens', { day: formatDay(opensOn) })}
        </Text>
      )}
      {remindedAt && (
        <Text variant="detail" color="muted">
          {t('followUps.detail.reminded', { time: formatDayAndTime(remindedAt) })}
        </Text>
      )}
      <ChaseButtons assignmentId={id} patient={patient} canRemind={hasOpened} />
    </>
  );
}

export function ScheduleActions({ assignment: { id, dueDate, recurrenceDays, planId } }) {
  const { t } = useTranslation();
  const [isRescheduling, setIsRescheduling] = useState(false);
  const skip = useChasing('skip');
  const stop = useChasing('stop');
  return (
    <Card gap="xxs">
      <ListItem
        icon="calendar-edit"
        title={t('followUps.reschedule.label')}
        onPress={() => setIsRescheduling(true)}
      />
      <ListItem
        icon="debug-step-over"
        title={t('followUps.skip.one')}
        onPress={() => skip.act([id])}
      />
      {Boolean(recurrenceDays || planId) && (
        <ListItem
          isDangerous
          icon="stop-circle-outline"
          title={t(planId ? 'followUps.stop.plan' : 'followUps.stop.series')}
          onPress={() => stop.act([id])}
        />
      )}
      {isRescheduling && (
        <RescheduleSheet ids={[id]} dueDate={dueDate} onClose={() => setIsRescheduling(false)} />
      )}
    </Card>
  );
}
