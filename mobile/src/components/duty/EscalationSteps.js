// Who has been told of an urgent concern, and what happens next.
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { formatDayAndTime, joinNames } from '../../i18n/format';
import { Card, Fill, Icon, Text } from '../common';

const LOOKS = {
  sent: { icon: 'check-circle-outline', color: 'primary' },
  sending: { icon: 'progress-clock', color: 'muted' },
  retrying: { icon: 'progress-alert', color: 'caution' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
  unconfigured: { icon: 'email-off-outline', color: 'danger' },
  no_device: { icon: 'bell-off-outline', color: 'caution' },
};

const lookOf = state => LOOKS[state] ?? { icon: 'minus-circle-outline', color: 'muted' };

function Entry({ icon, color, title, at, lines }) {
  return (
    <View role="listitem" style={styles.entry}>
      <Icon name={icon} color={color} />
      <Fill gap="xxs">
        <Text>{title}</Text>
        {at && (
          <Text variant="detail" color="muted">
            {formatDayAndTime(at)}
          </Text>
        )}
        {lines.map(({ text, state }) => (
          <Text key={text} variant="detail" color={lookOf(state).color}>
            {text}
          </Text>
        ))}
      </Fill>
    </View>
  );
}

function Step({ step: { kind, at, state, recipients, gatewayState } }) {
  const { t } = useTranslation();
  const lines = Object.entries(groupBy(recipients, 'state')).map(([shared, members]) => ({
    state: shared,
    text: t(`duty.steps.states.${shared}`, { names: joinNames(map(members, 'displayName')) }),
  }));
  if (lines.length === 0) lines.push({ state, text: t(`duty.steps.states.${state}`) });
  if (gatewayState) {
    lines.push({ state: gatewayState, text: t(`duty.steps.gateway.${gatewayState}`) });
  }
  return <Entry {...lookOf(state)} title={t(`duty.steps.kinds.${kind}`)} at={at} lines={lines} />;
}

function NextStep({ concern: { nextStep, escalatingSince, takenBy } }) {
  const { t } = useTranslation();
  if (nextStep?.dueAt) {
    const line = nextStep.hasMailServer
      ? { text: t('duty.steps.unlessTaken') }
      : { text: t('duty.steps.willFail'), state: 'unconfigured' };
    const title = t(`duty.steps.next.${nextStep.kind}`);
    return (
      <Entry icon="clock-outline" color="muted" title={title} at={nextStep.dueAt} lines={[line]} />
    );
  }
  const reason =
    (nextStep && 'off') || (escalatingSince && 'finished') || (takenBy ? 'taken' : 'never');
  const title = t(`duty.steps.noNext.${reason}`);
  return <Entry icon="information-outline" color="muted" title={title} lines={[]} />;
}

/** `concern` is what GET /concerns/:id gives. Only urgent ones escalate. */
export function EscalationSteps({ concern }) {
  const { t } = useTranslation();
  const { level, isOpen, steps } = concern;
  if (level !== 'urgent' || !steps || (!isOpen && steps.length === 0)) return null;
  return (
    <Card title={t('duty.escalation.title')}>
      <View role="list" style={styles.list}>
        {steps.map(step => (
          <Step key={step.id} step={step} />
        ))}
        {isOpen && <NextStep concern={concern} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.smd },
  entry: { flexDirection: 'row', gap: space.smd },
});
