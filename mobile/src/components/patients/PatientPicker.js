import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatients } from '../../hooks/patients/usePatients';
import { describePatient, joinDetails } from '../../i18n/format';
import {
  Button,
  Checkbox,
  EmptyState,
  Inset,
  ListItem,
  PagedList,
  SearchBar,
  Sheet,
} from '../common';
import { PatientFilters, useFilterOptions } from './PatientFilters';

function ArchiveFilter(props) {
  const { status } = useFilterOptions();
  return status.length > 0 && <PatientFilters options={{ status }} {...props} />;
}

/**
 * A sheet that picks patients: several into `ids` and `onChange`, or one into `onPickOne`.
 * They are the active ones, unless it `offersArchived` too.
 */
export function PatientPicker({ title, ids = [], onChange, onPickOne, offersArchived, onClose }) {
  const { t } = useTranslation();
  const [q, setQ] = useState(undefined);
  const [filters, setFilters] = useState({});

  function renderItem(patient) {
    const item = {
      title: patient.name,
      detail: joinDetails(
        describePatient(patient),
        !patient.linkedPatientUserId && t('patients.unlinked'),
      ),
    };
    if (onPickOne) return <ListItem {...item} onPress={() => onPickOne(patient)} />;
    const isPicked = ids.includes(patient.id);
    return (
      <ListItem
        {...item}
        role="checkbox"
        aria-checked={isPicked}
        onPress={() => onChange(xor(ids, [patient.id]))}
        left={<Checkbox isChecked={isPicked} />}
      />
    );
  }

  return (
    <Sheet
      holdsList
      title={title}
      onClose={onClose}
      footer={
        onChange && (
          <Button label={t('audiences.picked', { count: ids.length })} onPress={onClose} />
        )
      }
    >
      <Inset>
        <SearchBar label={t('patients.search')} onSearch={setQ} />
      </Inset>
      {offersArchived && <ArchiveFilter filters={filters} onChange={setFilters} />}
      <PagedList
        query={usePatients({ q, ...filters })}
        renderItem={renderItem}
        empty={<EmptyState icon="account-search-outline" title={t('patients.noMatch')} />}
      />
    </Sheet>
  );
}
