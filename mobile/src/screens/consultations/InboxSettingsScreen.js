import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Fact,
  Icon,
  ListItem,
  QueryView,
  Screen,
  ScrollPage,
  Text,
} from '../../components/common';
import { AlarmKindsCard } from '../../components/consultations/AlarmKindsCard';
import { AlarmPhrasesCard } from '../../components/consultations/AlarmPhrasesCard';
import { formatDuration } from '../../components/consultations/duration';
import { UrgentLimitsCard } from '../../components/consultations/UrgentLimitsCard';
import { useMe } from '../../hooks/accounts/useAccount';
import { useInboxSettings } from '../../hooks/consultations/useInboxSettings';
import { joinNames } from '../../i18n/format';

function HoursCard({ settings, onEdit }) {
  const { t } = useTranslation();
  const { targetMinutes, workingHours, sendsNotice, noticeText, emergencyLine } = settings;
  const isOwner = useMe().role === 'owner';
  const describe = ({ days, from, to }) => {
    const names = [...days].sort().map(day => t(`inbox.weekdays.${day}`));
    return `${joinNames(names)}  ${from}–${to}`;
  };
  return (
    <Card
      title={t('inbox.settings.hours')}
      gap="smd"
      action={isOwner && <Button mode="text" label={t('common.edit')} onPress={onEdit} />}
    >
      <Fact label={t('inbox.settings.target')} value={formatDuration(targetMinutes)} />
      <Fact
        label={t('inbox.settings.workingHours')}
        value={workingHours.map(describe).join('\n') || t('common.none')}
      />
      <Fact
        label={t('inbox.settings.notice')}
        value={sendsNotice ? `${noticeText}\n${emergencyLine}` : t('inbox.settings.noticeOff')}
      />
      {!isOwner && (
        <Text variant="detail" color="muted">
          {t('inbox.settings.ownerOnly')}
        </Text>
      )}
    </Card>
  );
}

export function InboxSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('inbox.settings.title')}>
      <QueryView query={useInboxSettings()}>
        {settings => (
          <ScrollPage>
            <Card>
              <ListItem
                icon="lightning-bolt-outline"
                title={t('quickReplies.title')}
                right={<Icon name="chevron-right" />}
                onPress={() => navigation.navigate('QuickReplies')}
              />
            </Card>
            <HoursCard settings={settings} onEdit={() => navigation.navigate('WorkingHours')} />
            <Banner icon="alert-outline" text={t('alarms.noTriage')} />
            <AlarmKindsCard kindsOff={settings.alarmKindsOff} phrases={settings.alarmPhrases} />
            <AlarmPhrasesCard phrases={settings.alarmPhrases} />
            <UrgentLimitsCard
              limits={settings.urgentLimits}
              onEdit={() => navigation.navigate('UrgentLimits')}
            />
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
