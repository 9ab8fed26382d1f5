import { useQuery } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy';
import { SUBJECTS } from 'rules/subjects.js';
import { queryClient } from '../../api/queryClient';
import * as api from '../../api/teamChat';
import { joinNames } from '../../i18n/format';
import { useMe } from '../accounts/useAccount';
import { useAction } from '../common/useAction';

const LIST_KEY = [SUBJECTS.conversations];

export const useConversations = () =>
  useQuery({ queryKey: LIST_KEY, queryFn: api.listConversations });

export const useUnreadChatCount = () => sumBy(useConversations().data, 'unreadCount');

/** Drawn from the list's row until its own answer comes. */
export const useConversation = conversationId =>
  useQuery({
    queryKey: [SUBJECTS.conversations, { conversationId }],
    queryFn: () => api.getConversation(conversationId),
    initialData: () => queryClient.getQueryData(LIST_KEY)?.find(({ id }) => id === conversationId),
    initialDataUpdatedAt: 0,
  });

export const useStartConversation = () =>
  useAction(api.startConversation, { reloads: [SUBJECTS.conversations] });

/** Gives conversation => its title, or else the other members' names. */
export function useConversationName() {
  const me = useMe();
  return ({ title, members }) =>
    title ??
    joinNames(members.filter(({ id }) => id !== me.id).map(({ displayName }) => displayName));
}
