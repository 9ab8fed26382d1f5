import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatNames } from '../../hooks/teamChat/useConversations';
import { ConversationRow } from '../chat/ConversationRow';
import { OutboxPill, useOutboxState } from '../chat/OutboxPill';

const ChatRow = memo(function Row({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useChatNames(conversation);
  const { id, isGroup, lastMessage, lastMessageAt, unreadCount } = conversation;
  const outboxState = useOutboxState(id);
  const text = lastMessage
    ? lastMessage.text || t('teamChat.cardPreview')
    : t('teamChat.noMessages');
  return (
    <ConversationRow
      name={name}
      icon={isGroup ? 'account-group' : undefined}
      at={lastMessageAt}
      unreadCount={unreadCount}
      preview={
        isGroup && lastMessage
          ? t('teamChat.preview', { name: lastMessage.senderName, text })
          : text
      }
      onPress={() => navigation.navigate('ChatRoom', { conversationId: id })}
    >
      {outboxState && <OutboxPill state={outboxState} />}
    </ConversationRow>
  );
});

export const renderChat = conversation => <ChatRow conversation={conversation} />;
