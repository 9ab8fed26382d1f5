import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Inset, PagedList, Screen, SearchBar } from '../../components/common';
import { UrgentBar, UrgentRows } from '../../components/concerns/UrgentSection';
import { renderConsultation } from '../../components/consultations/ConsultationRow';
import { countText, FilterSheet, InboxFilters } from '../../components/consultations/InboxFilters';
import { InboxSearch } from '../../components/consultations/InboxSearch';
import { TeamCard } from '../../components/consultations/TeamCard';
import { useInbox, useInboxCounts, useInboxFilters } from '../../hooks/consultations/useInbox';

function Threads({ filters }) {
  const { t } = useTranslation();
  const query = useInbox(filters.params);
  const isFiltered = Boolean(filters.state) || filters.only.length > 0;
  return (
    <>
      <InboxFilters filters={filters} />
      <PagedList
        key={JSON.stringify(filters.params)}
        query={query}
        header={
          <>
            {(isFiltered || query.data?.length > 0) && <TeamCard />}
            <UrgentRows listed={query.data} />
          </>
        }
        renderItem={renderConsultation}
        empty={
          isFiltered ? (
            <EmptyState icon="filter-outline" title={t('inbox.noneInFilter')}>
              <Button mode="outlined" label={t('inbox.showAll')} onPress={filters.clear} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="message-text-outline"
              title={t('consultations.empty')}
              hint={t('inbox.emptyHint')}
            />
          )
        }
      />
    </>
  );
}

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const filters = useInboxFilters();
  const [query, setQuery] = useState(undefined);
  const [isFiltering, setIsFiltering] = useState(false);
  const count = useInboxCounts().data?.open;
  return (
    <Screen
      isTab
      title={t('consultations.title')}
      subtitle={count >= 0 && t('inbox.waiting', { count, shown: countText(count) })}
      actions={[
        !query && {
          label: t('inbox.moreFilters'),
          icon: 'filter-variant',
          onPress: () => setIsFiltering(true),
        },
        {
          label: t('inbox.settings.title'),
          icon: 'cog-outline',
          onPress: () => navigation.navigate('InboxSettings'),
        },
      ]}
    >
      <UrgentBar />
      <Inset>
        <SearchBar label={t('inbox.search')} onSearch={setQuery} />
      </Inset>
      {query ? <InboxSearch query={query} /> : <Threads filters={filters} />}
      {isFiltering && <FilterSheet filters={filters} onClose={() => setIsFiltering(false)} />}
    </Screen>
  );
}
