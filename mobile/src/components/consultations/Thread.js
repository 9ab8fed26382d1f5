// Everything under a thread's header.
import xor from 'lodash/xor';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/accounts/useAccount';
import { usePlace } from '../../hooks/chat/usePlace';
import { useReadPosition } from '../../hooks/chat/useReadPosition';
import { isFileable } from '../../hooks/consultations/useFilingForm';
import { useHeldReplies } from '../../hooks/consultations/useHeldReplies';
import { useConsultation, useMarkRead } from '../../hooks/consultations/useThread';
import { useThreadMessages } from '../../hooks/consultations/useThreadMessages';
import { MessageList } from '../chat/MessageList';
import { EmptyState, Fill } from '../common';
import { CloseSheet } from './CloseSheet';
import { PresenceLine } from './PresenceLine';
import { SelectionBar } from './SelectionBar';
import { ThreadBar } from './ThreadBar';
import { ThreadComposer } from './ThreadComposer';
import { ThreadEntry } from './ThreadEntry';
import { ThreadMenu } from './ThreadMenu';

/** It opens at the message `focusSeq`, or else at the first unread one. `sheet` is menu, close or null. */
export function Thread({ consultation, focusSeq, sheet, onSheet }) {
  const { t } = useTranslation();
  const me = useMe();
  const { id, patientId, patientReadSeq, lastSeq } = consultation;
  const composer = useRef(null);
  const [selectedIds, setSelectedIds] = useState(null);
  const unread = consultation.unread[me.id];
  const place = usePlace({ focusSeq, unread, lastSeq }, useConsultation(id).isFetching);
  const thread = useThreadMessages(consultation, place.block);
  const { query, messages, newestSeq, send, retry, discard } = thread;
  const reading = useReadPosition({
    unread,
    lastSeq,
    messages,
    isForMe: ({ senderKind, mentionIds }) =>
      senderKind === 'patient' || mentionIds?.includes(me.id),
    markRead: useMarkRead(id).attempt,
  });
  const { held, lastHeldId, sendHeld, editHeld } = useHeldReplies(thread, composer);

  function sendAll(parts) {
    parts.forEach(part => send({ ...part, patientId }));
    reading.noteSent();
    place.showLatest();
  }

  // Rows get actions that never change, so that an incoming message redraws only its own.
  const actions = useMemo(
    () => ({
      retry,
      discard,
      sendHeld,
      editHeld,
      select: message => setSelectedIds(ids => xor(ids, [message.id])),
    }),
    [retry, discard, sendHeld, editHeld],
  );

  const renderMessage = useCallback(
    message => (
      <ThreadEntry
        message={message}
        isRead={message.seq <= patientReadSeq}
        isFocused={Boolean(focusSeq) && message.seq === focusSeq}
        isSelected={selectedIds?.includes(message.id)}
        isLastHeld={message.id === lastHeldId}
        actions={actions}
      />
    ),
    [patientReadSeq, focusSeq, selectedIds, lastHeldId, actions],
  );

  const firstNewSeq = held.length > 0 ? held[0].lastSeenSeq + 1 : (reading.firstNewSeq ?? Infinity);
  const isNew = message =>
    message.seq >= firstNewSeq && message.senderId !== me.id && isFileable(message);
  const closeSheet = () => onSheet(null);

  return (
    <>
      <ThreadBar
        consultation={consultation}
        onClose={() => {
          place.showLatest();
          onSheet('close');
        }}
      />
      <Fill>
        <MessageList
          query={query}
          messages={messages}
          renderMessage={renderMessage}
          place={place}
          reading={reading}
          firstNewId={messages.find(isNew)?.id}
          empty={
            <EmptyState
              icon="message-text-outline"
              title={t('consultations.noMessages')}
              hint={t('consultations.noMessagesHint')}
            />
          }
        />
      </Fill>
      <PresenceLine threadId={id} />
      <View style={selectedIds && styles.hidden}>
        <ThreadComposer
          ref={composer}
          consultation={consultation}
          seenSeq={reading.seenSeq}
          onSend={sendAll}
        />
      </View>
      {selectedIds && (
        <SelectionBar
          consultation={consultation}
          selected={messages.filter(message => selectedIds.includes(message.id))}
          onDone={() => setSelectedIds(null)}
        />
      )}
      {sheet === 'menu' && (
        <ThreadMenu
          consultation={consultation}
          onSelect={() => {
            closeSheet();
            setSelectedIds([]);
          }}
          onClose={closeSheet}
        />
      )}
      {sheet === 'close' && (
        <CloseSheet
          consultation={consultation}
          messages={messages}
          seenSeq={reading.seenSeq}
          newestSeq={newestSeq}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
