import { useTranslation } from 'react-i18next';
import { Card, QueryView, Screen, ScrollPage } from '../../components/common';
import { MemberItem } from '../../components/studios/MemberItem';
import { useStudio } from '../../hooks/studios/useStudio';

export function TeamChatScreen() {
  const { t } = useTranslation();
  const studio = useStudio();
  return (
    <Screen
      isTab
      title={t('teamChat.title')}
      subtitle={studio.data && t('teamChat.memberCount', { count: studio.data.members.length })}
    >
      <QueryView query={studio}>
        {({ members }) => (
          <ScrollPage>
            <Card>
              {members.map(member => (
                <MemberItem key={member.id} member={member} />
              ))}
            </Card>
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
