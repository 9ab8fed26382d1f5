import { useTranslation } from 'react-i18next';
import { useTeam } from '../../hooks/studios/useTeam';
import { identifyMember, joinDetails } from '../../i18n/format';
import { Avatar, ListItem } from '../common';
import { describeAbsence } from '../duty/wording';

export function MemberItem({ member, ...item }) {
  const { displayName, title, role } = member;
  const { t } = useTranslation();
  return (
    <ListItem
      left={<Avatar name={displayName} />}
      title={identifyMember(member, useTeam())}
      detail={joinDetails(title, role === 'owner' && t('settings.owner'), describeAbsence(member))}
      {...item}
    />
  );
}
