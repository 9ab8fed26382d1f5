import * as api from '../../api/broadcasts';
import { reloadSubjects } from '../../api/queryClient';
import { haptics } from '../../services/haptics';
import { useAudiencePreview } from '../audiences/useAudiencePreview';
import { useAction } from '../common/useAction';
import { useLiveEvent } from '../common/useLiveEvent';
import { usePagedQuery } from '../common/usePagedQuery';

export const useBroadcasts = () => usePagedQuery('broadcasts', {}, api.listBroadcasts);

export const useBroadcastPreview = audience =>
  useAudiencePreview('broadcast', { audience }, api.previewBroadcast);

export const useSendBroadcast = () =>
  useAction(api.sendBroadcast, { reloads: ['broadcasts'], onSuccess: haptics.sent });

export function useLiveBroadcasts() {
  useLiveEvent('broadcast:progress', () => reloadSubjects(['broadcasts']));
}
