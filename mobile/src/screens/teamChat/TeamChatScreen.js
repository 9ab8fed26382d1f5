import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, Screen } from '../../components/common';
import { renderChat } from '../../components/teamChat/ChatRow';
import { useStudio } from '../../hooks/studios/useStudio';
import { useConversations } from '../../hooks/teamChat/useConversations';

export function TeamChatScreen({ navigation }) {
  const { t } = useTranslation();
  const studio = useStudio().data;
  const start = {
    label: t('teamChat.new'),
    icon: 'plus',
    onPress: () => navigation.navigate('NewChat'),
  };
  return (
    <Screen
      isTab
      title={t('teamChat.title')}
      subtitle={studio && t('teamChat.memberCount', { count: studio.members.length })}
      actions={[start]}
    >
      <PagedList
        query={useConversations()}
        renderItem={renderChat}
        empty={
          <EmptyState icon="forum-outline" title={t('teamChat.empty')} hint={t('teamChat.privacy')}>
            <Button {...start} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
