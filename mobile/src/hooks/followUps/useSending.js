import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/followUps';
import { haptics } from '../../services/device/haptics';
import { useAudiencePreview } from '../audiences/useAudiencePreview';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';

const SENDING = { reloads: [SUBJECTS.assignments, SUBJECTS.templates], onSuccess: haptics.sent };

export const useSendingPreview = body => useAudiencePreview('followUp', body, api.previewSending);

/** The names in one `group` of a preview. */
export const useRecipients = body =>
  usePagedQuery(SUBJECTS.patients, body, api.listRecipients, {
    gcTime: 0,
    meta: { isUnsaved: true },
  });

export const useSendFollowUp = () => useAction(api.sendFollowUp, SENDING);

export const useStartPlan = () => useAction(api.startPlan, SENDING);

export const useGiveStartDate = id => useAction(body => api.giveStartDate(id, body), SENDING);

export const useDismissStartDate = () =>
  useAction(api.dismissStartDate, { reloads: [SUBJECTS.assignments] });
