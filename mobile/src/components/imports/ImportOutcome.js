import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { joinNames } from '../../i18n/format';
import { Banner, CountTabs, EmptyState, RecyclingList, Stack } from '../common';
import { DuplicateRow, NewRow, RefusedRow } from './ImportRows';

const LISTS = {
  created: { Item: NewRow, icon: 'account-plus-outline' },
  duplicates: { Item: DuplicateRow, icon: 'account-check-outline' },
  rejected: { Item: RefusedRow, icon: 'alert-circle-outline' },
};
const NAMES = Object.keys(LISTS);
const UNREAD = ['unreadColumns', 'unreadSheets'];

const keyOf = ({ row }) => String(row);

/** What an import will do or, once `isSaved`, has done: its three lists, one at a time. */
export function ImportOutcome({ outcome, isSaved }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(() => NAMES.find(name => outcome[name].length > 0));
  const { Item, icon } = LISTS[shown];
  const labelOf = name => (name === 'created' && isSaved ? 'added' : name);

  const header = (
    <Stack gap="sm" style={styles.header}>
      {isSaved ? (
        <Banner
          tone="primary"
          icon="check-circle-outline"
          text={t('imports.done', { count: outcome.created.length })}
        />
      ) : (
        <Banner
          tone="primary"
          text={t(outcome.rejected.length > 0 ? 'imports.previewWithRefused' : 'imports.preview')}
        />
      )}
      {UNREAD.filter(kind => !isSaved && outcome[kind].length > 0).map(kind => (
        <Banner
          key={kind}
          icon="eye-off-outline"
          text={t(`imports.${kind}`, { names: joinNames(outcome[kind]) })}
        />
      ))}
      <CountTabs
        label={t('imports.rows')}
        value={shown}
        onChange={setShown}
        options={NAMES.map(name => ({
          value: name,
          label: t(`imports.lists.${labelOf(name)}`),
          count: outcome[name].length,
          isAlarming: name === 'rejected',
        }))}
      />
    </Stack>
  );

  return (
    <RecyclingList
      data={outcome[shown]}
      keyExtractor={keyOf}
      getItemType={() => shown}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <Item item={item} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon={icon} title={t(`imports.empty.${shown}`)} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.md },
  header: { padding: space.md, paddingBottom: space.xs },
  row: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
