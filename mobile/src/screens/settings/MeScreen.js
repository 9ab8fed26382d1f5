import { useTranslation } from 'react-i18next';
import { LanguageChoice } from '../../components/accounts/LanguageChoice';
import { SignOutButton } from '../../components/accounts/SignOutButton';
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
import { useMe } from '../../hooks/accounts/useAccount';
import { useStudio } from '../../hooks/studios/useStudio';

export function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const studio = useStudio();
  return (
    <Screen isTab title={t('settings.title')} subtitle={studio.data?.name}>
      <ScrollPage>
        <Card>
          <MemberItem
            member={me}
            aria-label={t('settings.editProfile')}
            right={<Icon name="pencil-outline" />}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Card>
        <Card title={t('settings.members')}>
          <QueryView query={studio} rows={2}>
            {({ name, members, inviteCode: code }) => (
              <>
                {members.map(member => (
                  <MemberItem key={member.id} member={member} />
                ))}
                {code && (
                  <InviteCode
                    code={code}
                    message={t('settings.inviteMessage', { studio: name, code })}
                  />
                )}
                {code && (
                  <Text variant="detail" color="muted">
                    {t('settings.inviteHint')}
                  </Text>
                )}
              </>
            )}
          </QueryView>
        </Card>
        <Card title={t('settings.language')}>
          <LanguageChoice />
        </Card>
        <SignOutButton />
      </ScrollPage>
    </Screen>
  );
}
