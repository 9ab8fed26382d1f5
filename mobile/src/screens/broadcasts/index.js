import { useLiveBroadcasts } from '../../hooks/broadcasts/useBroadcasts';
import { BroadcastsScreen } from './BroadcastsScreen';
import { NewBroadcastScreen } from './NewBroadcastScreen';

export default {
  screens: {
    Broadcasts: { path: 'broadcasts', component: BroadcastsScreen },
    NewBroadcast: { path: 'broadcasts/new', component: NewBroadcastScreen },
  },
  useLiveUpdates: useLiveBroadcasts,
};
