import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchingQuickReplies, withPatientName } from 'rules/quickReplies.js';
import { useQuickReplies } from '../../hooks/quickReplies/useQuickReplies';
import { Card, EmptyState, Inset, PagedList, SearchBar, Text } from '../common';

/** The studio's quick replies under a search bar, with `patientName` filled in if it is given. */
export function QuickReplyList({ patientName, onPress }) {
  const { t } = useTranslation();
  const query = useQuickReplies();
  const [search, setSearch] = useState(undefined);
  const filledIn = reply =>
    patientName ? { ...reply, text: withPatientName(reply.text, patientName) } : reply;
  return (
    <>
      <Inset>
        <SearchBar label={t('quickReplies.search')} onSearch={setSearch} />
      </Inset>
      <PagedList
        query={query}
        items={matchingQuickReplies(query.data ?? [], search).map(filledIn)}
        renderItem={reply => (
          <Card gap="xxs" onPress={() => onPress(reply)}>
            <Text variant="strong">{reply.title}</Text>
            <Text variant="detail" color="muted" numberOfLines={3}>
              {reply.text}
            </Text>
          </Card>
        )}
        empty={
          <EmptyState
            icon="lightning-bolt-outline"
            title={t(search ? 'quickReplies.noMatch' : 'quickReplies.empty')}
            hint={t('quickReplies.emptyHint')}
          />
        }
      />
    </>
  );
}
