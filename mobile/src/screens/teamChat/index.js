import { useUnreadChatCount } from '../../hooks/teamChat/useConversations';
import { useLiveChat } from '../../hooks/teamChat/useLiveChat';
import { ChatRoomScreen } from './ChatRoomScreen';
import { NewChatScreen } from './NewChatScreen';
import { TeamChatScreen } from './TeamChatScreen';

export default {
  tab: {
    name: 'TeamChat',
    path: 'chat',
    title: 'teamChat.title',
    icon: 'forum',
    component: TeamChatScreen,
  },
  screens: {
    NewChat: { path: 'chat/new', component: NewChatScreen },
    ChatRoom: { path: 'chat/:conversationId', component: ChatRoomScreen },
  },
  useLiveUpdates: useLiveChat,
  useBadges: () => ({ TeamChat: useUnreadChatCount() }),
  screenForAlert: ({ conversationId }) => conversationId && ['ChatRoom', { conversationId }],
};
