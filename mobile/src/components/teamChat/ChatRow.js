import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useChatNames } from '../../hooks/teamChat/useConversations';
import { ConversationRow } from '../chat/ConversationRow';
import { Pill } from '../common';

const ChatRow = memo(function Row({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useChatNames(conversation);
  const { id, isGroup, lastMessage, lastMessageAt, unreadCount } = conversation;
  const unsent = useSelector(({ outbox }) => outbox).filter(({ roomId }) => roomId === id);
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
      {unsent.length > 0 &&
        (unsent.some(({ failure }) => failure) ? (
          <Pill tone="danger" icon="alert-circle-outline" label={t('chat.unsent')} />
        ) : (
          <Pill icon="clock-outline" label={t('chat.sending')} />
        ))}
    </ConversationRow>
  );
});

export const renderChat = conversation => <ChatRow conversation={conversation} />;
