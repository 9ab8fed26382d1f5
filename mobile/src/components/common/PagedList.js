import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { useIsOffline, useReportAge } from '../../hooks/common/useOffline';
import { describeFailure, Failure } from './Failure';
import { QueryPlaceholder } from './QueryView';
import { RecyclingList } from './RecyclingList';
import { Text } from './Text';

const NO_ITEMS = [];
// A new row at the top of a list must show, not be scrolled out of the way.
const FOLLOW_CHANGES = { disabled: true };
const idOf = item => item.id;

function NextPageFailure({ error, onRetry }) {
  const { t } = useTranslation();
  return useIsOffline() ? (
    <Text variant="detail" color="muted" isCentered>
      {t('offline.olderNotSaved')}
    </Text>
  ) : (
    <Failure {...describeFailure(error)} onRetry={onRetry} />
  );
}

/** A query's list with its loading, empty and failed states, paging and pull to refresh. */
export function PagedList({
  query,
  items = query.data,
  renderItem,
  header,
  empty,
  keyOf = idOf,
  isFlush,
}) {
  const [isPulled, setIsPulled] = useState(false);
  const isLoaded = query.data !== undefined;
  useReportAge(query);
  const renderRow = useCallback(
    ({ item }) => <View style={!isFlush && styles.row}>{renderItem(item)}</View>,
    [renderItem, isFlush],
  );

  const pull = () => {
    setIsPulled(true);
    query.refetch().finally(() => setIsPulled(false));
  };
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  return (
    <RecyclingList
      data={isLoaded ? items : NO_ITEMS}
      renderItem={renderRow}
      keyExtractor={keyOf}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={isLoaded ? empty : <QueryPlaceholder query={query} />}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.primary} aria-hidden />}
          {query.isFetchNextPageError && <NextPageFailure error={query.error} onRetry={loadMore} />}
        </View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      onRefresh={pull}
      refreshing={isPulled}
      maintainVisibleContentPosition={FOLLOW_CHANGES}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  row: { paddingHorizontal: space.md, paddingVertical: space.xs },
  footer: { paddingVertical: space.sm },
});
