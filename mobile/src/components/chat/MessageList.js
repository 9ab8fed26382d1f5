// A conversation, oldest at the top, opening at its end and loading older pages upwards.
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Fill, IconButton, QueryPlaceholder } from '../common';
import { MessageRow } from './MessageRow';

const END_SHARE = 0.2;
const STAY_IN_PLACE = { startRenderingFromBottom: true };
const FOLLOW_THE_END = {
  ...STAY_IN_PLACE,
  autoscrollToBottomThreshold: END_SHARE,
  animateAutoScrollToBottom: false,
};
const keyOf = ({ message }) => message.id;
const typeOf = ({ message }) => `${message.kind} ${message.senderKind}`;

// While there is an older page, the oldest message is not drawn: it only decides whether the next
// one gets a day separator. So no row changes its height when that page arrives.
const rowsOf = (messages, hasOlder) =>
  messages
    .map((message, index) => ({ message, previousAt: messages[index - 1]?.sentAt }))
    .slice(hasOlder ? 1 : 0);

/**
 * It opens at `startSeq` if given, and draws a line above `firstNewId`. `onAtEndChange` hears
 * whether the end is in view; while `isAtEnd` is false, a button leads there. A list of old
 * messages gives `onLatest`, which that button then calls.
 */
export function MessageList({
  query,
  messages,
  renderMessage,
  empty,
  startSeq,
  firstNewId,
  isAtEnd = true,
  onAtEndChange,
  onLatest,
}) {
  const { t } = useTranslation();
  const list = useRef(null);
  const showsEnd = useRef(!startSeq);
  const { hasNextPage: hasOlder, hasPreviousPage: hasNewer } = query;
  const rows = useMemo(() => rowsOf(messages, hasOlder), [messages, hasOlder]);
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

  const last = messages.at(-1);
  const justSentId = last?.isUnsent && !last.failure && last.id;
  useEffect(() => {
    if (justSentId) list.current?.scrollToEnd({ animated: false });
  }, [justSentId]);

  function noteEnd(isInView) {
    showsEnd.current = isInView;
    onAtEndChange?.(isInView);
  }
  // The keyboard or a longer draft takes room from the list, which must not hide its end.
  const keepEnd = () => showsEnd.current && list.current?.scrollToEnd({ animated: false });
  function noteScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    noteEnd(!hasNewer && below <= layoutMeasurement.height * END_SHARE);
  }
  const reachEnd = () =>
    hasNewer ? query.fetchPreviousPage({ cancelRefetch: false }) : noteEnd(true);

  if (messages.length === 0) return query.data ? empty : <QueryPlaceholder query={query} />;
  const startIndex = rows.findIndex(({ message }) => message.seq >= startSeq);
  return (
    <Fill onLayout={keepEnd}>
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        initialScrollIndex={startIndex < 0 ? undefined : startIndex}
        maintainVisibleContentPosition={onLatest ? STAY_IN_PLACE : FOLLOW_THE_END}
        onStartReached={() => hasOlder && query.fetchNextPage({ cancelRefetch: false })}
        onStartReachedThreshold={1}
        onEndReached={reachEnd}
        onEndReachedThreshold={hasNewer ? 1 : END_SHARE}
        onScroll={noteScroll}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        tabIndex={0}
      />
      {!isAtEnd && (
        <View style={styles.toEnd}>
          <IconButton
            label={t('chat.toLatest')}
            icon="chevron-double-down"
            color="muted"
            isFilled
            onPress={onLatest ?? (() => list.current.scrollToEnd({ animated: false }))}
          />
        </View>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.sm },
  toEnd: { position: 'absolute', right: space.sm, bottom: space.sm },
});
