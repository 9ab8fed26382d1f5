// A conversation, oldest at the top, loading more pages at either end.
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { useFollowEnd } from '../../hooks/chat/useFollowEnd';
import { useOnScreen } from '../../hooks/chat/useOnScreen';
import { Fill, QueryPlaceholder, RecyclingList } from '../common';
import { ToLatest, UNREAD_ABOVE_HEIGHT, UnreadAbove } from './JumpButtons';
import { MessageRow } from './MessageRow';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
const keyOf = ({ message }) => message.id;
const typeOf = ({ message }) => `${message.kind} ${message.senderKind}`;
const indexOf = (rows, seq) => (seq ? rows.findIndex(({ message }) => message.seq === seq) : -1);

// While there is an older page, the oldest message is not drawn: it only decides whether the next
// one gets a day separator. So no row changes its height when that page arrives.
const rowsOf = (messages, hasOlder) =>
  messages
    .map((message, index) => ({ message, previousAt: messages[index - 1]?.sentAt }))
    .slice(hasOlder ? 1 : 0);

function Rows({ query, rows, renderMessage, place, reading, firstNewId }) {
  const list = useRef(null);
  const { hasNextPage: hasOlder, hasPreviousPage: hasNewer } = query;
  const { firstUnseenSeq, unseenCount } = reading;
  const last = rows.at(-1).message;
  const { unreadSide, noteView } = useOnScreen(list, reading, UNREAD_ABOVE_HEIGHT);
  const end = useFollowEnd(list, { startSeq: place.seq, firstUnseenSeq, newest: last, hasNewer });
  const renderRow = useCallback(
    ({ item }) => (
      <MessageRow
        {...item}
        isFirstNew={item.message.id === firstNewId}
        renderMessage={renderMessage}
      />
    ),
    [renderMessage, firstNewId],
  );

  const justSentId = last.isUnsent && !last.failure && last.id;
  const showSent = useEffectEvent(end.goToEnd);
  useEffect(() => {
    if (justSentId) showSent();
  }, [justSentId]);

  const startIndex = indexOf(rows, place.seq);
  return (
    <Fill onLayout={end.onResize}>
      <RecyclingList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        initialScrollIndex={startIndex < 0 ? undefined : startIndex}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onStartReached={() => hasOlder && query.fetchNextPage({ cancelRefetch: false })}
        onStartReachedThreshold={1}
        onEndReached={() => hasNewer && query.fetchPreviousPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
        onScroll={event => {
          end.onScroll(event);
          noteView();
        }}
        onLoad={end.onLoad}
        onContentSizeChange={end.onResize}
        onCommitLayoutEffect={noteView}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        tabIndex={0}
      />
      {unreadSide === 'above' && (
        <UnreadAbove
          count={unseenCount}
          onPress={() => place.showMessage(firstUnseenSeq, indexOf(rows, firstUnseenSeq) >= 0)}
        />
      )}
      {(!end.isAtEnd || unreadSide === 'below') && (
        <ToLatest
          unreadCount={unreadSide === 'below' ? unseenCount : 0}
          onPress={hasNewer ? place.showLatest : end.goToEnd}
        />
      )}
    </Fill>
  );
}

/** `place` is from usePlace and `reading` from useReadPosition. A line goes above `firstNewId`. */
export function MessageList({ messages, empty, ...props }) {
  const { query, place } = props;
  const rows = useMemo(() => rowsOf(messages, query.hasNextPage), [messages, query.hasNextPage]);
  // The cache may hold a page from before the message to open at. When that comes, open again.
  const [foundVisit, setFoundVisit] = useState(null);
  if (foundVisit !== place.visit && indexOf(rows, place.seq) >= 0) setFoundVisit(place.visit);

  if (rows.length > 0) {
    return <Rows key={`${place.visit} ${foundVisit}`} rows={rows} {...props} />;
  }
  if (query.data) return empty;
  return (
    <Fill>
      <QueryPlaceholder query={query} />
      {place.block !== undefined && <ToLatest onPress={place.showLatest} />}
    </Fill>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: space.sm } });
