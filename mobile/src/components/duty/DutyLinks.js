import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/accounts/useAccount';
import { useDuty } from '../../hooks/duty/useDuty';
import { Card, Icon, ListItem } from '../common';
import { NobodyCanBeWoken } from './NobodyCanBeWoken';
import { describeAbsence, nameOf } from './wording';

/** The card in Me. Its links work before the duty has loaded. */
export function DutyLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const { data: duty } = useDuty();
  const own = duty?.members.find(({ id }) => id === me.id);
  const linkTo = screen => ({
    right: <Icon name="chevron-right" />,
    onPress: () => navigation.navigate(screen),
  });
  return (
    <Card gap="xs">
      <NobodyCanBeWoken />
      <ListItem
        icon="calendar-clock-outline"
        title={t('duty.title')}
        detail={duty && t('duty.nowNamed', { name: nameOf(duty.members, duty.onDuty.userId) })}
        {...linkTo('Duty')}
      />
      <ListItem
        icon="bag-suitcase-outline"
        title={t('duty.away.title')}
        detail={(own && describeAbsence(own)) ?? t('duty.away.summary')}
        {...linkTo('Away')}
      />
    </Card>
  );
}
