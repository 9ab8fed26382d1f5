import { useTranslation } from 'react-i18next';
import { identifyPatient, joinDetails } from '../../i18n/format';
import { Banner, Card, Fact, Text } from '../common';

function Names({ label, count, patients, reasonFor }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Fact label={label}>
      {patients.map(patient => (
        <Text key={patient.id} variant="detail">
          {joinDetails(identifyPatient(patient), reasonFor?.(patient))}
        </Text>
      ))}
      {count > patients.length && (
        <Text variant="detail">
          {t('broadcasts.change.unnamed', { count: count - patients.length })}
        </Text>
      )}
    </Fact>
  );
}

/** How the recipients differ from those that the sender saw. */
export function AudienceChange({ change }) {
  const { t } = useTranslation();
  const { expectedCount, addedCount, removedCount } = change;
  const count = expectedCount + addedCount - removedCount;
  return (
    <Card>
      <Banner
        icon="account-switch-outline"
        text={t('broadcasts.change.summary', { expectedCount, count })}
      />
      <Names
        label={t('broadcasts.change.added', { count: addedCount })}
        count={addedCount}
        patients={change.added}
      />
      <Names
        label={t('broadcasts.change.removed', { count: removedCount })}
        count={removedCount}
        patients={change.removed}
        reasonFor={({ reach }) => t(`broadcasts.change.reasons.${reach}`)}
      />
    </Card>
  );
}
