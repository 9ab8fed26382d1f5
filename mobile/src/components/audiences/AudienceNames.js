import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAudiencePatients } from '../../hooks/audiences/useAudiencePatients';
import { describePatient } from '../../i18n/format';
import { ChoiceChips, EmptyState, Inset, ListItem, PagedList, SearchBar, Sheet } from '../common';

const renderPatient = patient => (
  <ListItem title={patient.name} detail={describePatient(patient)} />
);

/**
 * A sheet with the names behind a preview, by group. `groups` are chips' options. `useNames` is
 * the paged query for {audience, group, q}; the default knows reachable, unlinked and archived.
 */
export function AudienceNames({ audience, groups, useNames = useAudiencePatients, onClose }) {
  const { t } = useTranslation();
  const [group, setGroup] = useState(groups[0].value);
  const [q, setQ] = useState(undefined);
  return (
    <Sheet holdsList title={t('audiences.names')} onClose={onClose}>
      <Inset>
        <SearchBar label={t('patients.search')} onSearch={setQ} />
        <ChoiceChips
          label={t('audiences.names')}
          options={groups}
          value={group}
          onChange={setGroup}
        />
      </Inset>
      <PagedList
        query={useNames({ audience, group, q })}
        renderItem={renderPatient}
        empty={<EmptyState icon="account-search-outline" title={t('patients.noMatch')} />}
      />
    </Sheet>
  );
}
