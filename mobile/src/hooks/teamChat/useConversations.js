import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';
import { SUBJECTS } from 'rules/subjects.js';
import { queryClient } from '../../api/queryClient';
import * as api from '../../api/teamChat';
import { identifyMember, joinNames } from '../../i18n/format';
import { useMe } from '../accounts/useAccount';
import { useAction } from '../common/useAction';
import { useQuery } from '../common/useQuery';
import { useTeam } from '../studios/useTeam';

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

/** What a conversation and its members are called, with members of one name told apart. */
export function useChatNames({ title, members }) {
  const me = useMe();
  const team = useTeam();
  return useMemo(() => {
    const nameOf = member => identifyMember(member, [...team, ...members]);
    const others = members.filter(({ id }) => id !== me.id);
    return {
      name: title ?? joinNames(others.map(nameOf)),
      nameOfSender: ({ senderId, senderName }) => nameOf({ id: senderId, displayName: senderName }),
    };
  }, [title, members, team, me.id]);
}
