// Who is woken for an urgent concern, and when. Everyone reads it; the owner changes it.
import { useTranslation } from 'react-i18next';
import { QueryView, Screen, ScrollPage, Text } from '../../components/common';
import { EscalationCard } from '../../components/duty/EscalationCard';
import { NobodyCanBeWoken } from '../../components/duty/NobodyCanBeWoken';
import { OnDutyCard } from '../../components/duty/OnDutyCard';
import { ShiftsCard } from '../../components/duty/ShiftsCard';
import { useMe } from '../../hooks/accounts/useAccount';
import { useDuty } from '../../hooks/duty/useDuty';

export function DutyScreen() {
  const { t } = useTranslation();
  const isOwner = useMe().role === 'owner';
  return (
    <Screen title={t('duty.title')}>
      <QueryView query={useDuty()}>
        {duty => (
          <ScrollPage>
            <NobodyCanBeWoken />
            <OnDutyCard duty={duty} />
            <ShiftsCard duty={duty} list="periods" canChange={isOwner} />
            <ShiftsCard duty={duty} list="changes" canChange={isOwner} />
            <EscalationCard duty={duty} canChange={isOwner} />
            {!isOwner && (
              <Text variant="detail" color="muted" isCentered>
                {t('duty.ownerOnly')}
              </Text>
            )}
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
