// What a search of the inbox finds: patients first, then messages.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox, useMessageSearch } from '../../hooks/consultations/useInbox';
import { useThreadSearch } from '../../hooks/consultations/useThread';
import { describePatient } from '../../i18n/format';
import { Button, Card, EmptyState, Inset, PagedList, Sheet, Text } from '../common';
import { UrgentRows } from '../concerns/UrgentSection';
import { ConsultationRow } from './ConsultationRow';
import { QuotedMessage } from './QuotedMessage';

function SearchResult({ message, query, children }) {
  const navigation = useNavigation();
  const { threadId, seq } = message;
  return (
    <Card gap="xs" onPress={() => navigation.navigate('Thread', { threadId, seq })}>
      {children}
      <QuotedMessage message={message} query={query} numberOfLines={2} />
    </Card>
  );
}

function AllSearchResults({ thread, query, onClose }) {
  return (
    <Sheet title={thread.patient.name} holdsList onClose={onClose}>
      <PagedList
        query={useThreadSearch(thread.id, query)}
        renderItem={message => <SearchResult message={message} query={query} />}
      />
    </Sheet>
  );
}

const Heading = ({ children }) => (
  <Text variant="label" color="muted" role="heading" aria-level={2}>
    {children}
  </Text>
);

export function InboxSearch({ query }) {
  const { t } = useTranslation();
  const byPatient = useInbox({ q: query, searchIn: 'patients', limit: 5 });
  const byText = useMessageSearch(query);
  const [expanded, setExpanded] = useState(null);
  const hasPatients = byPatient.data?.length > 0;
  const hasHits = byText.data?.length !== 0;

  const renderThread = thread => (
    <>
      <SearchResult message={thread.hit} query={query}>
        <Text variant="strong">
          {thread.patient.name}{' '}
          <Text variant="caption" color="muted">
            {describePatient(thread.patient)}
          </Text>
        </Text>
      </SearchResult>
      {thread.hitCount > 1 && (
        <Button
          mode="text"
          label={t('inbox.allHits', { count: thread.hitCount })}
          onPress={() => setExpanded(thread)}
        />
      )}
    </>
  );

  return (
    <>
      <PagedList
        query={byText}
        renderItem={renderThread}
        header={
          <>
            <UrgentRows isSearching listed={byPatient.data} />
            <Inset gap="sm">
              {hasPatients && <Heading>{t('inbox.patientHits')}</Heading>}
              {byPatient.data?.map(thread => (
                <ConsultationRow key={thread.id} consultation={thread} />
              ))}
              {byPatient.hasNextPage && (
                <Button
                  mode="text"
                  label={t('inbox.morePatients')}
                  isBusy={byPatient.isFetchingNextPage}
                  onPress={byPatient.fetchNextPage}
                />
              )}
              {hasHits && <Heading>{t('inbox.messageHits')}</Heading>}
            </Inset>
          </>
        }
        empty={
          hasPatients ? null : (
            <EmptyState icon="magnify" title={t('inbox.noHits')} hint={t('inbox.noHitsHint')} />
          )
        }
      />
      {expanded && (
        <AllSearchResults thread={expanded} query={query} onClose={() => setExpanded(null)} />
      )}
    </>
  );
}
