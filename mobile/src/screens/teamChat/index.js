import { TeamChatScreen } from './TeamChatScreen';

export default {
  tab: {
    name: 'TeamChat',
    path: 'chat',
    title: 'teamChat.title',
    icon: 'forum',
    component: TeamChatScreen,
  },
};
