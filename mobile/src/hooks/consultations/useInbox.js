import { useDispatch, useSelector } from 'react-redux';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/inbox';
import { settingsChanged } from '../../store/settings';
import { usePagedQuery } from '../common/usePagedQuery';
import { useQuery } from '../common/useQuery';

const NO_FILTERS = { state: null, only: [] };

export const useInbox = (filters, options) =>
  usePagedQuery(SUBJECTS.consultations, filters, api.listConsultations, options);

/** Threads with matching messages. Too costly to repeat on every live event, so it has its own key. */
export const useMessageSearch = q =>
  usePagedQuery(
    SUBJECTS.messageSearch,
    { q, searchIn: 'messages', limit: 20 },
    api.listConsultations,
    { gcTime: 0 },
  );

export const useInboxCounts = () =>
  useQuery({
    queryKey: [SUBJECTS.consultations, { counts: true }],
    queryFn: api.countConsultations,
  });

export const useReplyTimes = () =>
  useQuery({ queryKey: [SUBJECTS.replyTimes], queryFn: api.getReplyTimes });

/** The `state` and further filters (`only`) that this device remembers, and their query `params`. */
export function useInboxFilters() {
  const dispatch = useDispatch();
  const filters = useSelector(({ settings }) => settings.inboxFilters ?? NO_FILTERS);
  const { state, only } = filters;
  return {
    state,
    only,
    params: {
      ...(state && { state }),
      ...(state === 'open' && { withNeedsDoctor: true }),
      ...Object.fromEntries(only.map(filter => [filter, true])),
    },
    change: changes => dispatch(settingsChanged({ inboxFilters: { ...filters, ...changes } })),
    clear: () => dispatch(settingsChanged({ inboxFilters: NO_FILTERS })),
  };
}
