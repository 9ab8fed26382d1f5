import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/accounts/useAccount';
import { joinDetails } from '../../i18n/format';
import { ChoiceField } from '../forms';
import { describeAbsence, isAway, nameOf } from './wording';

/** Picks a colleague to hand work to. Those who are away are named, but cannot be picked. */
export function ColleagueField({ members, ...field }) {
  const { t } = useTranslation();
  const me = useMe();
  const colleagues = members.filter(({ id }) => id !== me.id);
  const [away, present] = partition(colleagues, isAway);
  const absences = away.map(member =>
    joinDetails(nameOf(members, member.id), describeAbsence(member)),
  );
  return (
    <ChoiceField
      {...field}
      hint={colleagues.length === 0 ? t('consultations.noColleagues') : absences.join('\n')}
      options={present.map(({ id, title }) => ({
        value: id,
        label: joinDetails(nameOf(members, id), title),
      }))}
    />
  );
}
