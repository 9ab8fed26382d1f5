import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/format';
import { Avatar, ListItem } from '../common';

export function MemberItem({ member: { displayName, title, role }, ...item }) {
  const { t } = useTranslation();
  return (
    <ListItem
      left={<Avatar name={displayName} />}
      title={displayName}
      detail={joinDetails(title, role === 'owner' && t('settings.owner'))}
      {...item}
    />
  );
}
