import { ProfileScreen } from '../accounts/ProfileScreen';
import { MembersScreen } from './MembersScreen';
import { MeScreen } from './MeScreen';

export default {
  tab: {
    name: 'Me',
    path: 'me',
    title: 'settings.title',
    icon: 'account-circle',
    component: MeScreen,
  },
  screens: {
    EditProfile: { path: 'me/profile', component: ProfileScreen },
    Members: { path: 'me/members', component: MembersScreen },
  },
};
