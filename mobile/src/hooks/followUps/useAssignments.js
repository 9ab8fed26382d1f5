import * as api from '../../api/followUps';
import { haptics } from '../../services/haptics';
import { useAudiencePreview } from '../audiences/useAudiencePreview';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';

export const useAssignments = filters => usePagedQuery('assignments', filters, api.listAssignments);

export const useFollowUpPreview = audience =>
  useAudiencePreview('followUp', { audience }, api.previewFollowUp);

export const useSendFollowUp = () =>
  useAction(api.sendFollowUp, { reloads: ['assignments'], onSuccess: haptics.sent });
