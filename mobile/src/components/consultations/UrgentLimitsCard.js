import { useTranslation } from 'react-i18next';
import { VITALS } from 'rules/vitals.js';
import { useMe } from '../../hooks/accounts/useAccount';
import { Button, Card, Fact, Text } from '../common';
import { describeLimit, limitsOf } from './urgentLimits';

export function UrgentLimitsCard({ limits, onEdit }) {
  const { t } = useTranslation();
  const isOwner = useMe().role === 'owner';
  const edit = { label: t('common.edit'), 'aria-label': t('alarms.limits.edit'), onPress: onEdit };
  return (
    <Card
      title={t('alarms.limits.title')}
      gap="smd"
      action={isOwner && <Button mode="text" {...edit} />}
    >
      <Text variant="detail" color="muted">
        {t('alarms.limits.hint')}
      </Text>
      {VITALS.map(vital => (
        <Fact
          key={vital}
          label={t(`readings.vitals.${vital}`)}
          value={limitsOf(vital)
            .map(limit => describeLimit(limit, limits))
            .join('\n')}
        />
      ))}
      {!isOwner && (
        <Text variant="detail" color="muted">
          {t('inbox.settings.ownerOnly')}
        </Text>
      )}
    </Card>
  );
}
