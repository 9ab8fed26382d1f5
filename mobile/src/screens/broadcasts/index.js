import { useLiveBroadcasts } from '../../hooks/broadcasts/useLiveBroadcasts';
import { BroadcastScreen } from './BroadcastScreen';
import { BroadcastsScreen } from './BroadcastsScreen';
import {
  CopyBroadcastScreen,
  CorrectBroadcastScreen,
  EditBroadcastScreen,
  NewBroadcastScreen,
} from './ComposerScreens';
import { PatientNoticesScreen } from './PatientNoticesScreen';

export default {
  screens: {
    Broadcasts: { path: 'broadcasts', component: BroadcastsScreen },
    NewBroadcast: { path: 'broadcasts/new', component: NewBroadcastScreen },
    Broadcast: { path: 'broadcasts/:broadcastId', component: BroadcastScreen },
    EditBroadcast: { path: 'broadcasts/:broadcastId/edit', component: EditBroadcastScreen },
    CopyBroadcast: { path: 'broadcasts/:broadcastId/copy', component: CopyBroadcastScreen },
    CorrectBroadcast: {
      path: 'broadcasts/:broadcastId/correct',
      component: CorrectBroadcastScreen,
    },
    PatientNotices: { path: 'patients/:patientId/notices', component: PatientNoticesScreen },
  },
  useLiveUpdates: useLiveBroadcasts,
  screenForAlert: ({ broadcastId }) => broadcastId && ['Broadcast', { broadcastId }],
};
