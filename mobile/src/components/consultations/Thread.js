// Everything under a thread's header.
import xor from 'lodash/xor';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/accounts/useAccount';
import { useReading } from '../../hooks/consultations/useReading';
import {
  blockAround,
  isHeld,
  useThreadMessages,
} from '../../hooks/consultations/useThreadMessages';
import { MessageList } from '../chat/MessageList';
import { EmptyState, Fill } from '../common';
import { CloseSheet } from './CloseSheet';
import { isFileable } from './FilingFields';
import { PresenceLine } from './PresenceLine';
import { SelectionBar } from './SelectionBar';
import { ThreadBar } from './ThreadBar';
import { ThreadComposer } from './ThreadComposer';
import { ThreadEntry } from './ThreadEntry';
import { ThreadMenu } from './ThreadMenu';

/** It opens at the message `focusSeq`, if given. `sheet` is menu, close or null. */
export function Thread({ consultation, focusSeq, sheet, onSheet }) {
  const { t } = useTranslation();
  const me = useMe();
  const { id, patientId, patientReadSeq, lastSeq } = consultation;
  const composer = useRef(null);
  const [selectedIds, setSelectedIds] = useState(null);
  const [block, setBlock] = useState(() => blockAround(focusSeq, lastSeq));
  const [hasLeftStart, setHasLeftStart] = useState(false);
  const { query, messages, newestSeq, send, retry, discard } = useThreadMessages(
    consultation,
    block,
  );
  const reading = useReading(consultation, newestSeq, focusSeq);
  const held = messages.filter(isHeld);

  function showLatest() {
    if (block === undefined) return;
    setBlock(undefined);
    setHasLeftStart(true);
    reading.setIsAtEnd(true);
  }

  function sendAll(parts) {
    parts.forEach(part => send({ ...part, patientId }));
    reading.setFirstNewSeq(null);
    showLatest();
  }

  // Rows get actions that never change, so that an incoming message redraws only its own.
  const current = useRef(null);
  useLayoutEffect(() => {
    current.current = { held, newestSeq };
  });
  const actions = useMemo(
    () => ({
      retry,
      discard,
      select: message => setSelectedIds(ids => xor(ids, [message.id])),
      sendHeld: () =>
        current.current.held.forEach(entry =>
          retry(entry, { lastSeenSeq: current.current.newestSeq }),
        ),
      editHeld() {
        composer.current.takeBack(current.current.held);
        current.current.held.forEach(discard);
      },
    }),
    [retry, discard],
  );

  const lastHeldId = held.at(-1)?.id;
  useEffect(() => {
    // The keyboard could hide the message that held the reply.
    if (lastHeldId) Keyboard.dismiss();
  }, [lastHeldId]);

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
          showLatest();
          onSheet('close');
        }}
      />
      <Fill>
        <MessageList
          key={block}
          query={query}
          messages={messages}
          renderMessage={renderMessage}
          startSeq={hasLeftStart ? undefined : reading.startSeq}
          firstNewId={messages.find(isNew)?.id}
          isAtEnd={reading.isAtEnd}
          onAtEndChange={reading.setIsAtEnd}
          onLatest={block === undefined ? undefined : showLatest}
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
