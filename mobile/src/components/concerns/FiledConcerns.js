// The body of a timeline note that was written on resolving concerns.
import { useTranslation } from 'react-i18next';
import { describeConcern, describeWhen } from '../../i18n/concerns';
import { joinDetails } from '../../i18n/format';
import { Fact, Pill, Row } from '../common';

export function FiledConcerns({ record: { origin, body }, isStruck }) {
  const { t } = useTranslation();
  return (
    <>
      <Row wraps>
        <Pill tone="primary" icon="check-circle-outline" label={t('concerns.filed')} />
      </Row>
      {origin.concerns.map(group => (
        <Fact
          key={group.ids[0]}
          label={joinDetails(
            group.level === 'urgent' && t('concerns.wasUrgent'),
            describeWhen(group),
          )}
          value={describeConcern(group)}
        />
      ))}
      <Fact label={t('concerns.note')} value={body} isStruck={isStruck} />
    </>
  );
}
