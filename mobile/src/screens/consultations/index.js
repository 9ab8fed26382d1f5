import { useInboxCounts } from '../../hooks/consultations/useInbox';
import { useLiveConsultations } from '../../hooks/consultations/useLiveConsultations';
import { InboxScreen } from './InboxScreen';
import { InboxSettingsScreen } from './InboxSettingsScreen';
import { QuickRepliesScreen } from './QuickRepliesScreen';
import { ThreadScreen } from './ThreadScreen';
import { UrgentLimitsScreen } from './UrgentLimitsScreen';
import { WorkingHoursScreen } from './WorkingHoursScreen';

export default {
  tab: {
    name: 'Consultations',
    path: 'consultations',
    title: 'consultations.title',
    icon: 'message-text',
    component: InboxScreen,
  },
  screens: {
    Thread: { path: 'consultations/:threadId', component: ThreadScreen },
    InboxSettings: { path: 'inbox-settings', component: InboxSettingsScreen },
    WorkingHours: { path: 'inbox-settings/hours', component: WorkingHoursScreen },
    UrgentLimits: { path: 'inbox-settings/urgent-values', component: UrgentLimitsScreen },
    QuickReplies: { path: 'quick-replies', component: QuickRepliesScreen },
  },
  useLiveUpdates: useLiveConsultations,
  useBadges: () => ({ Consultations: useInboxCounts().data?.unread }),
  screenForAlert: ({ consultationId }) =>
    consultationId && ['Thread', { threadId: consultationId }],
};
