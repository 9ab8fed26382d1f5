import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/format';
import { Avatar, ListItem } from '../common';
import { describeAbsence } from '../duty/wording';

export function MemberItem({ member, ...item }) {
  const { displayName, title, role } = member;
  const { t } = useTranslation();
  return (
    <ListItem
      left={<Avatar name={displayName} />}
      title={displayName}
      detail={joinDetails(title, role === 'owner' && t('settings.owner'), describeAbsence(member))}
      {...item}
    />
  );
}
