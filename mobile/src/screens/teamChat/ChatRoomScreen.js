import pick from 'lodash/pick';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import {
  Banner,
  EmptyState,
  Fill,
  IconButton,
  QueryView,
  Screen,
  ScreenFooter,
} from '../../components/common';
import { PatientPicker } from '../../components/patients/PatientPicker';
import { ChatEntry } from '../../components/teamChat/ChatEntry';
import { GroupMembersSheet } from '../../components/teamChat/GroupMembersSheet';
import { useChatMessages } from '../../hooks/teamChat/useChatMessages';
import { useChatNames, useConversation } from '../../hooks/teamChat/useConversations';

const UNKNOWN = { members: [] };

function Room({ conversation, nameOfSender }) {
  const { t } = useTranslation();
  const { id, isGroup, memberIds } = conversation;
  const { query, messages, place, reading, firstNewId, send, retry, discard } =
    useChatMessages(conversation);
  const [isPicking, setIsPicking] = useState(false);
  const renderMessage = useCallback(
    message => (
      <ChatEntry
        message={message}
        senderName={nameOfSender(message)}
        isGroup={isGroup}
        onRetry={retry}
        onDiscard={discard}
      />
    ),
    [isGroup, nameOfSender, retry, discard],
  );

  function sendCard(patient) {
    setIsPicking(false);
    send({
      text: '',
      hasPatientCard: true,
      patientId: patient.id,
      patient: pick(patient, ['id', 'name', 'sex', 'birthDate', 'phone']),
    });
  }

  return (
    <>
      <Fill>
        <MessageList
          query={query}
          messages={messages}
          renderMessage={renderMessage}
          place={place}
          reading={reading}
          firstNewId={firstNewId}
          empty={
            <EmptyState
              icon="forum-outline"
              title={t('teamChat.noMessages')}
              hint={t('teamChat.privacy')}
            />
          }
        />
      </Fill>
      {memberIds.length > 1 ? (
        <Composer
          draftKey={`chat:${id}`}
          label={t('teamChat.message')}
          onSend={text => send({ text })}
          left={
            <IconButton
              label={t('teamChat.sharePatient')}
              icon="card-account-details-outline"
              onPress={() => setIsPicking(true)}
            />
          }
        />
      ) : (
        <ScreenFooter>
          <Banner icon="account-off-outline" text={t('teamChat.nobodyLeft')} />
        </ScreenFooter>
      )}
      {isPicking && (
        <PatientPicker
          title={t('teamChat.sharePatient')}
          onPickOne={sendCard}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function ChatRoomScreen({
  route: {
    params: { conversationId },
  },
}) {
  const { t } = useTranslation();
  const query = useConversation(conversationId);
  const { data } = query;
  const { name, nameOfSender } = useChatNames(data ?? UNKNOWN);
  const [showsMembers, setShowsMembers] = useState(false);
  const group = data?.isGroup && {
    subtitle: t('teamChat.memberCount', { count: data.memberIds.length }),
    actions: [
      {
        label: t('teamChat.members'),
        icon: 'account-group-outline',
        onPress: () => setShowsMembers(true),
      },
    ],
  };
  return (
    <Screen title={data ? name : t('teamChat.title')} {...group}>
      <QueryView query={query}>
        {conversation => (
          <>
            <Room key={conversationId} conversation={conversation} nameOfSender={nameOfSender} />
            {showsMembers && (
              <GroupMembersSheet
                conversation={conversation}
                onClose={() => setShowsMembers(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
