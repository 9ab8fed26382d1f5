import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { joinNames } from '../../../i18n/format';
import { Card, Text } from '../../common';

/** A plan's steps in a line for each form. */
export function PlanSteps({ plan: { steps, startLabel } }) {
  const { t } = useTranslation();
  const offsetOf = ({ offset, unit }) => t(`followUps.plans.offsets.${unit}`, { count: offset });
  return (
    <>
      {Object.entries(groupBy(steps, 'title')).map(([title, ofForm]) => (
        <Text key={title} variant="detail">
          {t('followUps.plans.line', { title, offsets: joinNames(ofForm.map(offsetOf)) })}
        </Text>
      ))}
      <Text variant="detail" color="muted">
        {t('followUps.plans.countedFrom', { startLabel })}
      </Text>
    </>
  );
}

export function PlanCard({ plan, onPress }) {
  return (
    <Card gap="xxs" onPress={onPress}>
      <Text variant="strong">{plan.title}</Text>
      <PlanSteps plan={plan} />
    </Card>
  );
}
