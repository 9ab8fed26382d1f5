import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/accounts/useAccount';
import { describeTaker } from '../../i18n/concerns';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Icon, ListItem, Stack, Text } from '../common';

/** Who has taken a concern, or who ended it and with what note. */
export function ConcernState({ concern, showsNote = true, onPress }) {
  const { t } = useTranslation();
  const me = useMe();
  const { isOpen, level, takenAt, outcome, resolvedAt, resolvedByName: name, note } = concern;
  const words = isOpen
    ? {
        icon: takenAt ? 'account-check-outline' : 'account-question-outline',
        title: describeTaker([concern], me.id) || t('concerns.untaken'),
        detail: takenAt && formatDayAndTime(takenAt),
        isDangerous: !takenAt && level === 'urgent',
      }
    : {
        icon: 'check-circle-outline',
        title: t(`concerns.outcomes.${outcome}`, { name }),
        detail: joinDetails(
          level === 'urgent' && t('concerns.wasUrgent'),
          formatDayAndTime(resolvedAt),
        ),
      };
  return (
    <Stack gap="xxs">
      <ListItem {...words} onPress={onPress} right={onPress && <Icon name="chevron-right" />} />
      {showsNote && Boolean(note) && <Text selectable>{note}</Text>}
    </Stack>
  );
}
