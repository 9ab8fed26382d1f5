import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Icon,
  InviteCode,
  QueryView,
  Screen,
  ScrollPage,
  Text,
} from '../../components/common';
import { MemberItem } from '../../components/studios/MemberItem';
import { MemberSheet } from '../../components/studios/MemberSheet';
import { useMe } from '../../hooks/accounts/useAccount';
import { useStudio } from '../../hooks/studios/useStudio';

export function MembersScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const studio = useStudio();
  const [picked, setPicked] = useState(null);
  const managing = member => ({
    right: <Icon name="dots-horizontal" />,
    onPress: () => setPicked(member),
  });

  return (
    <Screen title={t('settings.members')} subtitle={studio.data?.name}>
      <QueryView query={studio}>
        {({ name, ownerId, members, inviteCode: code }) => (
          <ScrollPage tabIndex={0}>
            <Card title={t('settings.invite')}>
              {code && (
                <InviteCode
                  code={code}
                  message={t('settings.inviteMessage', { studio: name, code })}
                />
              )}
              <Text variant="detail" color="muted">
                {t(code ? 'settings.inviteHint' : 'settings.askOwner')}
              </Text>
            </Card>
            <Card title={t('teamChat.memberCount', { count: members.length })}>
              {members.map(member => (
                <MemberItem
                  key={member.id}
                  member={member}
                  {...(ownerId === me.id && member.id !== me.id && managing(member))}
                />
              ))}
            </Card>
          </ScrollPage>
        )}
      </QueryView>
      {picked && <MemberSheet member={picked} onClose={() => setPicked(null)} />}
    </Screen>
  );
}
