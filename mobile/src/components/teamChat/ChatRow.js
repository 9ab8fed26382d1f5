import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversationName } from '../../hooks/teamChat/useConversations';
import { ConversationRow } from '../chat/ConversationRow';

const ChatRow = memo(function Row({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nameOf = useConversationName();
  const { id, isGroup, lastMessage, lastMessageAt, unreadCount } = conversation;
  const text = lastMessage
    ? lastMessage.text || t('teamChat.cardPreview')
    : t('teamChat.noMessages');
  return (
    <ConversationRow
      name={nameOf(conversation)}
      icon={isGroup ? 'account-group' : undefined}
      at={lastMessageAt}
      unreadCount={unreadCount}
      preview={
        isGroup && lastMessage
          ? t('teamChat.preview', { name: lastMessage.senderName, text })
          : text
      }
      onPress={() => navigation.navigate('ChatRoom', { conversationId: id })}
    />
  );
});

export const renderChat = conversation => <ChatRow conversation={conversation} />;
