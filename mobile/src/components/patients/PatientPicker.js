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

/** A sheet that picks active patients: several into `ids` and `onChange`, or one into `onPickOne`. */
export function PatientPicker({ title, ids = [], onChange, onPickOne, onClose }) {
  const { t } = useTranslation();
  const [q, setQ] = useState(undefined);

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
      <PagedList
        query={usePatients({ q })}
        renderItem={renderItem}
        empty={<EmptyState icon="account-search-outline" title={t('patients.noMatch')} />}
      />
    </Sheet>
  );
}
