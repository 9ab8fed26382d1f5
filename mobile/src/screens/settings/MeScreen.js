import { useTranslation } from 'react-i18next';
import { LanguageChoice } from '../../components/accounts/LanguageChoice';
import { OtherDevicesItem } from '../../components/accounts/OtherDevicesItem';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { Card, Icon, ListItem, Screen, ScrollPage } from '../../components/common';
import { DutyLinks } from '../../components/duty/DutyLinks';
import { FieldFrame } from '../../components/forms';
import { AppLockSwitch } from '../../components/lock/AppLockSwitch';
import { NotificationSwitches } from '../../components/notifications/NotificationSwitches';
import { LeaveStudioButton } from '../../components/studios/LeaveStudioButton';
import { MemberItem } from '../../components/studios/MemberItem';
import { TimeZoneItem } from '../../components/studios/TimeZoneItem';
import { useMe } from '../../hooks/accounts/useAccount';
import { useStudio, useUpdateStudio } from '../../hooks/studios/useStudio';

const STUDIO_LINKS = [
  { screen: 'Members', icon: 'account-group-outline', title: 'settings.members' },
  { screen: 'TagManager', icon: 'tag-multiple-outline', title: 'tags.manager' },
  { screen: 'InboxSettings', icon: 'message-cog-outline', title: 'inbox.settings.title' },
  { screen: 'Audit', icon: 'history', title: 'audit.title', isForOwner: true },
];

const zoneOf = ({ timeZone, timeZoneLabel, utcOffsetMinutes }) => ({
  id: timeZone,
  label: timeZoneLabel,
  utcOffsetMinutes,
});

export function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const studio = useStudio().data;
  const update = useUpdateStudio();
  const isOwner = me.role === 'owner';
  return (
    <Screen isTab title={t('settings.title')} subtitle={studio?.name}>
      <ScrollPage>
        <Card>
          <MemberItem
            member={me}
            accessibilityHint={t('settings.editProfile')}
            right={<Icon name="pencil-outline" />}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Card>
        <DutyLinks />
        <Card title={t('settings.studio')} gap="xs">
          {STUDIO_LINKS.filter(link => isOwner || !link.isForOwner).map(link => (
            <ListItem
              key={link.screen}
              icon={link.icon}
              title={t(link.title)}
              right={<Icon name="chevron-right" />}
              onPress={() => navigation.navigate(link.screen)}
            />
          ))}
          {studio && (
            <>
              <TimeZoneItem zone={zoneOf(studio)} onSave={isOwner && update.attempt} />
              <LeaveStudioButton studio={studio} />
            </>
          )}
        </Card>
        <NotificationSwitches />
        <Card title={t('settings.device')}>
          <AppLockSwitch />
          <FieldFrame label={t('settings.language')}>
            <LanguageChoice />
          </FieldFrame>
        </Card>
        <Card>
          <OtherDevicesItem />
        </Card>
        <SignOutButton />
      </ScrollPage>
    </Screen>
  );
}
