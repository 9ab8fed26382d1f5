import { useTranslation } from 'react-i18next';
import { useDiagnoses } from '../../../hooks/diagnoses/useDiagnoses';
import { useDeleteEnrolmentRule } from '../../../hooks/followUps/usePlans';
import { useTags } from '../../../hooks/tags/useTags';
import { describeRepeat } from '../../../i18n/followUps';
import { joinDetails } from '../../../i18n/format';
import { confirm } from '../../../services/feedback';
import { Button, Card, Pill, Row, Text } from '../../common';
import { GroupPills } from '../../patients/GroupPills';

function RuleAudience({ audience: { type, ids } }) {
  const { t } = useTranslation();
  const groups = { tag: useTags().data, diagnosis: useDiagnoses().data }[type];
  if (type === 'all') return <Pill icon="account-group-outline" label={t('audiences.types.all')} />;
  if (groups && !groups.some(({ id }) => ids.includes(id))) {
    return <Pill tone="danger" icon="alert-outline" label={t('followUps.rules.gone')} />;
  }
  return <GroupPills tagIds={type === 'tag' ? ids : []} diagnosisIds={type === 'tag' ? [] : ids} />;
}

/** A form or plan that follows a tag or diagnosis. */
export function RuleCard({ rule }) {
  const { t } = useTranslation();
  const { id, title, audience, planId, daysToAnswer } = rule;
  const { run, isPending } = useDeleteEnrolmentRule();
  const hasExceptions = Object.values(audience.exclude ?? {}).some(ids => ids.length > 0);

  async function end() {
    const isAgreed = await confirm({
      title: t('followUps.rules.endQuestion'),
      message: t('followUps.rules.endHint'),
      confirmLabel: t('followUps.rules.end'),
      isDangerous: true,
    });
    if (isAgreed) run(id);
  }

  return (
    <Card role="article" gap="xs">
      <Text variant="strong">{title}</Text>
      <Row wraps gap="xs">
        <RuleAudience audience={audience} />
        {hasExceptions && (
          <Pill icon="account-minus-outline" label={t('followUps.rules.exceptions')} />
        )}
      </Row>
      <Text variant="detail" color="muted">
        {planId
          ? t('followUps.rules.forPlan')
          : joinDetails(
              t('followUps.rules.firstDue', { count: daysToAnswer }),
              describeRepeat(rule),
            )}
      </Text>
      <Button
        mode="text"
        isDangerous
        isBusy={isPending}
        label={t('followUps.rules.end')}
        onPress={end}
      />
    </Card>
  );
}
