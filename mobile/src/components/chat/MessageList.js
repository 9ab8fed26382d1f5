// A conversation, oldest at the top, opening at its end and loading older pages upwards.
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { dateOf, formatDay } from '../../i18n/format';
import { Pill, QueryPlaceholder } from '../common';

const STAY_IN_PLACE = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const keyOf = row => row.id;
const typeOf = row => (row.day ? 'day' : `${row.kind} ${row.senderKind}`);

function withDaySeparators(messages) {
  let previousDay;
  return messages.flatMap(message => {
    const day = dateOf(message.sentAt);
    const isNewDay = day !== previousDay;
    previousDay = day;
    return isNewDay ? [{ id: `day ${message.id}`, day }, message] : [message];
  });
}

export function MessageList({ query, messages, renderMessage, empty }) {
  const list = useRef(null);
  const rows = useMemo(() => withDaySeparators(messages), [messages]);
  const renderRow = useCallback(
    ({ item }) => (
      <View style={[styles.row, item.day && styles.centred]}>
        {item.day ? <Pill label={formatDay(item.day)} /> : renderMessage(item)}
      </View>
    ),
    [renderMessage],
  );

  const last = messages.at(-1);
  const justSentId = last?.isUnsent && last.id;
  useEffect(() => {
    if (justSentId) list.current?.scrollToEnd({ animated: false });
  }, [justSentId]);

  if (messages.length === 0) return query.data ? empty : <QueryPlaceholder query={query} />;
  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      maintainVisibleContentPosition={STAY_IN_PLACE}
      onStartReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      onStartReachedThreshold={1}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.sm },
  row: { paddingHorizontal: space.md, paddingVertical: space.xs },
  centred: { alignItems: 'center' },
});
