import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/format';
import { Card } from '../common';
import { MemberItem } from '../studios/MemberItem';
import { nameOf } from './wording';

export function OnDutyCard({ duty: { members, onDuty } }) {
  const { t } = useTranslation();
  const member = members.find(({ id }) => id === onDuty.userId);
  const reason = onDuty.inPlaceOfId
    ? t('duty.reasons.cover', { name: nameOf(members, onDuty.inPlaceOfId) })
    : t(`duty.reasons.${onDuty.reason}`);
  return (
    <Card title={t('duty.now')}>
      <MemberItem member={member} detail={joinDetails(member.title, reason)} />
    </Card>
  );
}
