import { useInboxCounts } from '../../hooks/consultations/useInbox';
import { useLiveConsultations } from '../../hooks/consultations/useLiveConsultations';
import { InboxScreen } from './InboxScreen';
import { ThreadScreen } from './ThreadScreen';

export default {
  tab: {
    name: 'Consultations',
    path: 'consultations',
    title: 'consultations.title',
    icon: 'message-text',
    component: InboxScreen,
  },
  screens: { Thread: { path: 'consultations/:threadId', component: ThreadScreen } },
  useLiveUpdates: useLiveConsultations,
  useBadges: () => ({ Consultations: useInboxCounts().data?.unread }),
  screenForAlert: ({ consultationId }) =>
    consultationId && ['Thread', { threadId: consultationId }],
};
